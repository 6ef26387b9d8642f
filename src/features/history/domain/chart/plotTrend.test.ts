import * as fc from 'fast-check';

import { anyHistory, daily, daysAgo, pointsOf, sessionOf, TODAY } from '../../testing/sessions';
import { nearestDot } from './nearestDot';
import { plotTrend } from './plotTrend';
import { timeAxis } from './timeAxis';

const BOX = { left: 30, right: 330, top: 10, bottom: 110 };
const plot = (sessions) =>
  plotTrend([{ side: null, points: pointsOf(sessions) }], timeAxis(sessions.at(-1).startedAt, TODAY, 5), BOX);

test('sessions are spaced by their dates, not by their order', () => {
  const [c, b, a] = plot([0, 8, 10].map((days) => sessionOf(daysAgo(days), [70]))).dots;
  expect((c.x - b.x) / (b.x - a.x)).toBeCloseTo(4);
});

test('one kick is one dot, on an axis wide enough not to magnify it', () => {
  const { dots, valueTicks } = plot(daily([[100]]));
  expect(dots).toMatchObject([{ y: BOX.top }]);
  expect(valueTicks.map((tick) => tick.value)).toEqual([70, 80, 90, 100]);
});

test("a session's bar reaches one standard deviation each way", () => {
  const { series, valueTicks } = plot(daily([[60, 80]]));
  const yOf = (value) => valueTicks.find((tick) => tick.value === value).y;
  expect(series[0].spread).toContain(`,${yOf(60)}V${yOf(80)}`);
});

test('a thousand sessions keep their dots, under a line with no more bends than fit', () => {
  const { series, dots } = plot(daily(Array.from({ length: 1000 }, (_, i) => [i % 100])));
  expect(dots).toHaveLength(1000);
  expect(series[0].pooled).toBe(true);
  expect(series[0].line.match(/C/g).length).toBeLessThan(30);
});

test('any history is drawn inside the box, and touching a dot finds it', () => {
  fc.assert(
    fc.property(anyHistory, (sessions) => {
      const { series, dots } = plot(sessions);
      expect(series[0].line + series[0].spread + series[0].dots).not.toMatch(/NaN|Infinity/);
      for (const { x, y } of dots) {
        expect(x >= BOX.left && x <= BOX.right && y >= BOX.top && y <= BOX.bottom).toBe(true);
        expect(nearestDot(dots, x, y)).toMatchObject({ x, y });
      }
    }),
    { numRuns: 30 },
  );
});
