import { distance } from '../distance';
import type { BodyAxis, Crop } from './tracker.types';

/** The landmark model was trained on crops with this much room around the body. */
const MARGIN = 1.25;

export function cropAround({ hips, top }: BodyAxis): Crop {
  'worklet';
  return {
    x: hips.x,
    y: hips.y,
    sizePx: 2 * MARGIN * distance(hips, top),
    turnRad: Math.atan2(top.x - hips.x, hips.y - top.y),
  };
}
