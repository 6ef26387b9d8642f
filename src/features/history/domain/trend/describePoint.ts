import { counted } from '@/shared/utils/wording';

import type { SessionPoint } from '../history.types';
import { TREND_METRIC_NAMES } from './trendMetrics';

/** "Snap 64 ± 7 in 12 left kicks". */
export function describePoint({ metric, mean, deviation, count, side }: SessionPoint): string {
  const spread = count > 1 ? ` ± ${Math.round(deviation)}` : '';
  return `${TREND_METRIC_NAMES[metric]} ${Math.round(mean)}${spread} in ${counted(count, side ? `${side} kick` : 'kick')}`;
}
