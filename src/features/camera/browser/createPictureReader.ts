import type { Picture } from '@/features/pose';

import type { Capture } from './worker.types';

/** Returns a function that reads an image's pixels, and closes the image. */
export function createPictureReader(): (image: Capture['image']) => Picture {
  const canvas = new OffscreenCanvas(1, 1);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  return (image) => {
    const { width, height } = image;
    if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
    context.drawImage(image, 0, 0);
    image.close();
    const pixels = new Uint8Array(context.getImageData(0, 0, width, height).data.buffer);
    return { pixels, width, height, bytesPerRow: 4 * width, channels: 'rgba' };
  };
}
