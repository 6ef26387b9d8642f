import { median } from '@/shared/utils/numbers';

import { boneLengths } from '../body/boneLengths';
import { inSpace } from '../body/perspective';
import type { Take } from '../body/pose.types';
import { distance, type Vector } from '../body/vector';
import { curveOf, smoothed } from '../series/curves';
import { span } from '../series/indexes';
import { DEPTH } from '../thresholds';

export interface LegInSpace {
  hip: Vector;
  knee: Vector;
  ankle: Vector;
}

/** The depth errors to try, in standard deviations, with how likely each is. */
const TRIES = span(-9, 9).map((step) => ({ error: step / 3, likelihood: Math.exp(-((step / 3) ** 2) / 2) }));

/**
 * The kicking leg in space, in each pose. The picture fixes each joint's line of sight. Its depth along that
 * line is the mean of those that suit both the model's depth and the bone's length.
 */
export function fitLegDepth(take: Take, doubt: number): LegInSpace[] {
  const { poses, timesMs, kicking, height, aspect } = take;
  const [thigh, shin] = boneLengths(take).map(median);
  const [kneeDepth, ankleDepth] = [kicking.knee, kicking.ankle].map((joint) =>
    smoothed(
      curveOf(
        timesMs,
        poses.map(({ points }) => points[joint].z),
      ),
      doubt * DEPTH.smoothMs,
    ),
  );

  function place({ x, y }: Vector, modelDepth: number, parent: Vector, boneLength: number): Vector {
    let [total, weighted] = [0, 0];
    for (const { error, likelihood } of TRIES) {
      const z = modelDepth + error * doubt * DEPTH.noise * height;
      const stretch =
        (distance(parent, inSpace({ x, y, z }, aspect)) - boneLength) / (DEPTH.boneNoise * height);
      // Heavy tails: the model sometimes draws a bone plainly short, and depth must not make that up.
      const weight = likelihood / (1 + stretch * stretch);
      total += weight;
      weighted += weight * z;
    }
    return inSpace({ x, y, z: weighted / total }, aspect);
  }

  return poses.map(({ tMs, points }) => {
    const hip = inSpace(points[kicking.hip], aspect);
    const knee = place(points[kicking.knee], kneeDepth(tMs), hip, thigh);
    return { hip, knee, ankle: place(points[kicking.ankle], ankleDepth(tMs), knee, shin) };
  });
}
