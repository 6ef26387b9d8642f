import type { Take } from '../body/pose.types';
import { mix } from '../body/vector';

/** Redraws some points in the faulty poses, from the sound poses on either side. At the take's ends nothing can be. */
export function redraw(take: Take, indexes: number[], faulty: boolean[]): Take {
  const poses = take.poses.map((pose, frame) => {
    if (!faulty[frame]) return pose;
    const before = take.poses[faulty.lastIndexOf(false, frame)];
    const after = take.poses[faulty.indexOf(false, frame)];
    if (!before || !after) return pose;
    const share = (pose.tMs - before.tMs) / (after.tMs - before.tMs);
    const points = [...pose.points];
    for (const i of indexes) points[i] = { ...mix(before.points[i], after.points[i], share), v: points[i].v };
    return { tMs: pose.tMs, points };
  });
  return { ...take, poses };
}
