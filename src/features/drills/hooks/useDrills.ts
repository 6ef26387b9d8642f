import { useSessions } from '@/features/journal';

import type { DrillProgress } from '../domain/drill.types';
import { progressOf } from '../domain/progressOf';
import { useStoredDrills } from './useStoredDrills';

/** The drills that the user trains, active and done, newest first. */
export function useDrills(): DrillProgress[] {
  const sessions = useSessions();
  return useStoredDrills('imported').map((drill) => progressOf(drill, sessions));
}
