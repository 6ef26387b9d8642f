import type { Kick, Session } from './journal.types';

export function findKick(sessions: readonly Session[], kickId: string): Kick | undefined {
  for (const { kicks } of sessions) {
    const kick = kicks.find(({ id }) => id === kickId);
    if (kick) return kick;
  }
  return undefined;
}
