import { quantile } from '@/shared/utils/numbers';

import type { Take } from '../body/pose.types';
import { REPAIR } from '../thresholds';
import { findStrays } from './findStrays';

/** The frames in which the support foot leaves the floor without its hip, or strays for a moment. */
export function findSupportFaults({ poses, timesMs, lift, support, height }: Take): boolean[] {
  const inLift = timesMs.map((tMs) => tMs >= lift.fromMs && tMs <= lift.toMs);
  const [hipRises, footRises] = [support.hip, support.ankle].map((point) => {
    const ys = poses.map(({ points }) => points[point].y);
    const resting = quantile(
      ys.filter((_, i) => inLift[i]),
      0.75,
    );
    return ys.map((y) => resting - y);
  });
  const offFloor = footRises.map(
    (rise, i) => inLift[i] && rise > Math.max(REPAIR.offFloor * height, 2 * hipRises[i]),
  );

  const planted = timesMs.map((_, i) => i).filter((i) => !offFloor[i]);
  const [ankleStrays, toeStrays] = [support.ankle, support.toe].map((point) =>
    findStrays(
      planted.map((i) => timesMs[i]),
      planted.map((i) => poses[i].points[point]),
      REPAIR.supportStray * height,
    ),
  );
  // A pivot swings the ankle out and back too, but leaves the toe where it is.
  const strays = planted.filter((_, n) => ankleStrays[n] && toeStrays[n]);
  return offFloor.map((off, i) => off || strays.includes(i));
}
