import { weekOf, type Session } from '@/features/journal';
import { KICK_TYPES } from '@/features/kick';
import { mean } from '@/shared/utils/numbers';

import type { WeeklyAverage } from './coach.types';
import { REPORT_WEEKS } from './reportCode';

/** The latest weeks that have kicks, oldest first. `sessions` are newest first. */
export function weeklyAveragesOf(sessions: readonly Session[]): WeeklyAverage[] {
  const weeks = new Map<string, Session[]>();
  for (const session of sessions) {
    const { key } = weekOf(session);
    if (!weeks.has(key) && weeks.size === REPORT_WEEKS) break;
    weeks.set(key, [...(weeks.get(key) ?? []), session]);
  }
  return [...weeks].reverse().flatMap(([week, held]) =>
    KICK_TYPES.flatMap((kickType) => {
      const kicks = held
        .filter((session) => session.kickType === kickType)
        .flatMap((session) => session.kicks);
      return kicks.length ? { week, kickType, avg: Math.round(mean(kicks.map((kick) => kick.score))) } : [];
    }),
  );
}
