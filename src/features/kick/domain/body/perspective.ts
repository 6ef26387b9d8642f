import { FRAME } from '../thresholds';
import { DEG_PER_RAD, unit, type Vector } from './vector';

const FOCAL_PER_LONG_SIDE = 0.5 / Math.tan(FRAME.fieldOfViewDeg / 2 / DEG_PER_RAD);

const lensToHips = (aspect: number) => FOCAL_PER_LONG_SIDE * Math.max(1, aspect);

/** Where a point of a pose lies in space: what is nearer than the hips looks larger than it is. */
export function inSpace({ x, y, z }: Vector, aspect: number): Vector {
  const scale = 1 + z / lensToHips(aspect);
  return { x: x * scale, y: y * scale, z };
}

/** The direction from the lens to a point in space. */
export function lineOfSight({ x, y, z }: Vector, aspect: number): Vector {
  return unit({ x, y, z: z + lensToHips(aspect) });
}
