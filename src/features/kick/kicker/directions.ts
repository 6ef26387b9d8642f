import { DEG_PER_RAD, dot, type Vector } from '../domain/body/vector';

const ORIGIN: Vector = { x: 0, y: 0, z: 0 };
export const UP: Vector = { x: 0, y: 1, z: 0 };

export const sin = (deg: number) => Math.sin(deg / DEG_PER_RAD);
export const cos = (deg: number) => Math.cos(deg / DEG_PER_RAD);

/** The point reached from `start` by going each length along its direction. */
export function walk(start: Vector, ...steps: [Vector, number][]): Vector {
  return steps.reduce(
    (at, [{ x, y, z }, length]) => ({ x: at.x + x * length, y: at.y + y * length, z: at.z + z * length }),
    start,
  );
}

/** The unit direction of a weighted sum of directions. */
export function blend(...parts: [Vector, number][]): Vector {
  const total = walk(ORIGIN, ...parts);
  return walk(ORIGIN, [total, 1 / Math.sqrt(dot(total, total))]);
}

/** `from` turned toward `to`, which is square to it. */
export function turned(from: Vector, to: Vector, deg: number): Vector {
  return blend([from, cos(deg)], [to, sin(deg)]);
}

/** The direction nearest to `wanted` that is square to the unit `axis`. */
export function squareTo(axis: Vector, wanted: Vector): Vector {
  return blend([wanted, 1], [axis, -dot(wanted, axis)]);
}

/** The level direction that is `deg` away from the target, turning away from the kicking side. */
export function heading(deg: number): Vector {
  return { x: cos(deg), y: 0, z: -sin(deg) };
}
