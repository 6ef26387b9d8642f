import { clamp } from '@/shared/utils/numbers';

import type { SessionPoint, Trend } from '../history.types';
import { poolSpreads } from '../poolSpreads';
import { compareRuns } from './compareRuns';
import { MAX_RUN, MIN_SESSION_KICKS } from './evidence';

/** Up to this many, a run takes half of the sessions: each one added lowers the bar a long way. */
const SHORT_RUN = 4;

/** The latest third of `points`, which are newest first, against the first third. Null for no points. */
export function trendOf(points: readonly SessionPoint[]): Trend | null {
  if (points.length === 0) return null;
  const full = points.filter((point) => point.count >= MIN_SESSION_KICKS);
  const run = Math.min(Math.floor(full.length / 2), clamp(Math.ceil(full.length / 3), SHORT_RUN, MAX_RUN));
  const comparison = compareRuns(full.slice(full.length - run), full.slice(0, run));
  if (comparison) return { level: comparison.to, comparison };
  const latest = points.slice(0, MAX_RUN);
  return { level: Math.round(poolSpreads(latest).mean), comparison };
}
