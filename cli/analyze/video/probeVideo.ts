import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { CUT_SHORT, CUT_SHORT_LOG, inputArguments, MISSING_FFMPEG } from './ffmpeg';

/** The picture as a player shows it: upright, with square pixels. */
export interface VideoFacts {
  width: number;
  height: number;
  durationMs?: number;
  /** ffmpeg's name for the curve from light to signal. */
  transfer?: string;
}

interface Probe {
  streams: {
    width?: number;
    height?: number;
    sample_aspect_ratio?: string;
    color_transfer?: string;
    side_data_list?: { rotation?: number }[];
  }[];
  format: { duration?: string };
}

const ENTRIES =
  'stream=width,height,sample_aspect_ratio,color_transfer:stream_side_data=rotation:format=duration';

async function probe(file: string): Promise<Probe> {
  const args = ['-v', 'warning', '-of', 'json', '-select_streams', 'V:0', '-show_entries', ENTRIES];
  try {
    return JSON.parse((await promisify(execFile)('ffprobe', [...args, ...inputArguments(file)])).stdout);
  } catch (error) {
    const { code, stderr = '' } = error as { code?: unknown; stderr?: string };
    if (code === 'ENOENT') throw new Error(MISSING_FFMPEG);
    // A reader that the file's name alone chose says the same of any text as of half a video.
    const guessed = /low score/.test(stderr);
    throw new Error(
      CUT_SHORT_LOG.test(stderr) && !guessed ? CUT_SHORT : 'This is neither a video nor a recording.',
    );
  }
}

export async function probeVideo(file: string): Promise<VideoFacts> {
  const { streams, format } = await probe(file);
  if (streams.length === 0) throw new Error('The file holds no video.');
  const [{ width, height, sample_aspect_ratio = '', color_transfer, side_data_list = [] }] = streams;
  if (!width || !height) throw new Error(CUT_SHORT);
  const [pixelWidth, pixelHeight] = sample_aspect_ratio.split(':').map(Number);
  const shownWidth = width * (pixelWidth / pixelHeight || 1);
  const onItsSide = side_data_list.some(({ rotation = 0 }) => Math.abs(rotation) % 180 === 90);
  return {
    width: onItsSide ? height : shownWidth,
    height: onItsSide ? shownWidth : height,
    durationMs: Number(format.duration) * 1000 || undefined,
    transfer: color_transfer,
  };
}
