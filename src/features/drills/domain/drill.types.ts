import type { Kick } from '@/features/journal';
import type { KickType } from '@/features/kick';

/** What a coach asks for, and all that a drill code carries. */
export interface DrillPlan {
  name: string;
  kickType: KickType;
  targetCount: number;
  minScore: number;
}

/** A coach's `own` drills are there to hand out. Only `imported` ones are trained. */
export type DrillSource = 'own' | 'imported';

export interface Drill extends DrillPlan {
  id: string;
  source: DrillSource;
  /** Milliseconds since 1970. Earlier kicks do not count. */
  addedAt: number;
}

export interface DrillProgress extends Drill {
  /** Never more than the target. */
  completedCount: number;
  status: 'active' | 'done';
  /** The kick that reached the target. */
  completedBy: Kick | null;
}
