import * as fc from 'fast-check';

import { packPixels } from './packPixels';

test('for any picture and crop, the packing fits and names the pixels that it holds', () => {
  const side = fc.integer({ min: 2, max: 60 });
  const place = fc.integer({ min: -100, max: 160 });
  const crops = fc.record({
    x: place,
    y: place,
    sizePx: fc.nat(200),
    turnRad: fc.integer({ min: -3, max: 3 }),
  });
  fc.assert(
    fc.property(side, side, fc.nat(9), crops, (width, height, padding, crop) => {
      const bytesPerRow = 4 * width + padding;
      const pixels = new Uint8Array(bytesPerRow * height);
      for (let y = 0; y < height; y++)
        for (let x = 0; x < width; x++) pixels.set([x, y], y * bytesPerRow + 4 * x);
      const target = new Uint8Array(4 * 20 * 20);

      const packing = packPixels({ pixels, width, height, bytesPerRow, channels: 'rgba' }, crop, target);

      expect(Math.min(packing.width, packing.height)).toBeGreaterThanOrEqual(2);
      for (const [column, row] of [
        [0, 0],
        [packing.width - 1, packing.height - 1],
      ]) {
        const at = 4 * (row * packing.stridePx + column);
        expect([target[at], target[at + 1]]).toEqual([
          packing.left + column,
          packing.top + row * packing.rowStep,
        ]);
      }
    }),
  );
});
