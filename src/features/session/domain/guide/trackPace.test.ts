import { drawStance } from '@/features/kick';

import { trackPace } from './trackPace';

const BODY = drawStance();
const at = (fps, count = 30, points = BODY) => Array(count).fill({ gapMs: 1000 / fps, points });

/** Whether the device is called too slow, after each frame. */
function verdicts(...runs) {
  let [pace, tMs] = [{ tooSlow: false, timesMs: [] }, 0];
  return runs.flat().map(({ gapMs, points }) => {
    pace = trackPace(pace, { tMs: (tMs += gapMs), points });
    return pace.tooSlow;
  });
}

test.each([30, 15, 12, 10])('%d frames a second is fast enough', (fps) => {
  expect(verdicts(at(fps))).not.toContain(true);
});

test('4 frames a second is too slow, and is known within two seconds', () => {
  expect(verdicts(at(4, 8)).pop()).toBe(true);
});

test("a model's slow first runs, or a stall, are not held against the device", () => {
  expect(verdicts(at(1, 3), at(30), at(0.2, 1), at(30))).not.toContain(true);
});

test('a slow search of an empty room is not held against it either', () => {
  expect(verdicts(at(3, 30, []), at(30))).not.toContain(true);
});

test('the verdict is lifted when the device speeds up, but not for a rate on the limit', () => {
  expect(verdicts(at(4), at(15)).pop()).toBe(false);
  expect(verdicts(at(4), at(7.5)).pop()).toBe(true);
  expect(verdicts(at(7.5)).pop()).toBe(false);
});
