import { clamp, lerp } from '@/shared/utils/numbers';

export interface Vector {
  x: number;
  y: number;
  z: number;
}

export const DEG_PER_RAD = 180 / Math.PI;

export function minus(a: Vector, b: Vector): Vector {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function dot(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function mix(a: Vector, b: Vector, share: number): Vector {
  return { x: lerp(a.x, b.x, share), y: lerp(a.y, b.y, share), z: lerp(a.z, b.z, share) };
}

export function distance(a: Vector, b: Vector): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2 + (a.z - b.z) ** 2);
}

/** The distance in the picture, ignoring depth. */
export function flatDistance(a: Vector, b: Vector): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

export function angleDeg(a: Vector, b: Vector): number {
  const cosine = dot(a, b) / (Math.sqrt(dot(a, a) * dot(b, b)) || 1);
  return Math.acos(clamp(cosine, -1, 1)) * DEG_PER_RAD;
}

export function cross(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

/** Zero stays zero. */
export function unit(a: Vector): Vector {
  const length = Math.sqrt(dot(a, a)) || 1;
  return { x: a.x / length, y: a.y / length, z: a.z / length };
}

/** The vector that has `of(axis)` on each axis. */
export function byAxis(of: (axis: keyof Vector) => number): Vector {
  return { x: of('x'), y: of('y'), z: of('z') };
}

/** In a pose, y runs down the picture. */
export const DOWN: Vector = { x: 0, y: 1, z: 0 };
