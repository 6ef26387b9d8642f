import { memoizeByObject } from '@/shared/utils/memoizeByObject';

import type { Bests, Kick, Session } from './journal.types';

/** A best only rises: of two equal scores, the earlier keeps it. */
export function betterKick(a: Kick, b: Kick): Kick {
  return (b.score - a.score || a.recordedAt - b.recordedAt) > 0 ? b : a;
}

export const bestOfSession = memoizeByObject((session: Session): Kick => session.kicks.reduce(betterKick));

export const bestsOf = memoizeByObject((sessions: readonly Session[]): Bests => {
  const bests: Bests = {};
  for (const kick of sessions.map(bestOfSession)) {
    bests[kick.kickType] = betterKick(bests[kick.kickType] ?? kick, kick);
  }
  return bests;
});
