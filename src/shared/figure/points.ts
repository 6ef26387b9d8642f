import { lerp } from '../utils/numbers';
import type { Placement, Point } from './figure.types';

export const RAD_PER_DEG = Math.PI / 180;

export function between(from: Point, to: Point, share: number): Point {
  'worklet';
  return { x: lerp(from.x, to.x, share), y: lerp(from.y, to.y, share) };
}

export function gap(a: Point, b: Point): number {
  'worklet';
  return Math.hypot(b.x - a.x, b.y - a.y);
}

/** The direction from one point to another, clockwise from the right. */
export function bearingRad(from: Point, to: Point): number {
  'worklet';
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function polar(from: Point, rad: number, length: number): Point {
  'worklet';
  return { x: from.x + length * Math.cos(rad), y: from.y + length * Math.sin(rad) };
}

/** For an SVG path. A tenth of a pixel keeps the strings short. */
export function xy({ x, y }: Point): string {
  'worklet';
  return `${Math.round(10 * x) / 10} ${Math.round(10 * y) / 10}`;
}

export function placePoint(point: Point, { scale, mirrored, x, y }: Placement): Point {
  return { x: x + point.x * (mirrored ? -scale : scale), y: y + point.y * scale };
}
