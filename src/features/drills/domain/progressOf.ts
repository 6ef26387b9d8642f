import { bestOfSession, type Session } from '@/features/journal';

import type { Drill, DrillProgress } from './drill.types';

/**
 * Counts the qualifying kicks recorded since the drill was added. `sessions` are newest first. Only those with a
 * good enough best are opened, so a drill that stays out of reach for years costs no more than another.
 */
export function progressOf(drill: Drill, sessions: readonly Session[]): DrillProgress {
  const { kickType, addedAt, minScore, targetCount } = drill;
  const promising = sessions.filter(
    (session) =>
      session.kickType === kickType && session.endedAt >= addedAt && bestOfSession(session).score >= minScore,
  );
  let completedCount = 0;
  for (const { kicks } of promising.reverse()) {
    for (const kick of kicks) {
      if (kick.recordedAt < addedAt || kick.score < minScore) continue;
      if (++completedCount === targetCount)
        return { ...drill, completedCount, status: 'done', completedBy: kick };
    }
  }
  return { ...drill, completedCount, status: 'active', completedBy: null };
}
