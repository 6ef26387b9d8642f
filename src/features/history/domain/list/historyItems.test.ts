import * as fc from 'fast-check';

import { weekOf } from '@/features/journal';
import { sum } from '@/shared/utils/numbers';

import { anyFilters, anyHistory, at, EVERYTHING, sessionOf } from '../../testing/sessions';
import { historyItems } from './historyItems';

const ofType = (items, type) => items.filter((item) => item.type === type);
const allOpen = (sessions) => new Set(sessions.map((session) => session.id));

test('a week averages its kicks, not its sessions, and is compared with the week before across New Year', () => {
  const sessions = [
    sessionOf(at('2027-01-05T18:00'), [80, 80, 80]),
    sessionOf(at('2027-01-04T00:00'), [40]),
    sessionOf(at('2027-01-03T23:59'), [74]),
  ];
  expect(historyItems(sessions, EVERYTHING, new Set())).toMatchObject([
    { key: '2027-W01', kickCount: 4, average: 70, change: -4 },
    { session: sessions[0], average: 80, open: false },
    { session: sessions[1] },
    { key: '2026-W53', kickCount: 1, average: 74, change: null },
    { session: sessions[2] },
  ]);
});

test('a week that follows a week off has no change', () => {
  const sessions = [sessionOf(at('2027-01-05T18:00'), [80]), sessionOf(at('2026-12-27T18:00'), [60])];
  expect(historyItems(sessions, EVERYTHING, new Set())[0].change).toBeNull();
});

test('an open session lists its actions and then its kicks, with the bests marked', () => {
  const sessions = [
    sessionOf(at('2027-01-05T18:00'), [60, 90, 90]),
    sessionOf(at('2027-01-04T18:00'), [90, 50]),
  ];
  const items = historyItems(sessions, EVERYTHING, allOpen(sessions));
  expect(items.map((item) => item.type).join(' ')).toBe(
    'week session actions kick kick kick session actions kick kick',
  );
  expect(ofType(items, 'kick').map((item) => item.best)).toEqual([null, 'session', null, 'personal', null]);
});

test('under a leg filter a kick keeps its number, and the last one shown closes the card', () => {
  const session = sessionOf(at('2027-01-05T18:00'), [90, { score: 40, side: 'left' }, 70]);
  expect(historyItems([session], { kickType: null, side: 'left' }, allOpen([session]))).toMatchObject([
    { kickCount: 1, average: 40 },
    { average: 40 },
    { type: 'actions' },
    { number: 2, last: true, best: null },
  ]);
});

test('every kick that passes the filters is listed once and counted once, and no two items share a key', () => {
  fc.assert(
    fc.property(anyHistory, anyFilters, (sessions, { kickType, side }) => {
      const expected = sessions
        .flatMap((session) => session.kicks)
        .filter((kick) => (!kickType || kick.kickType === kickType) && (!side || kick.side === side));
      const items = historyItems(sessions, { kickType, side }, allOpen(sessions));
      expect(ofType(items, 'kick').map((item) => item.kick.id)).toEqual(expected.map((kick) => kick.id));
      expect(sum(ofType(items, 'week').map((item) => item.kickCount))).toBe(expected.length);
      expect(new Set(items.map((item) => item.key)).size).toBe(items.length);
    }),
  );
});

test('every session is listed under the week that the journal gives it', () => {
  fc.assert(
    fc.property(anyHistory, (sessions) => {
      let week;
      for (const item of historyItems(sessions, EVERYTHING, new Set())) {
        if (item.type === 'week') week = item.week;
        else expect(weekOf(item.session)).toEqual(week);
      }
    }),
  );
});
