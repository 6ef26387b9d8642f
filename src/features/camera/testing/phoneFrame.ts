import type { Picture } from '@/features/pose';

export type PhoneOs = 'android' | 'ios';

/** A camera's clock counts from the phone's boot. */
export const UPTIME_MS = 3 * 24 * 3600 * 1000;
const ROW_ALIGNMENT_BYTES = 64;
/** What lies between the rows. It is bright, so that reading it as pixels shows. */
const PADDING_BYTE = 0xff;

/** Lays an RGBA picture out in memory as a phone's camera does. */
function phonePixels({ pixels, width, height }: Picture, os: PhoneOs, mirrored = false) {
  const bytesPerRow = Math.ceil((4 * width) / ROW_ALIGNMENT_BYTES) * ROW_ALIGNMENT_BYTES;
  // Android leaves the padding off the last row.
  const length = os === 'ios' ? bytesPerRow * height : bytesPerRow * (height - 1) + 4 * width;
  const bytes = new Uint8Array(length).fill(PADDING_BYTE);
  const [red, blue] = os === 'ios' ? [2, 0] : [0, 2];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const from = 4 * (y * width + (mirrored ? width - 1 - x : x));
      const to = y * bytesPerRow + 4 * x;
      bytes[to + red] = pixels[from];
      bytes[to + 1] = pixels[from + 1];
      bytes[to + blue] = pixels[from + 2];
    }
  }
  return { buffer: bytes.buffer, bytesPerRow };
}

/** VisionCamera's `Frame` of a picture, after `HybridFrame.kt` and `HybridFrame.swift`. */
export function phoneFrame(picture: Picture, tMs: number, os: PhoneOs, mirrored = false) {
  const { buffer, bytesPerRow } = phonePixels(picture, os, mirrored);
  const memory = { bytesPerRow, getPixelBuffer: () => buffer };
  const common = {
    width: picture.width,
    height: picture.height,
    isValid: true,
    dispose() {
      this.isValid = false;
      new Uint8Array(buffer).fill(0);
    },
  };
  if (os === 'ios') return { ...common, ...memory, timestamp: (UPTIME_MS + tMs) / 1e3, getPlanes: () => [] };
  return {
    ...common,
    bytesPerRow,
    timestamp: (UPTIME_MS + tMs) * 1e6,
    getPlanes: () => [memory],
    getPixelBuffer(): ArrayBuffer {
      throw new Error('ArrayBuffer(HardwareBuffer) requires NDK API 26 or above! (minSdk >= 26)');
    },
  };
}
