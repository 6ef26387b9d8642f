import type { Session } from '@/features/journal';

import type { Drill, DrillProgress } from './drill.types';

/** Counts the qualifying kicks recorded since the drill was added. `sessions` are newest first. */
export function progressOf(drill: Drill, sessions: readonly Session[]): DrillProgress {
  const since = sessions.filter(
    ({ kickType, endedAt }) => kickType === drill.kickType && endedAt >= drill.addedAt,
  );
  let completedCount = 0;
  for (const { kicks } of since.reverse()) {
    for (const kick of kicks) {
      if (kick.recordedAt < drill.addedAt || kick.score < drill.minScore) continue;
      if (++completedCount === drill.targetCount) {
        return { ...drill, completedCount, status: 'done', completedBy: kick };
      }
    }
  }
  return { ...drill, completedCount, status: 'active', completedBy: null };
}
