import { edit, record } from '../testing/recordings';
import { flagged, noFaults, takeOf } from '../testing/takeOf';
import { findSpikes } from './findSpikes';

const spikesIn = (recording) => flagged(recording, findSpikes(takeOf(recording), noFaults(recording)));

test('an ankle that leaps for one frame is found without its neighbours', () => {
  const kick = record();
  expect(spikesIn(edit(kick, -2, -2, ({ y }, i) => i === kick.kicking.ankle && { y: y - 0.25 }))).toEqual([
    -2,
  ]);
});

test.each([12, 30])('the turn of a very fast snap is no spike at %i fps', (fps) => {
  expect(spikesIn(record({ fps, strikeMs: 100, snapMs: 80 }))).toEqual([]);
});
