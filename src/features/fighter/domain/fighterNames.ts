import type { Attribute, Tier } from './fighter.types';

export const TIER_NAMES: Record<Tier, string> = {
  novice: 'Novice',
  apprentice: 'Apprentice',
  skilled: 'Skilled',
  advanced: 'Advanced',
  pro: 'Pro',
};

export const ATTRIBUTE_NAMES: Record<Attribute, string> = {
  power: 'Power',
  speed: 'Speed',
  balance: 'Balance',
  technique: 'Technique',
  consistency: 'Consistency',
  stamina: 'Stamina',
};
