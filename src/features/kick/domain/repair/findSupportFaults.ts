import { median, quantile } from '@/shared/utils/numbers';

import type { Take } from '../body/pose.types';
import { minus } from '../body/vector';
import { REPAIR } from '../thresholds';
import { findStrays } from './findStrays';

/** The frames in which the support foot, on its own, leaves the floor or strays for a moment. */
export function findSupportFaults({ poses, timesMs, lift, support, height }: Take): boolean[] {
  const inLift = timesMs.map((tMs) => tMs >= lift.fromMs && tMs <= lift.toMs);
  const [hips, ankles, toes] = [support.hip, support.ankle, support.toe].map((point) =>
    poses.map(({ points }) => points[point]),
  );
  const [hipYs, ankleYs] = [hips, ankles].map((track) => track.filter((_, i) => inLift[i]).map(({ y }) => y));
  const [hipLevel, floor] = [median(hipYs), quantile(ankleYs, 0.75)];
  const offFloor = ankles.map(
    ({ y }, i) => inLift[i] && floor - y > Math.max(REPAIR.offFloor * height, 2 * (hipLevel - hips[i].y)),
  );

  // A pivot moves the ankle out and back but not the toe, and a hop takes the hip along.
  const planted = timesMs.map((_, i) => i).filter((i) => !offFloor[i]);
  const signs = [ankles, toes, ankles.map((ankle, i) => minus(ankle, hips[i]))].map((track) =>
    findStrays(
      planted.map((i) => timesMs[i]),
      planted.map((i) => track[i]),
      REPAIR.supportStray * height,
    ),
  );
  const strays = planted.filter((_, n) => signs.every((sign) => sign[n]));
  return offFloor.map((off, i) => off || strays.includes(i));
}
