import { clamp, rateBetween, sum } from '@/shared/utils/numbers';

import { METRICS, type Grade, type KickType, type Measures, type Subscores } from '../kick.types';
import { CLEAN_CUE, CUES, entryFor } from './cues';
import { IDEAL_HIP_TURN_DEG, POINTS_PER_HIP_DEG, TARGETS, WEIGHT_PCT } from './targets';
import { weakestMetric } from './weakestMetric';

function subscoresOf(measures: Measures, kickType: KickType): Subscores {
  const rate = (name: keyof typeof TARGETS) => {
    const value = measures[name];
    return value === null ? 0 : Math.round(rateBetween(value, TARGETS[name].best, TARGETS[name].worst));
  };
  const { low, high } = IDEAL_HIP_TURN_DEG[kickType];
  const hipMissDeg = Math.max(0, low - measures.hipTurnDeg, measures.hipTurnDeg - high);
  return {
    chamber: rate('chamberDeg'),
    extension: rate('extensionDeg'),
    hipTurn: Math.round(clamp(100 - POINTS_PER_HIP_DEG * hipMissDeg, 0, 100)),
    support: rate('driftPct'),
    snap: rate('snapMs'),
  };
}

/** The specification's subscores, score and cue. */
export function gradeKick(measures: Measures, kickType: KickType): Grade {
  const subscores = subscoresOf(measures, kickType);
  const weakest = weakestMetric(subscores);
  return {
    score: Math.round(sum(METRICS.map((metric) => WEIGHT_PCT[metric] * subscores[metric])) / 100),
    subscores,
    cue: weakest ? entryFor(CUES, kickType, weakest, measures) : CLEAN_CUE,
  };
}
