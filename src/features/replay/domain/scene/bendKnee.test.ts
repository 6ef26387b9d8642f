import * as fc from 'fast-check';

import { gap, polar, RAD_PER_DEG } from '@/shared/figure';

import { bendKnee } from './bendKnee';

/** A leg with its thigh level, squashed from top to bottom as a turning kick is in the picture. */
function legAt(kneeDeg: number, squash: number) {
  const knee = { x: 1, y: 0 };
  const { x, y } = polar(knee, (180 - kneeDeg) * RAD_PER_DEG, 1);
  const ankle = { x, y: y * squash };
  return [{ x: 0, y: 0 }, knee, ankle, ankle, ankle];
}

test('the corrected ankle is where the camera would see a leg at the target angle', () => {
  const squash = fc.integer({ min: -10, max: 10 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(fc.integer({ min: 46, max: 150 }), fc.constantFrom(45, 175), squash, (fromDeg, toDeg, by) => {
      const [, , ankle] = bendKnee(legAt(fromDeg, by), fromDeg, toDeg);
      expect(gap(ankle, legAt(toDeg, by)[2])).toBeCloseTo(0, 6);
    }),
  );
});

test('a picture that disagrees with the measure never stretches the shin', () => {
  const [, knee, ankle] = bendKnee(legAt(90, 1), 179, 45);
  expect(gap(knee, ankle)).toBeLessThanOrEqual(1.0001);
});
