import { test as base, expect, type Page } from '@playwright/test';

import { analyzeFrames, drawKick, type KickerOptions } from '@/features/kick';

import { scriptPose } from './scriptedPose';
import { seedApp } from './storage';

/** A test past the tutorial, with a scripted `pose`. Any uncaught error in the page fails it. */
export const test = base.extend<{ pose: Awaited<ReturnType<typeof scriptPose>> }>({
  pose: [
    async ({ page }, run) => {
      const errors: string[] = [];
      page.on('pageerror', ({ message }) => errors.push(message));
      await seedApp(page);
      await run(await scriptPose(page));
      expect(errors.filter((message) => !message.includes('Scripted'))).toEqual([]);
    },
    { auto: true },
  ],
});

/** A front kick to play, with what the rules make of it. */
export function frontKick(options: Partial<KickerOptions> = {}) {
  const clip = drawKick({ kickType: 'front_snap', ...options });
  return { ...clip, scored: analyzeFrames(clip.frames, clip.width / clip.height, 'front_snap').kicks[0] };
}

/** Watches the camera streams that the page opens. The result counts those that are running. */
export async function watchStreams(page: Page) {
  await page.addInitScript(`{
    window.tracks = [];
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wishes) => {
      const stream = await open(wishes);
      tracks.push(...stream.getTracks());
      return stream;
    };
  }`);
  return () => page.evaluate<number>(`tracks.filter((track) => track.readyState === 'live').length`);
}
