import { median } from '@/shared/utils/numbers';

import { inSpace } from '../body/perspective';
import type { Take } from '../body/pose.types';
import { DEG_PER_RAD, distance, flatDistance } from '../body/vector';
import { DEPTH } from '../thresholds';
import type { LegInSpace } from './fitLegDepth';

/** The knee's bend in each pose, in degrees, from how far the leg falls short of the support leg's full length. */
export function bendsByReach({ poses, support, aspect }: Take, legs: LegInSpace[]): number[] {
  const boneLength = (from: number, to: number) =>
    median(
      poses.map(({ points }) => flatDistance(inSpace(points[from], aspect), inSpace(points[to], aspect))),
    );
  const straight =
    (1 - DEPTH.legLengthSlack) *
    (boneLength(support.hip, support.knee) + boneLength(support.knee, support.ankle));
  return legs.map(({ hip, ankle }) => {
    const reach = distance(hip, ankle);
    return reach < straight ? 2 * DEG_PER_RAD * Math.acos(reach / straight) : 0;
  });
}
