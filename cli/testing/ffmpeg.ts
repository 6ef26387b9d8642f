import { execFileSync, spawnSync } from 'node:child_process';

export const describeWithFfmpeg = spawnSync('ffmpeg', ['-version']).error ? describe.skip : describe;

/** Writes `output` from `input`, which is a file or, for `{ source }`, one of ffmpeg's own generators. */
export function ffmpeg(input, options, output) {
  const from = input.source ? ['-f', 'lavfi', '-i', input.source] : ['-i', input];
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...from, ...options.split(' ').filter(Boolean), output]);
  return output;
}
