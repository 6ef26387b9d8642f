import { JOINTS } from '@/features/pose';

import { distance, type Vector } from './vector';

const HEIGHT_PER_LIMB_LENGTH = 1.28;

/** The standing height of points in square units, from limb lengths, so that it holds in any pose. */
export function poseHeight(points: Vector[]): number {
  const [left, right] = [JOINTS.left, JOINTS.right].map(
    ({ shoulder, hip, knee, ankle }) =>
      distance(points[shoulder], points[hip]) +
      distance(points[hip], points[knee]) +
      distance(points[knee], points[ankle]),
  );
  return (HEIGHT_PER_LIMB_LENGTH * (left + right)) / 2;
}
