import { METRIC_NAMES, METRICS } from '@/features/kick';

import type { TrendMetric } from '../history.types';

export const TREND_METRICS: readonly TrendMetric[] = ['score', ...METRICS];

export const TREND_METRIC_NAMES: Record<TrendMetric, string> = { score: 'Score', ...METRIC_NAMES };
