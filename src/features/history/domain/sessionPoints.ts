import type { Session } from '@/features/journal';
import type { Side } from '@/features/pose';
import { memoizeByObject } from '@/shared/utils/memoizeByObject';
import { mean, standardDeviation } from '@/shared/utils/numbers';

import type { Filters, SessionPoint, TrendMetric } from './history.types';
import { kicksOfLeg } from './kicksOfLeg';

const knownPoints = memoizeByObject((_kicks: object): Partial<Record<TrendMetric, SessionPoint>> => ({}));

function pointOf(session: Session, side: Side | null, metric: TrendMetric): SessionPoint {
  const kicks = kicksOfLeg(session, side);
  const known = knownPoints(kicks);
  if (known[metric]) return known[metric];
  const values = kicks.map((kick) => (metric === 'score' ? kick.score : kick.subscores[metric]));
  const spread = { count: values.length, mean: mean(values), deviation: standardDeviation(values) };
  return (known[metric] = { session, side, metric, ...spread });
}

/** A point for each session with kicks that pass the filters, in the order given. Each is worked out once. */
export function sessionPoints(
  sessions: readonly Session[],
  { kickType, side }: Filters,
  metric: TrendMetric,
): SessionPoint[] {
  return sessions
    .filter((session) => (kickType ?? session.kickType) === session.kickType)
    .filter((session) => kicksOfLeg(session, side).length > 0)
    .map((session) => pointOf(session, side, metric));
}
