import * as fc from 'fast-check';

import { createRandom } from '../../../../../scripts/seed/createRandom';
import { anyHistory, around, daily, pointsOf } from '../../testing/sessions';
import { trendOf } from './trendOf';

const trendFor = (kickLists, metric?) => trendOf(pointsOf(daily(kickLists), metric));
const steadily = (means) => means.map((mean) => around(mean));

test('no sessions have no trend', () => {
  expect(trendOf([])).toBeNull();
});

test('three sessions prove nothing, however many kicks they hold', () => {
  const trend = trendFor([30, 60, 90].map((score) => Array(200).fill(score)));
  expect(trend).toEqual({ level: 60, comparison: null });
});

test('sessions of under five kicks are not evidence', () => {
  expect(trendFor([...steadily([40, 41, 80]), [80, 80, 80, 80]]).comparison).toBeNull();
});

test('a rise or a fall that stands out is claimed', () => {
  expect(trendFor(steadily([50, 52, 70, 72]))).toEqual({
    level: 71,
    comparison: { from: 51, to: 71, change: 20 },
  });
  expect(trendFor(steadily([72, 70, 52, 50])).comparison.change).toBe(-20);
});

test('the same rise is not claimed when the sessions swing as much', () => {
  expect(trendFor(steadily([41, 61, 61, 81])).comparison).toEqual({ from: 51, to: 71, change: 0 });
});

test('sessions that agree by luck do not hide how much their kicks vary', () => {
  expect(trendFor([50, 50, 60, 60].map((mean) => around(mean, 15))).comparison.change).toBe(0);
});

test('a change of two points is never claimed', () => {
  expect(trendFor(steadily([...Array(20).fill(70), ...Array(20).fill(72)])).comparison.change).toBe(0);
});

test('a subscore needs stronger evidence than the score', () => {
  const kickLists = steadily([50, 52, 60, 62]);
  expect(trendFor(kickLists).comparison.change).toBe(10);
  expect(trendFor(kickLists, 'snap').comparison.change).toBe(0);
});

describe('with simulated trainees whose form varies by the day', () => {
  function shareClaimed(sessionCount, gain, metric?) {
    const random = createRandom(sessionCount);
    const claims = Array.from({ length: 400 }, () => {
      const kickLists = Array.from({ length: sessionCount }, (_, i) => {
        const form = 50 + (gain * i) / (sessionCount - 1) + 4 * random.noise();
        return Array.from({ length: random.whole(5, 20) }, () => Math.round(form + 8 * random.noise()));
      });
      return trendFor(kickLists, metric).comparison.change !== 0;
    });
    return claims.filter(Boolean).length / claims.length;
  }

  test.each([4, 8, 30])(
    'few of those who have not changed in %i sessions are told that they have',
    (count) => {
      expect(shareClaimed(count, 0)).toBeLessThan(0.07);
      expect(shareClaimed(count, 0, 'snap')).toBeLessThan(0.02);
    },
  );

  test('nearly all who gain 15 points in 30 sessions are told', () => {
    expect(shareClaimed(30, 15)).toBeGreaterThan(0.95);
  });
});

test('reversing time reverses the change, which is always the difference of the numbers shown', () => {
  fc.assert(
    fc.property(anyHistory, (sessions) => {
      const forward = trendOf(pointsOf(sessions)).comparison;
      const backward = trendOf(pointsOf(sessions).reverse()).comparison;
      fc.pre(forward !== null);
      expect(forward.change + backward.change).toBe(0);
      expect([0, forward.to - forward.from]).toContain(forward.change);
    }),
  );
});
