import { mean } from '@/shared/utils/numbers';

import { span } from '../series/indexes';
import { expectNear, jitter, record } from '../testing/recordings';
import { takeOf } from '../testing/takeOf';
import { doubtOf } from './doubtOf';
import { fitLegDepth } from './fitLegDepth';
import { kneeAngles } from './kneeAngles';

function meanErrorDeg(kickType, extensionDeg: number): number {
  const kick = record({ kickType, extensionDeg });
  return mean(
    span(1, 12).map((seed) => {
      const take = takeOf(jitter(kick, 1000 * seed));
      const doubt = doubtOf(take);
      return Math.abs(kneeAngles(take, fitLegDepth(take, doubt), doubt)[kick.peak] - extensionDeg);
    }),
  );
}

test('exact points are trusted and jittery ones are not', () => {
  expectNear(doubtOf(takeOf(record())), 0, 0.05);
  expectNear(doubtOf(takeOf(jitter(record(), 1))), 1, 0.2);
});

test('depth noise does not bend a straight leg', () => {
  expect(meanErrorDeg('front_snap', 176)).toBeLessThan(3);
  expect(meanErrorDeg('side', 176)).toBeLessThan(5);
});

test('a real bend survives depth noise, even one that points at the camera', () => {
  expect(meanErrorDeg('front_snap', 150)).toBeLessThan(3);
  expect(meanErrorDeg('side', 125)).toBeLessThan(12);
});
