import { median } from '@/shared/utils/numbers';

import { boneLengths } from '../body/boneLengths';
import type { Take } from '../body/pose.types';
import { DEPTH } from '../thresholds';

/**
 * How noisy a take is, from 0 to 1, by how much its bones seem to change length. Allowing for noise blunts a
 * measure, so each allowance is scaled by this, and exact points get exact measures.
 */
export function doubtOf(take: Take): number {
  const spreads = boneLengths(take).map((lengths) => {
    const usual = median(lengths);
    return median(lengths.map((length) => Math.abs(length - usual)));
  });
  return Math.min(1, Math.max(...spreads) / (DEPTH.fullDoubt * take.height));
}
