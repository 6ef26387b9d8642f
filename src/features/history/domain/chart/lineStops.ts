import { mean } from '@/shared/utils/numbers';

import { groupByWeek } from '../groupByWeek';
import type { SessionPoint, Spread } from '../history.types';
import { poolSpreads } from '../poolSpreads';

export interface LineStop extends Spread {
  at: number;
}

/**
 * What the line passes through: each session, or when they number over `maxStops`, whole weeks pooled, as many
 * to a stop as it takes.
 */
export function lineStops(points: readonly SessionPoint[], maxStops: number): LineStop[] {
  const weeks = points.length > maxStops ? groupByWeek(points).map((week) => week.points) : null;
  const units = weeks ?? points.map((point) => [point]);
  const size = Math.ceil(units.length / maxStops);
  return Array.from({ length: Math.ceil(units.length / size) }, (_, i) => {
    const group = units.slice(i * size, (i + 1) * size).flat();
    return { at: mean(group.map((point) => point.session.startedAt)), ...poolSpreads(group) };
  });
}
