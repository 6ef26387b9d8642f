import type { Take } from '../body/pose.types';
import { around } from '../series/indexes';
import { REPAIR } from '../thresholds';

/**
 * Adds to the `known` faults the frames in which the kicking foot falls and rises again faster than a foot can.
 * The model's usual mistake is to draw a blurred leg low, on the other one. A sharp rise and fall is a real snap.
 */
export function findDips({ poses, timesMs, kicking, height }: Take, known: boolean[]): boolean[] {
  const ys = poses.map(({ points }) => points[kicking.ankle].y);
  return known.map((faulty, frame) => {
    const higher = around(timesMs, frame, REPAIR.glitchMs).filter(
      (i) => !known[i] && ys[frame] - ys[i] > REPAIR.dip * height,
    );
    const before = Math.max(...higher.filter((i) => i < frame));
    const after = Math.min(...higher.filter((i) => i > frame));
    return faulty || timesMs[after] - timesMs[before] <= REPAIR.glitchMs;
  });
}
