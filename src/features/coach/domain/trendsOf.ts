import { parseISO } from 'date-fns/parseISO';

import { KICK_TYPES } from '@/features/kick';

import type { Trend, WeeklyAverage } from './coach.types';

/** One trend for each kick type that has any weeks. */
export function trendsOf(weeklyAverages: readonly WeeklyAverage[]): Trend[] {
  return KICK_TYPES.map((kickType) => ({
    kickType,
    weeks: weeklyAverages
      .filter((average) => average.kickType === kickType)
      .map(({ week, avg }) => ({ startsAt: parseISO(week).getTime(), avg }))
      .sort((a, b) => a.startsAt - b.startsAt),
  })).filter(({ weeks }) => weeks.length > 0);
}
