import { around, at, daily, daysAgo, sessionOf, TODAY } from '../../testing/sessions';
import { trendReport } from './trendReport';

const report = (sessions, view = {}) =>
  trendReport(
    sessions,
    { kickType: 'side', range: 'allTime', metric: 'score', byLeg: false, ...view },
    TODAY,
  );
const times = (count, kick) => Array(count).fill(kick);
const earlyThenLate = (early, late) => daily([early, early, late, late].map((kick) => times(5, kick)));

describe('the sentence', () => {
  test('names the subscore that moved the most in the same direction', () => {
    const sessions = earlyThenLate(
      { score: 50, snap: 30, support: 90 },
      { score: 60, snap: 55, support: 50 },
    );
    expect(report(sessions).sentence).toBe('Your score rose from 50 to 60, most of all in snap (+25).');
    expect(report(sessions, { metric: 'support' }).sentence).toBe('Your support fell from 90 to 50.');
  });

  test('names a subscore that moved under a steady score', () => {
    expect(report(earlyThenLate({ score: 60 }, { score: 60, hipTurn: 45 })).sentence).toBe(
      'No clear change in score, but your hip turn fell by 15.',
    );
  });

  test('claims nothing when nothing stands out, or when there is too little to go on', () => {
    expect(report(earlyThenLate(60, 61)).sentence).toMatch(/^No clear change in score beyond/);
    expect(report(daily([around(20), around(90)])).sentence).toMatch(/^Too early to tell/);
  });

  test('compares the legs when the chart does', () => {
    const legs = (left, right) => [...times(5, { score: left, side: 'left' }), ...times(5, right)];
    const sentence = (...kickLists) => report(daily(kickLists), { byLeg: true }).sentence;
    expect(sentence(legs(60, 72), legs(60, 72))).toBe('Your right leg is ahead of your left, 72 to 60.');
    expect(sentence(legs(80, 72), legs(80, 72))).toBe('Your left leg is ahead of your right, 80 to 72.');
    expect(sentence(legs(50, 72), legs(80, 68))).toBe('No clear gap between your legs: left 65, right 70.');
    expect(sentence(legs(60, 72), times(5, 72))).toMatch(/^Too early to compare/);
  });
});

test('moving on to an easier kick is not an improvement', () => {
  const sessions = [0, 1, 2, 3, 4, 5, 6, 7].map((days) =>
    days < 4 ? sessionOf(daysAgo(days), around(85), 'front_snap') : sessionOf(daysAgo(days), around(50)),
  );
  expect(report(sessions).byKickType).toMatchObject({
    front_snap: { level: 85, comparison: { change: 0 } },
    side: { level: 50, comparison: { change: 0 } },
    roundhouse: null,
  });
});

test('a range holds the sessions from its first day on', () => {
  const sessions = ['2026-12-09T00:00', '2026-12-08T23:59', '2026-07-06T00:00', '2026-07-05T23:59'].map(
    (time) => sessionOf(at(time), [70]),
  );
  const shown = (range) => report(sessions, { range }).series[0].points.length;
  expect(['fourWeeks', 'sixMonths', 'allTime'].map(shown)).toEqual([1, 3, 4]);
});

test('a range with no sessions says nothing', () => {
  expect(report([sessionOf(daysAgo(60), [70])], { range: 'fourWeeks' }).sentence).toBeNull();
});

test('a session dated after today is still on the chart', () => {
  expect(report([sessionOf(daysAgo(-3), [70])], { range: 'fourWeeks' }).span[1]).toBe(daysAgo(-3));
});
