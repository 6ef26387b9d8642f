import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { chromium, type Browser } from '@playwright/test';

import { chromiumOptions } from './chromium';

/** The optional test videos, which lie beside the checkout unless `CLIPS` names another folder. */
export const CLIPS_FOLDER = process.env.CLIPS ?? join(__dirname, '../../../shared/data/video');

export const NO_CLIPS = `Needs the test videos in ${CLIPS_FOLDER}`;

export const hasClip = (name: string) => existsSync(join(CLIPS_FOLDER, name));

export interface Padding {
  /** How long the first frame is held, which gives the model time to load. */
  beforeS?: number;
  /** How long the last frame is held before the camera loops. */
  afterS?: number;
}

/** Starts a Chromium whose camera plays the video `file` in a loop. Each opening of the camera starts it afresh. */
export async function launchWithClip(
  file: string,
  { beforeS = 8, afterS = 8 }: Padding = {},
): Promise<Browser> {
  const folder = mkdtempSync(join(tmpdir(), 'kick-camera-'));
  const camera = join(folder, 'camera.y4m');
  const pad = `tpad=start_mode=clone:start_duration=${beforeS}:stop_mode=clone:stop_duration=${afterS}`;
  execFileSync('ffmpeg', ['-v', 'error', '-i', file, '-vf', pad, '-pix_fmt', 'yuv420p', camera]);
  const browser = await chromium.launch(chromiumOptions([`--use-file-for-fake-video-capture=${camera}`]));
  return browser.on('disconnected', () => rmSync(folder, { recursive: true, force: true }));
}
