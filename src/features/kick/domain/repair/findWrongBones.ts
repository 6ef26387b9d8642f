import { median } from '@/shared/utils/numbers';

import { boneLengths } from '../body/boneLengths';
import type { Take } from '../body/pose.types';
import { flatDistance } from '../body/vector';
import { REPAIR } from '../thresholds';

/** The frames in which the kicking thigh or shin is stretched, or, where the frame is already `suspect`, shrunk. */
export function findWrongBones(take: Take, suspect: boolean[]): boolean[] {
  const { hip, knee, ankle } = take.kicking;
  const joints = [hip, knee, ankle];
  const [thigh, shin] = boneLengths(take).map((lengths, bone) => {
    const usual = median(lengths);
    return take.poses.map(({ points }, frame) => {
      const stretch = flatDistance(points[joints[bone]], points[joints[bone + 1]]) / usual;
      return suspect[frame]
        ? Math.max(stretch, usual / lengths[frame]) > REPAIR.suspectBoneRatio
        : stretch > REPAIR.boneRatio;
    });
  });
  return thigh.map((wrong, frame) => wrong || shin[frame]);
}
