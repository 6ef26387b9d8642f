import { clamp, mean } from '@/shared/utils/numbers';

import { centreOf } from '../body/centreOf';
import { inSpace } from '../body/perspective';
import type { Take } from '../body/pose.types';
import { DEG_PER_RAD, minus } from '../body/vector';
import { MEASURE } from '../thresholds';

/**
 * How far the phone looks up, in radians. The kicker is the plumb line: on average their hips are over the support
 * foot. Only the part that a leaning body cannot explain counts.
 */
export function cameraTilt({ poses, support, aspect }: Take): number {
  const plumbs = poses.map((pose) =>
    minus(inSpace(centreOf(pose, 'hip'), aspect), inSpace(pose.points[support.ankle], aspect)),
  );
  const seenDeg = DEG_PER_RAD * Math.atan2(mean(plumbs.map(({ z }) => z)), -mean(plumbs.map(({ y }) => y)));
  const tiltDeg = seenDeg - clamp(seenDeg, -MEASURE.leanDeg, MEASURE.leanDeg);
  return clamp(tiltDeg, -MEASURE.maxTiltDeg, MEASURE.maxTiltDeg) / DEG_PER_RAD;
}
