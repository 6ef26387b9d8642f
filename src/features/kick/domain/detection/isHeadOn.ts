import { centreOf } from '../body/centreOf';
import type { Take } from '../body/pose.types';
import { curveOf, smoothed } from '../series/curves';
import { KICK, MEASURE } from '../thresholds';

/**
 * Whether the kick came at the camera or went away from it. Depth is too poor to say, so this goes by the picture.
 * It measures from the shoulders, which lean away from a kick, so that a very high kick still shows its reach.
 */
export function isHeadOn({ poses, timesMs, kicking, height }: Take, peakMs: number): boolean {
  const reaches = poses.map((pose) => pose.points[kicking.ankle].x - centreOf(pose, 'shoulder').x);
  return (
    Math.abs(smoothed(curveOf(timesMs, reaches), MEASURE.aimMs)(peakMs)) < KICK.minSidewaysReach * height
  );
}
