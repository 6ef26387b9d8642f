import type { KickType, Metric } from '../kick.types';

/** The measure that earns 100 and the one that earns 0. Every number in this file is the specification's. */
export const TARGETS = {
  chamberDeg: { best: 45, worst: 120 },
  extensionDeg: { best: 175, worst: 120 },
  driftPct: { best: 0, worst: 10 },
  snapMs: { best: 150, worst: 600 },
} as const;

export const IDEAL_HIP_TURN_DEG: Record<KickType, { low: number; high: number }> = {
  front_snap: { low: 0, high: 20 },
  side: { low: 80, high: 100 },
  roundhouse: { low: 60, high: 90 },
};

export const POINTS_PER_HIP_DEG = 2;

/** Whole percentages, so that the weighted sum is exact before it is rounded. */
export const WEIGHT_PCT: Record<Metric, number> = {
  chamber: 20,
  extension: 25,
  hipTurn: 20,
  support: 20,
  snap: 15,
};

/** A kick with every subscore at or above this has nothing to correct. */
export const CLEAN_SUBSCORE = 90;
