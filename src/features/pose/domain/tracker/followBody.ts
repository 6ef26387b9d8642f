import { lerp } from '@/shared/utils/numbers';

import { distance } from '../distance';
import type { BodyAxis, Pixel } from './tracker.types';

/** A move of this share of the axis's length, or more, is followed in full. */
const FULL_MOVE = 0.05;

/**
 * Moves the lock to where the body was just seen. Jitter is damped, so that a still body's crop holds still,
 * but a real move is followed at once: a crop that lags a kick misplaces the legs and swaps them.
 */
export function followBody(lock: BodyAxis, seen: BodyAxis): BodyAxis {
  'worklet';
  const fullMovePx = FULL_MOVE * distance(seen.hips, seen.top);
  const follow = (from: Pixel, to: Pixel) => {
    const share = Math.min(1, distance(from, to) / fullMovePx);
    return { x: lerp(from.x, to.x, share), y: lerp(from.y, to.y, share) };
  };
  return { hips: follow(lock.hips, seen.hips), top: follow(lock.top, seen.top) };
}
