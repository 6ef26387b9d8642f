import * as fc from 'fast-check';

import { daysAgo, TODAY } from '../../testing/sessions';
import { timeAxis } from './timeAxis';

test.each([
  [3, ['3 Jan', '4 Jan', '5 Jan', '6 Jan']],
  [28, ['14 Dec', '21 Dec', '28 Dec', '4 Jan']],
  [120, ['Oct', 'Nov', 'Dec', 'Jan']],
  [3650, ['2019', '2021', '2023', '2025', '2027']],
])('%i days are marked at days, Mondays, months or years', (days, labels) => {
  expect(timeAxis(daysAgo(days), TODAY, 5).ticks.map((tick) => tick.label)).toEqual(labels);
});

test('any span has between two ticks and the most that fit, all inside it and all different', () => {
  fc.assert(
    fc.property(fc.oneof(fc.nat(20), fc.nat(5000)), fc.integer({ min: 4, max: 12 }), (days, maxTicks) => {
      const { from, to, ticks } = timeAxis(daysAgo(days), TODAY, maxTicks);
      expect(ticks.length).toBeGreaterThanOrEqual(2);
      expect(ticks.length).toBeLessThanOrEqual(maxTicks);
      expect(ticks.every((tick) => tick.at >= from && tick.at < to)).toBe(true);
      expect(new Set(ticks.map((tick) => tick.label)).size).toBe(ticks.length);
    }),
  );
});
