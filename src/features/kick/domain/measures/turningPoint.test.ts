import { turningPoint } from './turningPoint';

const timesMs = [0, 50, 90];

test('a peak between frames is found, with uneven frames too', () => {
  const { tMs, deg } = turningPoint({ timesMs, kneeDeg: timesMs.map((t) => 170 - 0.01 * (t - 62) ** 2) }, 1);
  expect([tMs, deg]).toEqual([expect.closeTo(62), expect.closeTo(170)]);
});

test('a knee that does not turn back is read at the frame, and none opens past 180°', () => {
  expect(turningPoint({ timesMs, kneeDeg: [100, 130, 150] }, 1)).toEqual({ frame: 1, tMs: 50, deg: 130 });
  expect(turningPoint({ timesMs, kneeDeg: [100, 179, 178] }, 1).deg).toBe(180);
});
