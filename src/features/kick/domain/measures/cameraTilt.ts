import { clamp, mean } from '@/shared/utils/numbers';

import { centreOf } from '../body/centreOf';
import { inSpace } from '../body/perspective';
import type { Take } from '../body/pose.types';
import { DEG_PER_RAD, minus, mix } from '../body/vector';
import { MEASURE } from '../thresholds';

/** The centre of mass, as a share of the way from the hips to the shoulders. */
const MASS_ABOVE_HIPS = 0.3;

/** How far the phone looks up, in radians. The kicker is the plumb line: on average their weight is over the support foot. */
export function cameraTilt({ poses, support, aspect }: Take): number {
  const plumbs = poses.map((pose) => {
    const mass = mix(centreOf(pose, 'hip'), centreOf(pose, 'shoulder'), MASS_ABOVE_HIPS);
    return minus(inSpace(mass, aspect), inSpace(pose.points[support.ankle], aspect));
  });
  const limit = MEASURE.maxTiltDeg / DEG_PER_RAD;
  return clamp(Math.atan2(mean(plumbs.map(({ z }) => z)), -mean(plumbs.map(({ y }) => y))), -limit, limit);
}
