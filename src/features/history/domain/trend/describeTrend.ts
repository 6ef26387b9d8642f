import type { Trend } from '../history.types';

/** What a screen reader says for a tab: "Snap 71, up 9". */
export function describeTrend(name: string, trend: Trend | null): string {
  if (!trend) return `${name}, no kicks`;
  const change = trend.comparison?.change;
  return `${name} ${trend.level}${change ? `, ${change > 0 ? 'up' : 'down'} ${Math.abs(change)}` : ''}`;
}
