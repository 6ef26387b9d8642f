import { footHeight, KNEE_HIGH } from '../body/footHeight';
import { inSpace } from '../body/perspective';
import type { Pose, Take } from '../body/pose.types';
import { angleDeg, DOWN, minus } from '../body/vector';
import { KICK } from '../thresholds';

/**
 * Whether the ankle is above the support knee because the thigh has risen, on a body that stands. A runner's
 * heel, the far foot of a wide stance and the feet of someone lying down all get that high without it.
 */
export function isKickingPose(
  pose: Pose,
  { kicking, support, height, aspect }: Pick<Take, 'kicking' | 'support' | 'height' | 'aspect'>,
): boolean {
  const at = (point: number) => inSpace(pose.points[point], aspect);
  return (
    footHeight(pose, kicking, support) > KNEE_HIGH &&
    at(support.ankle).y - at(support.hip).y > KICK.minFootBelowHips * height &&
    angleDeg(minus(at(kicking.knee), at(kicking.hip)), DOWN) > KICK.minThighDeg
  );
}
