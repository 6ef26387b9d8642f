import type { Pixel } from './tracker/tracker.types';

export function distance(a: Pixel, b: Pixel): number {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y);
}
