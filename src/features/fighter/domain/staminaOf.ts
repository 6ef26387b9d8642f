import type { Kick } from '@/features/journal';
import { mean } from '@/shared/utils/numbers';

import { STAMINA_KICKS } from './thresholds';

/** Null unless some session has enough of these kicks, which are oldest first. */
export function staminaOf(kicks: readonly Kick[]): number | null {
  const { least, compared } = STAMINA_KICKS;
  const drops = [...new Set(kicks.map((kick) => kick.sessionId))]
    .map((sessionId) => kicks.filter((kick) => kick.sessionId === sessionId).map((kick) => kick.score))
    .filter((scores) => scores.length >= least)
    .map((scores) => Math.max(0, mean(scores.slice(0, compared)) - mean(scores.slice(-compared))));
  return drops.length ? Math.round(100 - mean(drops)) : null;
}
