import { lerp, sum } from '@/shared/utils/numbers';

import { leastBy } from '../series/indexes';
import { MEASURE } from '../thresholds';
import { turningPoint, type KneeCurve, type Moment } from './turningPoint';

/**
 * When the ankle is farthest from the hip. Near straight that distance hardly changes, so the knee's angle, which
 * rises with it, is read as well. While a leg stays out, noise alone picks the best frame, so the time is the
 * middle of that plateau.
 */
export function findPeak(curve: KneeCurve, reaches: number[], raised: number[], doubt: number): Moment {
  const { timesMs, kneeDeg } = curve;
  const outDeg = kneeDeg.map((deg, i) => deg + MEASURE.degPerReach * reaches[i]);
  const bestDeg = Math.max(...raised.map((i) => outDeg[i]));
  const plateau = raised.filter((i) => outDeg[i] >= bestDeg - 2 * MEASURE.plateauDeg);
  const top = turningPoint(
    curve,
    leastBy(plateau, (i) => -kneeDeg[i]),
  );
  const weights = raised.map((i) => Math.exp((outDeg[i] - bestDeg) / MEASURE.plateauDeg));
  const middleMs = sum(raised.map((i, n) => weights[n] * timesMs[i])) / sum(weights);
  const tMs = lerp(top.tMs, middleMs, doubt);
  const frame = leastBy(raised, (i) => Math.abs(timesMs[i] - tMs) - MEASURE.peakMsPerDeg * outDeg[i]);
  return { frame, tMs, deg: top.deg };
}
