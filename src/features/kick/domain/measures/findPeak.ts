import { lerp, sum } from '@/shared/utils/numbers';

import { leastBy } from '../series/indexes';
import { MEASURE } from '../thresholds';
import { turningPoint, type KneeCurve, type Moment } from './turningPoint';

/**
 * When the ankle is farthest from the hip, which for bones of fixed length is when the knee is straightest.
 * While a leg stays out, noise alone picks the straightest frame, so the time is the middle of that plateau.
 */
export function findPeak(curve: KneeCurve, raised: number[], doubt: number): Moment {
  const { timesMs, kneeDeg } = curve;
  const top = turningPoint(
    curve,
    leastBy(raised, (i) => -kneeDeg[i]),
  );
  const weights = raised.map((i) => Math.exp((kneeDeg[i] - top.deg) / MEASURE.plateauDeg));
  const middleMs = sum(raised.map((i, n) => weights[n] * timesMs[i])) / sum(weights);
  const tMs = lerp(top.tMs, middleMs, doubt);
  const frame = leastBy(raised, (i) => Math.abs(timesMs[i] - tMs) - MEASURE.peakMsPerDeg * kneeDeg[i]);
  return { frame, tMs, deg: top.deg };
}
