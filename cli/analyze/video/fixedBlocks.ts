/** Regroups a stream's chunks into blocks of one size. Each block is the same array, valid until the next. */
export async function* fixedBlocks(
  chunks: AsyncIterable<Uint8Array>,
  size: number,
): AsyncIterable<Uint8Array> {
  const block = new Uint8Array(size);
  let filled = 0;
  for await (let chunk of chunks) {
    while (filled + chunk.length >= size) {
      block.set(chunk.subarray(0, size - filled), filled);
      chunk = chunk.subarray(size - filled);
      filled = 0;
      yield block;
    }
    block.set(chunk, filled);
    filled += chunk.length;
  }
}
