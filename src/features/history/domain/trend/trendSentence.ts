import { METRICS } from '@/features/kick';
import { signed } from '@/shared/utils/wording';

import type { Trend, TrendMetric } from '../history.types';
import { MIN_RUN, MIN_SESSION_KICKS } from './evidence';
import { TREND_METRIC_NAMES } from './trendMetrics';

const nameOf = (metric: TrendMetric) => TREND_METRIC_NAMES[metric].toLowerCase();

/** What changed in `metric`. For the score it also names the subscore that moved the most. */
export function trendSentence(trends: Record<TrendMetric, Trend | null>, metric: TrendMetric): string {
  const comparison = trends[metric]?.comparison;
  if (!comparison) {
    return `Too early to tell: a trend takes ${2 * MIN_RUN} sessions of ${MIN_SESSION_KICKS} kicks or more.`;
  }
  const { from, to, change } = comparison;
  const [mover] = (metric === 'score' ? METRICS : [])
    .map((part) => ({ name: nameOf(part), change: trends[part]?.comparison?.change ?? 0 }))
    .filter((part) => part.change !== 0 && part.change * change >= 0)
    .sort((a, b) => Math.abs(b.change) - Math.abs(a.change));

  if (change !== 0) {
    const cause = mover ? `, most of all in ${mover.name} (${signed(mover.change)})` : '';
    return `Your ${nameOf(metric)} ${change > 0 ? 'rose' : 'fell'} from ${from} to ${to}${cause}.`;
  }
  return mover
    ? `No clear change in score, but your ${mover.name} ${mover.change > 0 ? 'rose' : 'fell'} by ${Math.abs(mover.change)}.`
    : `No clear change in ${nameOf(metric)} beyond your usual ups and downs.`;
}
