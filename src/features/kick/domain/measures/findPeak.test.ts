import { span } from '../series/indexes';
import { expectNear } from '../testing/recordings';
import { findPeak } from './findPeak';

const timesMs = span(0, 8).map((n) => 40 * n);
const raised = span(1, 7);

test('on a noisy plateau the peak is its middle, whichever frame reads straightest', () => {
  for (const kneeDeg of [
    [60, 110, 176, 173, 174, 172, 173, 110, 60],
    [60, 110, 173, 172, 174, 173, 176, 110, 60],
  ]) {
    expectNear(
      findPeak(
        { timesMs, kneeDeg },
        kneeDeg.map(() => 0.5),
        raised,
        1,
      ).tMs,
      160,
      8,
    );
  }
});

test('a leg that stays straight peaks where it reaches farthest', () => {
  const reaches = [0.2, 0.35, 0.5, 0.4, 0.3, 0.25, 0.2, 0.2, 0.2];
  expect(
    findPeak({ timesMs, kneeDeg: [90, 160, 170, 172, 175, 179, 175, 170, 170] }, reaches, raised, 1).frame,
  ).toBe(2);
});
