import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { CLIPS_FOLDER, hasClip, NO_CLIPS } from '../../e2e/support/clipCamera';

const CLIP = 'front-dojang-side.mp4';

/** Has the installed `command` score the drawn samples, run the models on a video, and score a real kick. */
export function checkAnalyze(command: string, cwd: string): void {
  const kickCounts = (...files: string[]) =>
    execFileSync(command, ['analyze', '--json', ...files], { cwd, encoding: 'utf8', maxBuffer: Infinity })
      .trim()
      .split('\n')
      .map((line) => (JSON.parse(line) as { kicks: unknown[] }).kicks.length);

  assert.deepEqual(new Set(kickCounts()), new Set([1]), 'Each drawn sample holds one kick.');

  execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', 'testsrc=duration=0.5', 'pattern.mp4'], {
    cwd,
  });
  assert.deepEqual(kickCounts('pattern.mp4'), [0]);

  if (hasClip(CLIP)) assert.deepEqual(kickCounts(join(CLIPS_FOLDER, CLIP)), [1]);
  else console.log(`Skipped the real kick. ${NO_CLIPS}.`);
}
