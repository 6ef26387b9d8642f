import * as fc from 'fast-check';

import { fixedBlocks } from './fixedBlocks';

test('however a stream is chunked, its whole blocks come out in order', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.uint8Array()), fc.integer({ min: 1, max: 9 }), async (chunks, size) => {
      const bytes = chunks.flatMap((chunk) => [...chunk]);
      const seen = [];
      for await (const block of fixedBlocks(chunks, size)) seen.push(...block);
      expect(seen).toEqual(bytes.slice(0, bytes.length - (bytes.length % size)));
    }),
  );
});
