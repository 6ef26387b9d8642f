import type { Crop, Pixel } from './tracker.types';

/** The picture's pixel at a place in the crop, given in fractions of the crop's side. */
export function cropToPicture(crop: Crop, x: number, y: number): Pixel {
  'worklet';
  const along = Math.cos(crop.turnRad) * crop.sizePx;
  const across = Math.sin(crop.turnRad) * crop.sizePx;
  return {
    x: crop.x + (x - 0.5) * along - (y - 0.5) * across,
    y: crop.y + (x - 0.5) * across + (y - 0.5) * along,
  };
}
