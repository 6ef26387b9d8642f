import { useStore } from 'zustand';

import type { Drill, DrillSource } from '../domain/drill.types';
import { drillShelf } from '../store/drills.store';

/** Newest first. */
export function useStoredDrills(source: DrillSource): Drill[] {
  const { records } = useStore(drillShelf.store);
  return [...records.values()]
    .filter((drill) => drill.source === source)
    .sort((a, b) => b.addedAt - a.addedAt);
}
