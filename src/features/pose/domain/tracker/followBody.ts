import { lerp } from '@/shared/utils/numbers';

import type { BodyAxis, Lock, Pixel, SmoothedPixel } from './tracker.types';

/** A 1€ filter: a still body's crop is held steady, and a moving body's follows at once. */
const STILL_CUTOFF_HZ = 0.01;
const CUTOFF_HZ_PER_SPEED = 10;
const VELOCITY_CUTOFF_HZ = 1;

function share(cutoffHz: number, seconds: number): number {
  'worklet';
  return 1 / (1 + 1 / (2 * Math.PI * cutoffHz * seconds));
}

function start(seen: Pixel): SmoothedPixel {
  'worklet';
  return { x: seen.x, y: seen.y, raw: seen, velocity: { x: 0, y: 0 } };
}

function follow(last: SmoothedPixel, seen: Pixel, seconds: number, bodyPx: number): SmoothedPixel {
  'worklet';
  const velocityShare = share(VELOCITY_CUTOFF_HZ, seconds);
  const velocity = {
    x: lerp(last.velocity.x, (seen.x - last.raw.x) / bodyPx / seconds, velocityShare),
    y: lerp(last.velocity.y, (seen.y - last.raw.y) / bodyPx / seconds, velocityShare),
  };
  return {
    x: lerp(last.x, seen.x, share(STILL_CUTOFF_HZ + CUTOFF_HZ_PER_SPEED * Math.abs(velocity.x), seconds)),
    y: lerp(last.y, seen.y, share(STILL_CUTOFF_HZ + CUTOFF_HZ_PER_SPEED * Math.abs(velocity.y), seconds)),
    raw: seen,
    velocity,
  };
}

/** Moves the lock to where the body was just seen. Only the crop is smoothed, never the body's points. */
export function followBody(lock: Lock | null, { hips, top }: BodyAxis, tMs: number): Lock {
  'worklet';
  if (!lock || !(tMs > lock.tMs)) return { tMs, hips: start(hips), top: start(top) };
  const seconds = (tMs - lock.tMs) / 1000;
  const bodyPx = 2 * Math.hypot(top.x - hips.x, top.y - hips.y);
  return { tMs, hips: follow(lock.hips, hips, seconds, bodyPx), top: follow(lock.top, top, seconds, bodyPx) };
}
