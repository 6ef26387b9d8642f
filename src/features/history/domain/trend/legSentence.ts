import type { SessionPoint } from '../history.types';
import { compareRuns } from './compareRuns';
import { MAX_RUN, MIN_RUN, MIN_SESSION_KICKS } from './evidence';

/** Which leg is ahead in its latest sessions. Each leg's points are newest first. */
export function legSentence(left: readonly SessionPoint[], right: readonly SessionPoint[]): string {
  const [a, b] = [left, right].map((leg) => leg.filter((point) => point.count >= MIN_SESSION_KICKS));
  const run = Math.min(a.length, b.length, MAX_RUN);
  const comparison = compareRuns(a.slice(0, run), b.slice(0, run));
  if (!comparison) {
    return `Too early to compare: each leg needs ${MIN_RUN} sessions of ${MIN_SESSION_KICKS} kicks or more.`;
  }
  const { from, to, change } = comparison;
  if (change === 0) return `No clear gap between your legs: left ${from}, right ${to}.`;
  return change > 0
    ? `Your right leg is ahead of your left, ${to} to ${from}.`
    : `Your left leg is ahead of your right, ${from} to ${to}.`;
}
