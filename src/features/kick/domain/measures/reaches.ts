import { distance } from '../body/vector';
import { MEASURE } from '../thresholds';
import type { LegInSpace } from './fitLegDepth';

/**
 * The ankle's distance from the hip in each pose, in body heights. For a kick that travels across the picture,
 * depth only adds noise to it, and is left out. A leg that sweeps round straight then peaks at its target.
 */
export function reaches(legs: LegInSpace[], raised: number[], height: number, doubt: number): number[] {
  const sideways = Math.max(...raised.map((i) => Math.abs(legs[i].ankle.x - legs[i].hip.x)));
  const depthWeight = 1 - doubt * Math.min(1, sideways / (MEASURE.acrossReach * height)) ** 2;
  return legs.map(
    ({ hip, ankle }) =>
      distance({ ...hip, z: depthWeight * hip.z }, { ...ankle, z: depthWeight * ankle.z }) / height,
  );
}
