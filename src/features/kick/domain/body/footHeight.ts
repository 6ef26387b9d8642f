import type { Leg } from './pose.types';
import type { Vector } from './vector';

export const MID_SHIN = 0.5;
export const KNEE_HIGH = 1;

/** How far one ankle is up the other leg: 0 at its ankle and 1 at its knee. */
export function footHeight(points: Vector[], leg: Leg, support: Leg): number {
  const floor = points[support.ankle].y;
  return (floor - points[leg.ankle].y) / Math.max(floor - points[support.knee].y, Number.EPSILON);
}
