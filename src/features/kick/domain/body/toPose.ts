import { POINT_COUNT, type PoseFrame, type PosePoint } from '@/features/pose';

import { FRAME } from '../thresholds';
import type { Pose } from './pose.types';

/** False for NaN too. */
function isSane({ x, y, z, v }: PosePoint): boolean {
  return Math.max(Math.abs(x), Math.abs(y), Math.abs(z), Math.abs(v)) <= FRAME.maxCoordinate;
}

/** Corrects a frame for the picture's shape. Null when it holds no usable body. */
export function toPose({ tMs, points }: PoseFrame, aspect: number): Pose | null {
  if (points.length !== POINT_COUNT || !points.every(isSane)) return null;
  return {
    tMs,
    points: points.map(({ x, y, z, v }) => ({ x: (x - 0.5) * aspect, y: y - 0.5, z: z * aspect, v })),
  };
}
