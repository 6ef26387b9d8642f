import { averagesOf, latestKicks, type Session } from '@/features/journal';
import { KICK_TYPES, type KickType } from '@/features/kick';

import { attributesOf } from './attributesOf';
import { ATTRIBUTES, type Attribute, type Weakness } from './fighter.types';
import { ATTRIBUTE_KICKS } from './thresholds';

const TRAINED_BY: Record<Exclude<Attribute, 'technique'>, KickType> = {
  power: 'roundhouse',
  speed: 'front_snap',
  balance: 'side',
  consistency: 'front_snap',
  stamina: 'roundhouse',
};

function lowestScoringType(sessions: readonly Session[]): KickType {
  const kicks = latestKicks(sessions, ATTRIBUTE_KICKS.latest);
  const kicksOf = (kickType: KickType) => kicks.filter((kick) => kick.kickType === kickType);
  return KICK_TYPES.filter((kickType) => kicksOf(kickType).length > 0).reduce((a, b) =>
    averagesOf(kicksOf(b)).score < averagesOf(kicksOf(a)).score ? b : a,
  );
}

/** The lowest attribute, the earlier of two that tie, and the kick that trains it. Null with too few kicks. */
export function weaknessOf(sessions: readonly Session[]): Weakness | null {
  const attributes = attributesOf(sessions);
  const measured = ATTRIBUTES.filter((attribute) => attributes[attribute] !== null);
  if (measured.length === 0) return null;
  const attribute = measured.reduce((a, b) => (attributes[b]! < attributes[a]! ? b : a));
  return {
    attribute,
    kickType: attribute === 'technique' ? lowestScoringType(sessions) : TRAINED_BY[attribute],
  };
}
