import { nextTierOf } from './nextTierOf';

test.each([
  [0, 'apprentice', 40, 0],
  [39, 'apprentice', 1, 39 / 40],
  [40, 'skilled', 15, 0],
  [54, 'skilled', 1, 14 / 15],
  [55, 'advanced', 15, 0],
  [69, 'advanced', 1, 14 / 15],
  [70, 'pro', 15, 0],
  [84, 'pro', 1, 14 / 15],
])('from an average of %i, %s is %i away', (average, tier, pointsToGo, share) => {
  expect(nextTierOf(average)).toEqual({ tier, pointsToGo, share });
});

test.each([85, 100])('there is no tier above an average of %i', (average) => {
  expect(nextTierOf(average)).toBeNull();
});
