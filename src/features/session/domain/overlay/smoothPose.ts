import type { PosePoint } from '@/features/pose';
import { clamp, lerp } from '@/shared/utils/numbers';

/** A step this long, as a share of the picture, is movement and is followed in full. */
const MOVEMENT = 0.02;
const LEAST_FOLLOWED = 0.3;

/** Calms the model's jitter for the overlay, without making a fast foot lag. Scores never use it. */
export function smoothPose(shown: PosePoint[], seen: PosePoint[]): PosePoint[] {
  if (shown.length !== seen.length) return seen;
  return seen.map((point, i) => {
    const { x, y } = shown[i];
    const share = clamp(Math.hypot(point.x - x, point.y - y) / MOVEMENT, LEAST_FOLLOWED, 1);
    return share < 1 ? { ...point, x: lerp(x, point.x, share), y: lerp(y, point.y, share) } : point;
  });
}
