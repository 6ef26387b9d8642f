import { TIERS, type Tier } from './fighter.types';
import { TIER_FLOORS } from './thresholds';

/** The tier above an average, the points still needed, and the share of the way there. Null at the top. */
export function nextTierOf(average: number): { tier: Tier; pointsToGo: number; share: number } | null {
  const index = TIERS.findIndex((tier) => TIER_FLOORS[tier] > average);
  if (index < 0) return null;
  const from = TIER_FLOORS[TIERS[index - 1]];
  const to = TIER_FLOORS[TIERS[index]];
  return { tier: TIERS[index], pointsToGo: to - average, share: (average - from) / (to - from) };
}
