import { median, quantile, rateBetween, standardDeviation } from './numbers';

test('a rating is linear between its ends and clamped beyond them, whichever end is higher', () => {
  expect([0, 45, 82.5, 120, 180].map((deg) => rateBetween(deg, 45, 120))).toEqual([100, 100, 50, 0, 0]);
  expect([100, 131, 180].map((deg) => rateBetween(deg, 175, 120))).toEqual([0, 20, 100]);
});

test('quantiles sort by value and interpolate', () => {
  expect(median([10, 9, 100, 1])).toBe(9.5);
  expect([0, 1].map((share) => quantile([3, 1, 2], share))).toEqual([1, 3]);
  expect(median([])).toBeNaN();
});

test('the standard deviation is that of the values themselves', () => {
  expect(standardDeviation([2, 4, 4, 4, 5, 5, 7, 9])).toBe(2);
});
