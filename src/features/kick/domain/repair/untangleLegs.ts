import { JOINTS, type Side } from '@/features/pose';
import { sum } from '@/shared/utils/numbers';

import type { Period, Pose } from '../body/pose.types';
import { flatDistance } from '../body/vector';
import { REPAIR } from '../thresholds';
import { chooseSwaps } from './chooseSwaps';
import { swapJoints } from './swapJoints';

const LEG_JOINTS = ['hip', 'knee', 'ankle', 'heel', 'toe'] as const;

/**
 * Undoes the model's swaps of left and right. The kicking leg is the one that moves smoothly and is the higher
 * from `fromMs` to `toMs`, while the other stays planted. Its name is then settled by vote.
 */
export function untangleLegs(
  poses: Pose[],
  height: number,
  { fromMs, toMs }: Period,
): { poses: Pose[]; side: Side } {
  const legs = (rightKicks: boolean) =>
    rightKicks ? [JOINTS.right, JOINTS.left] : [JOINTS.left, JOINTS.right];
  const rise = (frame: number, rightKicks: boolean) => {
    const { tMs, points } = poses[frame];
    const [kicking, support] = legs(rightKicks);
    return tMs < fromMs || tMs > toMs ? 0 : (points[support.ankle].y - points[kicking.ankle].y) / height;
  };
  const travel = (frame: number, now: boolean, before: boolean) => {
    const [kicking, support] = legs(now).map((leg, role) =>
      sum(
        (['knee', 'ankle'] as const).map((joint) =>
          flatDistance(poses[frame].points[leg[joint]], poses[frame - 1].points[legs(before)[role][joint]]),
        ),
      ),
    );
    return (kicking + REPAIR.supportWeight * support) / height + (now === before ? 0 : REPAIR.swapCost);
  };
  const rightKicks = chooseSwaps(poses.length, (frame, right) => Math.max(0, -rise(frame, right)), travel);
  const isRight =
    sum(rightKicks.map((right, frame) => (right ? 1 : -1) * Math.max(0, rise(frame, right)))) > 0;
  return {
    poses: poses.map((pose, frame) => (rightKicks[frame] === isRight ? pose : swapJoints(pose, LEG_JOINTS))),
    side: isRight ? 'right' : 'left',
  };
}
