import type { Take } from '../body/pose.types';
import { angleDeg, minus } from '../body/vector';
import { REPAIR } from '../thresholds';
import { chooseSwaps } from './chooseSwaps';
import { swapJoints } from './swapJoints';

/** The model swaps the hips on their own too. Hips turn a little each frame, and never end for end. */
export function untangleHips(take: Take): Take {
  const { poses, kicking, support } = take;
  const lines = poses.map(({ points }) => minus(points[kicking.hip], points[support.hip]));
  const swaps = chooseSwaps(
    poses.length,
    (_, swapped) => (swapped ? REPAIR.hipSwapCostDeg : 0),
    (frame, now, before) => {
      const turnDeg = angleDeg(lines[frame], lines[frame - 1]);
      return now === before ? turnDeg : 180 - turnDeg;
    },
  );
  return { ...take, poses: poses.map((pose, frame) => (swaps[frame] ? swapJoints(pose, ['hip']) : pose)) };
}
