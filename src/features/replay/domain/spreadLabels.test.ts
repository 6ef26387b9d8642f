import * as fc from 'fast-check';

import { spreadLabels } from './spreadLabels';

test('labels never touch each other or leave the timeline', () => {
  const marks = fc.array(fc.integer({ min: 0, max: 300 }), { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(marks, (xs) => {
      const [a, b, c] = spreadLabels(
        xs.sort((p, q) => p - q),
        50,
        300,
      );
      expect(Math.min(a + 25, b - a, c - b, 325 - c)).toBeGreaterThanOrEqual(50);
    }),
  );
});

test('labels with room stay under their marks', () => {
  expect(spreadLabels([60, 140, 220], 50, 300)).toEqual([60, 140, 220]);
});
