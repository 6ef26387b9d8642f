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
