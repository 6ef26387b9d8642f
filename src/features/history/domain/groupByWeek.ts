import { weekOf, type Week } from '@/features/journal';

import type { SessionPoint } from './history.types';

/** Weeks and points keep the order given. */
export function groupByWeek(points: readonly SessionPoint[]): { week: Week; points: SessionPoint[] }[] {
  const groups = new Map<string, { week: Week; points: SessionPoint[] }>();
  for (const point of points) {
    const week = weekOf(point.session);
    const group = groups.get(week.key) ?? { week, points: [] };
    group.points.push(point);
    groups.set(week.key, group);
  }
  return [...groups.values()];
}
