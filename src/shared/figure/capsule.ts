import type { Point } from './figure.types';
import { bearingRad, gap, polar, xy } from './points';

/**
 * The outline around two circles. Every capsule winds the same way, so several joined in one path fill as
 * one shape, with no seam even when translucent.
 */
export function capsule(a: Point, radiusA: number, b: Point, radiusB: number): string {
  'worklet';
  const along = bearingRad(a, b);
  const length = gap(a, b);
  const around = (centre: Point, radius: number, fromRad: number, midRad: number, toRad: number) => {
    // Two arcs, because one of nearly half a turn is thrown off by the rounding of its ends.
    const arc = `A${xy({ x: radius, y: radius })} 0 0 1 `;
    const at = (rad: number) => xy(polar(centre, rad, radius));
    return `${at(fromRad)}${arc}${at(midRad)}${arc}${at(toRad)}`;
  };
  if (length <= Math.abs(radiusA - radiusB)) {
    return `M${around(radiusA > radiusB ? a : b, Math.max(radiusA, radiusB), 0, Math.PI, 0)}Z`;
  }
  const spread = Math.acos((radiusA - radiusB) / length);
  const back = around(a, radiusA, along + spread, along + Math.PI, along - spread);
  return `M${back}L${around(b, radiusB, along - spread, along, along + spread)}Z`;
}
