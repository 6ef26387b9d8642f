import { median } from '@/shared/utils/numbers';

import { boneLengths } from '../body/boneLengths';
import type { Take } from '../body/pose.types';
import { DEPTH } from '../thresholds';

/**
 * How noisy a take is, from 0 to 1, by how much the kicking thigh and shin seem to change length against each
 * other. Allowing for noise blunts a measure, so each allowance is scaled by this: exact points get exact measures.
 */
export function doubtOf(take: Take): number {
  const [thighs, shins] = boneLengths(take);
  const differences = thighs.map((thigh, i) => (thigh - shins[i]) / take.height);
  const usual = median(differences);
  return Math.min(1, median(differences.map((difference) => Math.abs(difference - usual))) / DEPTH.fullDoubt);
}
