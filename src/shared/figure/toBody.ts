import { bodyHeight } from '@/features/kick';
import { JOINTS, NOSE, OTHER_SIDE, type PosePoint, type Side } from '@/features/pose';

import type { Body } from './figure.types';
import { between } from './points';

/** The side of the body that is nearer the camera. */
export function nearSideOf(points: PosePoint[]): Side {
  const depth = (side: Side) => points[JOINTS[side].shoulder].z + points[JOINTS[side].hip].z;
  return depth('left') < depth('right') ? 'left' : 'right';
}

/** In picture heights, so undistorted. An animation passes one `nearSide` and `size` for all its frames. */
export function toBody(
  points: PosePoint[],
  aspect: number,
  kickingSide: Side,
  { nearSide = nearSideOf(points), size = bodyHeight(points, aspect) } = {},
): Body {
  const at = (index: number) => ({ x: points[index].x * aspect, y: points[index].y });
  const arm = ({ shoulder, elbow, wrist }: (typeof JOINTS)[Side]) => [shoulder, elbow, wrist].map(at);
  const leg = ({ hip, knee, ankle, heel, toe }: (typeof JOINTS)[Side]) =>
    [hip, knee, ankle, heel, toe].map(at);
  return {
    head: between(between(at(JOINTS.left.ear), at(JOINTS.right.ear), 0.5), at(NOSE), 0.2),
    nearArm: arm(JOINTS[nearSide]),
    farArm: arm(JOINTS[OTHER_SIDE[nearSide]]),
    kickingLeg: leg(JOINTS[kickingSide]),
    supportLeg: leg(JOINTS[OTHER_SIDE[kickingSide]]),
    size,
  };
}
