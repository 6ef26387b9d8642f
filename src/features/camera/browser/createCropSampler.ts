import { LANDMARKS_SIDE_PX as SIDE_PX } from '@/features/pose';
import { clamp } from '@/shared/utils/numbers';

/**
 * Does the `landmarksWarp` graph's work on its inputs, for RGBA pixels. The graph exists because a loop over
 * pixels is slow on Hermes; a browser compiles this loop, which saves about 4 ms a frame.
 */
export function createCropSampler(): (inputs: ArrayBuffer[]) => ArrayBuffer[] {
  const crop = new Float32Array(3 * SIDE_PX * SIDE_PX);
  return ([pixelBuffer, geometry]) => {
    const pixels = new Uint8Array(pixelBuffer);
    const [xPerColumn, xPerRow, firstX, yPerColumn, yPerRow, firstY, width, height, stridePx] =
      new Float32Array(geometry);
    const rowBytes = (4 * stridePx) | 0;
    const [lastX, lastY] = [width - 1.001, height - 1.001];
    let out = 0;
    for (let row = 0; row < SIDE_PX; row++) {
      for (let column = 0; column < SIDE_PX; column++) {
        let x = firstX + row * xPerRow + column * xPerColumn;
        let y = firstY + row * yPerRow + column * yPerColumn;
        if (x < 0 || y < 0 || x > lastX || y > lastY) {
          x = clamp(x, 0, lastX);
          y = clamp(y, 0, lastY);
        }
        const right = x - (x | 0);
        const lower = (y - (y | 0)) / 255;
        const upper = 1 / 255 - lower;
        const above = (y | 0) * rowBytes + 4 * (x | 0);
        for (let i = above; i < above + 3; i++) {
          const top = pixels[i] + (pixels[i + 4] - pixels[i]) * right;
          const bottom = pixels[i + rowBytes] + (pixels[i + rowBytes + 4] - pixels[i + rowBytes]) * right;
          crop[out++] = top * upper + bottom * lower;
        }
      }
    }
    return [crop.buffer];
  };
}
