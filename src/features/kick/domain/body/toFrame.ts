import type { PoseFrame } from '@/features/pose';

import type { Pose } from './pose.types';

/** The inverse of `toPose`. */
export function toFrame({ tMs, points }: Pose, aspect: number): PoseFrame {
  return {
    tMs,
    points: points.map(({ x, y, z, v }) => ({ x: x / aspect + 0.5, y: y + 0.5, z: z / aspect, v })),
  };
}
