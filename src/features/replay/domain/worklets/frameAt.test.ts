import { frameAt, nearestFrame } from './frameAt';

const TIMES_MS = [0, 30, 130, 160];

test('frames are found by their real times, however uneven', () => {
  expect([0, 30, 55, 130, 160].map((tMs) => frameAt(TIMES_MS, tMs))).toEqual([0, 1, 1.25, 2, 3]);
  expect([79, 81].map((tMs) => nearestFrame(TIMES_MS, tMs))).toEqual([1, 2]);
});

test('a time outside the clip gives its first or last frame', () => {
  expect([-50, 900].map((tMs) => frameAt(TIMES_MS, tMs))).toEqual([0, 3]);
});
