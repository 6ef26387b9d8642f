import type { KickType } from '@/features/kick';

/** Lowest first. */
export const TIERS = ['novice', 'apprentice', 'skilled', 'advanced', 'pro'] as const;
export type Tier = (typeof TIERS)[number];

export const ATTRIBUTES = ['power', 'speed', 'balance', 'technique', 'consistency', 'stamina'] as const;
export type Attribute = (typeof ATTRIBUTES)[number];

/** Whole numbers from 0 to 100, or null for one that there are too few kicks to measure. */
export type Attributes = Record<Attribute, number | null>;

export interface Standing {
  tier: Tier;
  /** The rounded average that sets the tier. Null until there are enough kicks for one. */
  average: number | null;
  /** How many kicks the average covers. */
  kickCount: number;
}

export interface Weakness {
  attribute: Attribute;
  /** The kick that trains it. */
  kickType: KickType;
}
