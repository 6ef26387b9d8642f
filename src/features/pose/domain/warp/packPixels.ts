import { clamp } from '@/shared/utils/numbers';

import type { Crop, Picture } from '../tracker/tracker.types';

/** The pixels that a warp graph takes. A picture within this, padding included, needs no thinning. */
export const WARP_CAPACITY_PX = 640 * 640;

/** Which part of a picture was packed: `height` rows, `rowStep` apart, from the pixel at `left` and `top`. */
interface Packing {
  left: number;
  top: number;
  width: number;
  height: number;
  rowStep: number;
  stridePx: number;
}

/**
 * Copies a picture into a warp graph's input. Of one that is too large it takes the part around the crop,
 * and skips rows until that fits: whole rows are copied natively, while a loop over pixels would stall a phone.
 */
export function packPixels(picture: Picture, crop: Crop, target: Uint8Array): Packing {
  'worklet';
  const { pixels, bytesPerRow } = picture;
  const byteCount = bytesPerRow * picture.height;
  if (byteCount <= target.length && bytesPerRow % 4 === 0) {
    target.set(pixels.subarray(0, byteCount));
    return {
      left: 0,
      top: 0,
      width: picture.width,
      height: picture.height,
      rowStep: 1,
      stridePx: bytesPerRow / 4,
    };
  }

  const reachPx =
    (crop.sizePx / 2) * (Math.abs(Math.cos(crop.turnRad)) + Math.abs(Math.sin(crop.turnRad))) + 1;
  const left = clamp(Math.floor(crop.x - reachPx), 0, picture.width - 2);
  const top = clamp(Math.floor(crop.y - reachPx), 0, picture.height - 2);
  const width = clamp(Math.ceil(crop.x + reachPx), left + 2, picture.width) - left;
  const rows = clamp(Math.ceil(crop.y + reachPx), top + 2, picture.height) - top;
  const rowStep = Math.ceil(rows / Math.floor(target.length / 4 / width));
  const height = Math.ceil(rows / rowStep);
  for (let row = 0; row < height; row++) {
    const start = (top + row * rowStep) * bytesPerRow + left * 4;
    target.set(pixels.subarray(start, start + width * 4), row * width * 4);
  }
  return { left, top, width, height, rowStep, stridePx: width };
}
