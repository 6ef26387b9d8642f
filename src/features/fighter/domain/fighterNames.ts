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

export const ATTRIBUTE_MEANINGS: Record<Attribute, string> = {
  power: 'Top speed of the kicking foot',
  speed: 'Time from chamber to peak',
  balance: 'How still the standing foot stays',
  technique: 'Average score',
  consistency: 'How close together the scores are',
  stamina: 'How scores hold up over 10 or more kicks in a session',
};
