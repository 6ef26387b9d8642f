import type { Page } from '@playwright/test';

import { WORKER_FILE } from './workerFile';

/** Holds each of the worker's answers back until `frameMs` after its picture arrived. */
const delayAnswers = (frameMs: number) => `{
  const post = postMessage.bind(self);
  let dueMs = 0;
  addEventListener('message', () => (dueMs = performance.now() + ${frameMs}));
  self.postMessage = (message) => setTimeout(post, dueMs - performance.now(), message);
}`;

/** Makes the real pose worker manage at most `fps` pictures a second, as on a slow device. Call it before a session. */
export async function slowPose(page: Page, fps: number) {
  await page.route(WORKER_FILE, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: delayAnswers(1000 / fps) + (await response.text()) });
  });
}
