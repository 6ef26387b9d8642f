import { JOINTS } from '@/features/pose';

import type { Pose } from './pose.types';
import { mix, type Vector } from './vector';

export function centreOf({ points }: Pose, pair: 'hip' | 'shoulder'): Vector {
  return mix(points[JOINTS.left[pair]], points[JOINTS.right[pair]], 0.5);
}
