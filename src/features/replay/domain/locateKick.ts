import { betterKick, findKick, type Kick, type Session } from '@/features/journal';

import { findRival } from './findRival';

export interface LocatedKick {
  kick: Kick;
  /** Its place in its session, from 1. */
  number: number;
  count: number;
  previous?: Kick;
  next?: Kick;
  rival?: Kick;
  isBest: boolean;
}

export function locateKick(sessions: readonly Session[], kickId: string): LocatedKick | null {
  const kick = findKick(sessions, kickId);
  const kicks = sessions.find(({ id }) => id === kick?.sessionId)?.kicks;
  if (!kick || !kicks) return null;
  const index = kicks.indexOf(kick);
  const rival = findRival(sessions, kick);
  return {
    kick,
    number: index + 1,
    count: kicks.length,
    previous: kicks[index - 1],
    next: kicks[index + 1],
    rival,
    isBest: !rival || betterKick(rival, kick) === kick,
  };
}
