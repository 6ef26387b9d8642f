import { daysAgo, EVERYTHING, sessionOf } from '../testing/sessions';
import { sessionPoints } from './sessionPoints';

const mixed = sessionOf(daysAgo(0), [
  { score: 60, side: 'left', snap: 10 },
  { score: 70, side: 'left', snap: 30 },
  { score: 95, side: 'right' },
]);
const rightOnly = sessionOf(daysAgo(1), [50], 'roundhouse');

test('a leg filter measures only that leg, and leaves out sessions without it', () => {
  expect(sessionPoints([mixed, rightOnly], { kickType: null, side: 'left' }, 'snap')).toEqual([
    { session: mixed, side: 'left', metric: 'snap', count: 2, mean: 20, deviation: 10 },
  ]);
});

test('a kick type filter leaves out the other types', () => {
  const points = sessionPoints([mixed, rightOnly], { kickType: 'roundhouse', side: null }, 'score');
  expect(points.map((point) => point.session)).toEqual([rightOnly]);
});

test('an unchanged session gives the very same point, which is how the chart knows the picked one', () => {
  expect(sessionPoints([mixed], EVERYTHING, 'score')[0]).toBe(sessionPoints([mixed], EVERYTHING, 'score')[0]);
});
