import { weekOf, type Week } from '@/features/journal';

import type { SessionPoint } from './history.types';

/** Takes and gives the newest first, so the calendar is asked once a week and not once a session. */
export function groupByWeek(points: readonly SessionPoint[]): { week: Week; points: SessionPoint[] }[] {
  const groups: { week: Week; points: SessionPoint[] }[] = [];
  for (const point of points) {
    const group = groups[groups.length - 1];
    if (group && point.session.startedAt >= group.week.startsAt) group.points.push(point);
    else groups.push({ week: weekOf(point.session), points: [point] });
  }
  return groups;
}
