import type { Dot } from './plotTrend';

/** A finger aims at a date more than at a value, so height only settles which of two close dots it means. */
const HEIGHT_WEIGHT = 0.25;

export function nearestDot(dots: readonly Dot[], x: number, y: number): Dot {
  const distance = (dot: Dot) => Math.hypot(dot.x - x, HEIGHT_WEIGHT * (dot.y - y));
  return dots.reduce((a, b) => (distance(b) < distance(a) ? b : a));
}
