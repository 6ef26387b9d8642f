import { edit, record } from '../testing/recordings';
import { flagged, noFaults, takeOf } from '../testing/takeOf';
import { findWrongBones } from './findWrongBones';

const kick = record();
const { knee, ankle } = kick.kicking;

function wrongWithShin(scale: number, suspect: boolean) {
  const scaled = edit(
    kick,
    0,
    0,
    ({ x, y }, i, all) =>
      i === ankle && {
        x: all[knee].x + scale * (x - all[knee].x),
        y: all[knee].y + scale * (y - all[knee].y),
      },
  );
  return flagged(kick, findWrongBones(takeOf(scaled), noFaults(kick).fill(suspect)));
}

test('a bone stretched past half again is wrong', () => {
  expect([wrongWithShin(1.4, false), wrongWithShin(1.6, false)]).toEqual([[], [0]]);
});

test('a short bone is wrong only in a frame that is already suspect', () => {
  expect([wrongWithShin(0.7, false), wrongWithShin(0.7, true)]).toEqual([[], [0]]);
});
