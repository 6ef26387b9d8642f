import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import type { Picture } from '@/features/pose';

import { CUT_SHORT, CUT_SHORT_LOG, inputArguments, MISSING_FFMPEG } from './ffmpeg';
import { fixedBlocks } from './fixedBlocks';
import type { VideoFacts } from './probeVideo';
import { toneMapFilters } from './toneMapFilters';

/** Slow-motion footage is thinned to about 60 frames a second; more would only cost time. */
const MIN_FRAME_GAP_S = 0.014;

function decodeArguments(file: string, { width, height, transfer }: VideoFacts): string[] {
  const filters = [
    `select='isnan(prev_selected_t)+gte(t-prev_selected_t,${MIN_FRAME_GAP_S})'`,
    `scale=${width}:${height}`,
    ...toneMapFilters(transfer),
    'format=rgba',
    // Raw video has no times, so each frame's goes to a pipe of its own. Only a frame with an entry is printed.
    'settb=1/1000',
    'metadata=mode=add:key=timed:value=1',
    "metadata=mode=print:key=timed:direct=1:file='pipe\\:3'",
  ];
  const output = [
    '-map',
    '0:V:0',
    '-vf',
    filters.join(),
    '-fps_mode',
    'passthrough',
    '-f',
    'rawvideo',
    'pipe:1',
  ];
  return ['-nostdin', '-v', 'warning', ...inputArguments(file), ...output];
}

async function* readTimesMs(lines: AsyncIterable<string[]>): AsyncGenerator<number> {
  for await (const [line] of lines) {
    const pts = /^frame:\d+ +pts:(\S+)/.exec(line);
    if (pts) yield Number(pts[1]);
  }
}

/** A video's pictures, upright and scaled to the size in `facts`, at the file's own times. ffmpeg waits while the caller is busy. */
export async function* decodeVideo(
  file: string,
  facts: VideoFacts,
): AsyncIterable<{ picture: Picture; tMs: number }> {
  const { width, height } = facts;
  const ffmpeg = spawn('ffmpeg', decodeArguments(file, facts), {
    stdio: ['ignore', 'pipe', 'pipe', 'pipe'],
  });
  await once(ffmpeg, 'spawn').catch(() => Promise.reject(new Error(MISSING_FFMPEG)));
  const [, pixelPipe, logPipe, timePipe] = ffmpeg.stdio as Readable[];
  const closed = once(ffmpeg, 'close');
  const times = readTimesMs(on(createInterface(timePipe), 'line', { close: ['close'] }));
  let isCutShort = false;
  let lastLog = '';
  createInterface(logPipe).on('line', (line) => {
    isCutShort ||= CUT_SHORT_LOG.test(line);
    lastLog = line;
  });

  try {
    let count = 0;
    for await (const pixels of fixedBlocks(pixelPipe, 4 * width * height)) {
      const { value: tMs } = await times.next();
      yield { picture: { pixels, width, height, bytesPerRow: 4 * width, channels: 'rgba' }, tMs };
      count += 1;
    }
    const [exitCode] = await closed;
    if (isCutShort) throw new Error(CUT_SHORT);
    if (exitCode !== 0) throw new Error(`ffmpeg could not decode the video: ${lastLog}`);
    if (count < 2) throw new Error(count ? 'This is a still picture, not a video.' : CUT_SHORT);
  } finally {
    ffmpeg.kill('SIGKILL');
  }
}
