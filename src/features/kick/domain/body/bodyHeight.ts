import { JOINTS, type PosePoint } from '@/features/pose';

import { distance } from './vector';

const HEIGHT_PER_LIMB_LENGTH = 1.28;

/** The standing height in picture heights, from limb lengths, so that it holds in any pose. */
export function bodyHeight(points: PosePoint[], aspect: number): number {
  const at = (index: number) => {
    const { x, y, z } = points[index];
    return { x: x * aspect, y, z: z * aspect };
  };
  const [left, right] = [JOINTS.left, JOINTS.right].map(
    ({ shoulder, hip, knee, ankle }) =>
      distance(at(shoulder), at(hip)) + distance(at(hip), at(knee)) + distance(at(knee), at(ankle)),
  );
  return (HEIGHT_PER_LIMB_LENGTH * (left + right)) / 2;
}
