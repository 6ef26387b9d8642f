import { scaleTime } from 'd3-scale';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { format } from 'date-fns/format';
import { isMonday } from 'date-fns/isMonday';
import { startOfDay } from 'date-fns/startOfDay';

import { formatTime } from '@/shared/utils/dates';

export interface TimeAxis {
  from: number;
  to: number;
  ticks: { at: number; label: string }[];
}

function calendarTicks(start: number, end: number): { dates: Date[]; label(date: Date): string } {
  const days = differenceInCalendarDays(end, start);
  const interval = { start, end };
  if (days <= 1) {
    return { dates: scaleTime([start, end], [0, 1]).ticks(4), label: (date) => formatTime(date.getTime()) };
  }
  if (days <= 90) {
    const dates = eachDayOfInterval(interval).filter((day) => days <= 14 || isMonday(day));
    return { dates, label: (date) => format(date, 'd MMM') };
  }
  if (days <= 3 * 365) {
    const pattern = days <= 365 ? 'MMM' : 'MMM ’yy';
    return { dates: eachMonthOfInterval(interval), label: (date) => format(date, pattern) };
  }
  return { dates: eachYearOfInterval(interval), label: (date) => format(date, 'yyyy') };
}

/** The whole days from `first` to `last`, marked at even hours, days, Mondays, months or years. */
export function timeAxis(first: number, last: number, maxTicks: number): TimeAxis {
  const from = startOfDay(first).getTime();
  const to = addDays(startOfDay(last), 1).getTime();
  const { dates, label } = calendarTicks(from, to);
  const inside = dates.filter((date) => date.getTime() >= from && date.getTime() < to);
  const stride = Math.ceil(inside.length / maxTicks);
  const ticks = inside.filter((_, i) => (inside.length - 1 - i) % stride === 0);
  return { from, to, ticks: ticks.map((date) => ({ at: date.getTime(), label: label(date) })) };
}
