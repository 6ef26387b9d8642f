import { mean, standardDeviation } from '@/shared/utils/numbers';

import type { Comparison, SessionPoint } from '../history.types';
import { CRITICAL_T, MIN_CHANGE, MIN_RUN } from './evidence';

/** How far the run's average would vary by chance. Sessions that happen to agree still carry their kicks' spread. */
function varianceOfAverage(run: readonly SessionPoint[]): number {
  const betweenSessions = standardDeviation(run.map((point) => point.mean)) ** 2 / (run.length - 1);
  const withinSessions = mean(run.map((point) => point.deviation ** 2 / (point.count - 1))) / run.length;
  return Math.max(betweenSessions, withinSessions);
}

/** A t-test between two equally long runs of session averages. Null when they are too short for one. */
export function compareRuns(a: readonly SessionPoint[], b: readonly SessionPoint[]): Comparison | null {
  if (a.length < MIN_RUN) return null;
  const [meanA, meanB] = [a, b].map((run) => mean(run.map((point) => point.mean)));
  const critical = CRITICAL_T[a[0].metric === 'score' ? 'score' : 'subscore'][a.length - MIN_RUN];
  const margin = critical * Math.sqrt(varianceOfAverage(a) + varianceOfAverage(b));
  const [from, to] = [Math.round(meanA), Math.round(meanB)];
  return { from, to, change: Math.abs(meanB - meanA) >= Math.max(margin, MIN_CHANGE) ? to - from : 0 };
}
