import { median } from '@/shared/utils/numbers';

import type { Take } from '../body/pose.types';
import { poseHeight } from '../body/poseHeight';
import { toPose } from '../body/toPose';
import type { Recording } from './recordings';

/** A recording of a right-legged kick as the repair stages get it, with no repair made. */
export function takeOf({ frames, aspect, peak, kicking, support }: Recording): Take {
  const poses = frames.map((frame) => toPose(frame, aspect)!);
  const timesMs = poses.map(({ tMs }) => tMs);
  const lift = { fromMs: timesMs[peak] - 270, toMs: timesMs[peak] + 370 };
  const height = median(poses.map(({ points }) => poseHeight(points)));
  return { poses, timesMs, lift, side: 'right', kicking, support, height, aspect };
}

/** The flagged frames, counted from the peak. */
export function flagged({ peak }: Recording, flags: boolean[]): number[] {
  return flags.flatMap((flag, n) => (flag ? [n - peak] : []));
}

export const noFaults = ({ frames }: Recording) => frames.map(() => false);
