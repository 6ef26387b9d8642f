import { footHeight, KNEE_HIGH, MID_SHIN } from '../body/footHeight';
import type { Take } from '../body/pose.types';
import { crossingMs } from '../series/curves';
import { span } from '../series/indexes';
import { KICK } from '../thresholds';
import { isKickingPose } from './isKickingPose';

/** A kick's place in a take. The numbers without a unit index its poses. */
export interface Swing {
  /** The first pose of the lead-in. */
  first: number;
  /** The poses in which the foot is raised: the peak is one of them. */
  raised: number[];
  landed: number;
  /** When the ankle rose above the support knee, and when it landed. */
  startMs: number;
  endMs: number;
}

/** Times a lift again on the repaired poses. Null when the repairs left no kicking pose in it. */
export function findSwing(take: Take): Swing | null {
  const { poses, timesMs, lift, kicking, support } = take;
  const heights = poses.map(({ points }) => footHeight(points, kicking, support));
  const up = span(1, poses.length - 2).filter(
    (i) => timesMs[i] >= lift.fromMs && timesMs[i] < lift.toMs && isKickingPose(poses[i], take),
  );
  if (!up.length) return null;
  const lastUp = up[up.length - 1];
  let start = up[0];
  while (start > 1 && heights[start - 1] > KNEE_HIGH) start -= 1;
  const after = span(lastUp + 1, poses.length - 1);
  const landed =
    after.find((i) => heights[i] < MID_SHIN) ??
    after.find((i) => timesMs[i] >= lift.toMs) ??
    poses.length - 1;
  const startMs = crossingMs(timesMs, heights, start, KNEE_HIGH);
  return {
    first: Math.min(
      start - 1,
      timesMs.findIndex((tMs) => tMs >= startMs - KICK.leadInMs),
    ),
    raised: span(up[0], lastUp).filter((i) => heights[i] > KNEE_HIGH),
    landed,
    startMs,
    endMs: crossingMs(timesMs, heights, landed, MID_SHIN),
  };
}
