import { addDays } from 'date-fns/addDays';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';

import type { Week } from '@/features/journal';

const RECENT = ['This week', 'Last week'];

/** "This week", "7–13 Dec" or "30 Nov – 6 Dec", with the year when it is not today's. */
export function weekTitle({ startsAt }: Week, today: number): string {
  const sunday = addDays(startsAt, 6);
  const start = format(startsAt, isSameMonth(startsAt, sunday) ? 'd–' : 'd MMM – ');
  const end = format(sunday, isSameYear(sunday, today) ? 'd MMM' : 'd MMM yyyy');
  return RECENT[differenceInCalendarISOWeeks(today, startsAt)] ?? start + end;
}
