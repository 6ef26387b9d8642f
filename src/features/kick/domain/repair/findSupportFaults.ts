import { median, quantile } from '@/shared/utils/numbers';

import type { Take } from '../body/pose.types';
import { REPAIR } from '../thresholds';
import { findStrays } from './findStrays';

/** The frames in which the support foot leaves the floor without the hips, or strays for a moment. */
export function findSupportFaults({ poses, timesMs, lift, support, height }: Take): boolean[] {
  const inLift = timesMs.map((tMs) => tMs >= lift.fromMs && tMs <= lift.toMs);
  const [hips, ankles] = [support.hip, support.ankle].map((point) =>
    poses.map(({ points }) => points[point]),
  );
  const [hipYs, ankleYs] = [hips, ankles].map((track) => track.filter((_, i) => inLift[i]).map(({ y }) => y));
  const [hipLevel, floor] = [median(hipYs), quantile(ankleYs, 0.75)];
  const offFloor = ankles.map(
    ({ y }, i) => inLift[i] && floor - y > Math.max(REPAIR.offFloor * height, 2 * (hipLevel - hips[i].y)),
  );

  const planted = timesMs.map((_, i) => i).filter((i) => !offFloor[i]);
  const strays = findStrays(
    planted.map((i) => timesMs[i]),
    planted.map((i) => ankles[i]),
    REPAIR.supportStray * height,
  );
  return offFloor.map((off, i) => off || strays[planted.indexOf(i)]);
}
