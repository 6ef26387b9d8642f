import type { Attributes, Tier } from '@/features/fighter';
import type { KickType } from '@/features/kick';

export interface WeeklyAverage {
  /** An ISO week, such as "2027-W01". */
  week: string;
  kickType: KickType;
  avg: number;
}

/** All that a report code carries. */
export interface ProgressReport {
  name: string;
  tier: Tier;
  bests: Record<KickType, number | null>;
  attributes: Attributes;
  weeklyAverages: WeeklyAverage[];
}

export interface Student {
  id: string;
  /** Milliseconds since 1970. */
  importedAt: number;
  report: ProgressReport;
}

export interface Trend {
  kickType: KickType;
  /** Oldest first, and never empty. */
  weeks: { startsAt: number; avg: number }[];
}
