import { join } from 'node:path';

import type { Page, Worker } from '@playwright/test';

import type { PoseFrame, PosePoint } from '@/features/pose';

import { WORKER_FILE } from './workerFile';

declare global {
  /** In the scripted worker. */
  var script: { clips: unknown[]; held?: unknown } | undefined;
}

interface Clip {
  width: number;
  height: number;
  frames: PoseFrame[];
}

/**
 * Replaces the pose worker's file, and nothing else, with one that delivers the frames that a test gives it.
 * Call it before a session starts. The script carries on through later sessions and reloads.
 */
export async function scriptPose(page: Page) {
  let held = { points: [] as PosePoint[], aspect: 3 / 4 };
  let worker: Worker | undefined;

  // A worker that has just been ended needs no news.
  const sendHeld = () =>
    worker?.evaluate((held) => void ((self.script ??= { clips: [] }).held = held), held).catch(() => {});

  page.on('worker', (started) => {
    worker = started.on('close', () => (worker = worker === started ? undefined : worker));
    void sendHeld();
  });
  await page.route(WORKER_FILE, (route) =>
    route.fulfill({ path: join(__dirname, 'scriptedPose.worker.js') }),
  );
  const running = async () => worker ?? page.waitForEvent('worker');

  return {
    /** Shows these points 30 times a second from now on; `[]` is nobody. The picture's shape stays unless given. */
    async hold(points: PosePoint[], aspect = held.aspect) {
      held = { points, aspect };
      await sendHeld();
    },

    /**
     * Plays a clip to its end and then holds its last frame. At a `speed` above 1, up to `Infinity`, the frames
     * come sooner while their times keep their spacing.
     */
    async play({ width, height, frames }: Clip, { speed = 1 } = {}) {
      const aspect = width / height;
      await (
        await running()
      ).evaluate(
        ([json, aspect, speed]) =>
          new Promise((done) =>
            (self.script ??= { clips: [] }).clips.push({ frames: JSON.parse(json), aspect, speed, done }),
          ),
        [JSON.stringify(frames), aspect, speed] as const,
      );
      held = { points: frames.at(-1)!.points, aspect };
    },

    /** Makes the running worker die of an uncaught error. */
    async crash() {
      await (await running()).evaluate('void setTimeout(() => { throw new Error("Scripted crash"); })');
    },
  };
}
