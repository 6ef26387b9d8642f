import type { Tier } from './fighter.types';

/** The average at which each tier starts. Every number in this file is the specification's. */
export const TIER_FLOORS: Record<Tier, number> = {
  novice: 0,
  apprentice: 40,
  skilled: 55,
  advanced: 70,
  pro: 85,
};

/** Each needs `least` kicks to show, and reads the `latest`. */
export const TIER_KICKS = { least: 5, latest: 20 };
export const ATTRIBUTE_KICKS = { least: 10, latest: 50 };

/** Stamina compares the `compared` kicks at each end of a session that has at least `least`. */
export const STAMINA_KICKS = { least: 10, compared: 5 };

/** In body heights a second. */
export const FULL_POWER_FOOT_SPEED = 4;
export const CHAMBER_TO_PEAK_MS = { best: 120, worst: 500 };
export const POINTS_PER_DEVIATION = 2;
