import { closeSync, existsSync, mkdirSync, openSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import type { PoseFrame } from '@/features/pose';

import type { Clip } from '../analyze.types';

const rounded = (_key: string, value: unknown) =>
  typeof value === 'number' ? Number(value.toFixed(5)) : value;

/** Passes a clip's frames on while writing them to a new file, which is valid even if the clip fails part-way. */
export async function* saveRecording(
  { width, height, frames }: Clip,
  file: string,
): AsyncIterable<PoseFrame> {
  if (existsSync(file)) throw new Error(`${file} already exists. Remove it, or save to another folder.`);
  mkdirSync(dirname(file), { recursive: true });
  const descriptor = openSync(file, 'wx');
  let separator = '';
  try {
    writeFileSync(descriptor, `{"width":${width},"height":${height},"frames":[`);
    for await (const frame of frames) {
      if (frame.points.length > 0) {
        writeFileSync(descriptor, `${separator}\n${JSON.stringify(frame, rounded)}`);
        separator = ',';
      }
      yield frame;
    }
  } finally {
    writeFileSync(descriptor, '\n]}\n');
    closeSync(descriptor);
  }
}
