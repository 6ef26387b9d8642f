import type { PosePoint } from '@/features/pose';

import { poseHeight } from './poseHeight';

/** The standing height of a frame's body, in picture heights. */
export function bodyHeight(points: PosePoint[], aspect: number): number {
  return poseHeight(points.map(({ x, y, z }) => ({ x: x * aspect, y, z: z * aspect })));
}
