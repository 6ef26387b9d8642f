import type { Kick, Session } from './journal.types';

/** Up to `count` of the latest kicks, oldest first. */
export function latestKicks(sessions: readonly Session[], count: number): Kick[] {
  let kicks: Kick[] = [];
  for (const session of sessions) {
    if (kicks.length >= count) break;
    kicks = [...session.kicks.slice(kicks.length - count), ...kicks];
  }
  return kicks;
}
