import { JOINTS, OTHER_SIDE, POINT_COUNT } from '@/features/pose';
import { median } from '@/shared/utils/numbers';

import { centreOf } from '../body/centreOf';
import { inSpace } from '../body/perspective';
import type { Leg, Period, Pose, Take } from '../body/pose.types';
import { poseHeight } from '../body/poseHeight';
import { intervalsMs, span } from '../series/indexes';
import { LOST, REPAIR } from '../thresholds';
import { fillGaps } from './fillGaps';
import { findDips } from './findDips';
import { findSpikes } from './findSpikes';
import { findStrays } from './findStrays';
import { findSupportFaults } from './findSupportFaults';
import { findWrongBones } from './findWrongBones';
import { redraw } from './redraw';
import { untangleHips } from './untangleHips';
import { untangleLegs } from './untangleLegs';

const belowHip = ({ knee, ankle, heel, toe }: Leg) => [knee, ankle, heel, toe];
const either = (a: boolean[], b: boolean[]) => a.map((holds, i) => holds || b[i]);

function untangled(seen: Pose[], lift: Period, aspect: number): Take {
  const height = median(seen.map(({ points }) => poseHeight(points.map((point) => inSpace(point, aspect)))));
  const { poses, side } = untangleLegs(seen, height, lift);
  const [kicking, support] = [JOINTS[side], JOINTS[OTHER_SIDE[side]]];
  return untangleHips({
    poses,
    timesMs: poses.map(({ tMs }) => tMs),
    lift,
    side,
    kicking,
    support,
    height,
    aspect,
  });
}

/** Runs every repair on the poses around a lift. Null when too much of the kick would have to be made up. */
export function repairTake(seen: Pose[], lift: Period, aspect: number): Take | null {
  const take = untangled(seen, lift, aspect);
  const body = findStrays(
    take.timesMs,
    take.poses.map((pose) => centreOf(pose, 'hip')),
    REPAIR.hipStray * take.height,
  );
  const support = either(body, findSupportFaults(take));
  const kicking = findSpikes(take, findDips(take, either(body, findWrongBones(take, support))));

  const soundMs = take.timesMs.filter((_, i) => !kicking[i]);
  const hidesKick = (holeMs: number, i: number) =>
    holeMs > LOST.maxHoleMs && soundMs[i + 1] >= lift.fromMs && soundMs[i] < lift.toMs;
  if (intervalsMs(soundMs).some(hidesKick)) return null;

  const whole = redraw(take, span(0, POINT_COUNT - 1), body);
  return fillGaps(redraw(redraw(whole, belowHip(take.support), support), belowHip(take.kicking), kicking));
}
