import { useStore } from 'zustand';

import type { Session } from '../domain/journal.types';
import { sessionsOf } from '../domain/sessionsOf';
import { journal } from '../store/journal.store';

/** Every session with its kicks, newest session first. */
export function useSessions(): readonly Session[] {
  return useStore(journal.store, ({ records }) => sessionsOf(records));
}
