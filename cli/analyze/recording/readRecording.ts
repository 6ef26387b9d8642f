import { readFileSync, statSync } from 'node:fs';

import { parseRecording, type Recording } from './parseRecording';

/** A recording is parsed whole. This is about an hour and a half of frames. */
const MAX_MB = 256;

export function readRecording(file: string): Recording {
  if (statSync(file).size > MAX_MB * 2 ** 20)
    throw new Error(`A recording may be at most ${MAX_MB} MB. Split it.`);
  return parseRecording(new TextDecoder().decode(readFileSync(file)));
}
