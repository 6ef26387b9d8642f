import { JOINTS } from '@/features/pose';

import type { Leg, Pose } from '../body/pose.types';

/** Exchanges left and right for the named joints. */
export function swapJoints({ tMs, points }: Pose, joints: readonly (keyof Leg)[]): Pose {
  const swapped = [...points];
  for (const joint of joints) {
    swapped[JOINTS.left[joint]] = points[JOINTS.right[joint]];
    swapped[JOINTS.right[joint]] = points[JOINTS.left[joint]];
  }
  return { tMs, points: swapped };
}
