import { weekOf } from '@/features/journal';

import { at, TODAY } from '../../testing/sessions';
import { weekTitle } from './weekTitle';

test.each([
  ['2027-01-04', TODAY, 'This week'],
  ['2027-01-03', TODAY, 'Last week'],
  ['2026-12-09', TODAY, '7–13 Dec 2026'],
  ['2026-12-01', TODAY, '30 Nov – 6 Dec 2026'],
  ['2026-12-30', at('2027-03-01T00:00'), '28 Dec – 3 Jan'],
  ['2027-01-12', TODAY, '11–17 Jan'],
])('the week of %s is named by its dates unless it is recent', (day, today, title) => {
  expect(weekTitle(weekOf({ startedAt: at(`${day}T12:00`) }), today)).toBe(title);
});
