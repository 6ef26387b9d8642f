import { median } from '@/shared/utils/numbers';

import { boneLengths } from '../body/boneLengths';
import { inSpace } from '../body/perspective';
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
      const [from, to] = joints.slice(bone, bone + 2).map((joint) => inSpace(points[joint], take.aspect));
      const stretch = flatDistance(from, to) / usual;
      return suspect[frame]
        ? Math.max(stretch, usual / lengths[frame]) > REPAIR.suspectBoneRatio
        : stretch > REPAIR.boneRatio;
    });
  });
  return thigh.map((wrong, frame) => wrong || shin[frame]);
}
