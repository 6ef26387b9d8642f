import { expect, test, type Page } from '@playwright/test';

import { scriptPose } from './support/scriptedPose';
import { endSession, pressStart } from './support/sessionFlow';
import { seedApp } from './support/storage';
import { WORKER_FILE } from './support/workerFile';

const openTracks = (page: Page) =>
  page.evaluate(() => self.tracks.filter(({ readyState }) => readyState === 'live').length);
const clickStart = (page: Page) => page.getByRole('button', { name: 'Start', exact: true }).click();

test.beforeEach(async ({ page }) => {
  await seedApp(page);
  await page.addInitScript(() => {
    self.tracks = [];
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await open(constraints);
      self.tracks.push(...stream.getTracks());
      return stream;
    };
  });
  await page.goto('/setup?kickType=front_snap');
});

test('ending a session closes the camera and ends the worker with its threads', async ({ page }) => {
  await pressStart(page);
  expect(await openTracks(page)).toBe(1);
  await endSession(page);
  await expect.poll(() => openTracks(page)).toBe(0);
  await expect.poll(() => page.workers().length).toBe(0);
});

const LOSSES = {
  'is unplugged': () => {
    self.tracks.at(-1).stop();
    self.tracks.at(-1).dispatchEvent(new Event('ended'));
  },
  'is muted by the system': () =>
    Object.defineProperty(self.tracks.at(-1), 'muted', { value: true }).dispatchEvent(new Event('mute')),
  'falls silent': () => self.tracks.at(-1).stop(),
};
for (const [loss, cause] of Object.entries(LOSSES)) {
  test(`a camera that ${loss} pauses the session, which can then go on`, async ({ page }) => {
    await scriptPose(page);
    await pressStart(page);
    await page.evaluate(cause);
    await expect(page.getByText('The camera stopped', { exact: true }).first()).toBeVisible();
    await page.getByRole('button', { name: 'Try again' }).click();
    await expect(page.getByRole('img', { name: /^Body outline/ })).toBeVisible();
    await expect.poll(() => openTracks(page)).toBe(1);
  });
}

const FILES = {
  worker: WORKER_FILE,
  'runtime’s script': /litert.*\.js$/,
  wasm: /\.wasm$/,
  model: /landmarks\..*\.tflite$/,
};
for (const [name, file] of Object.entries(FILES)) {
  test(`a missing ${name} is reported, and trying again loads it`, async ({ page }) => {
    await page.route(file, (route) => route.fulfill({ status: 404, body: 'Not found' }));
    await clickStart(page);
    await expect(page.getByText('Body tracking failed').first()).toBeVisible();
    await page.unroute(file);
    await page.getByRole('button', { name: 'Try again' }).click();
    await expect(page.getByRole('img', { name: /^Body outline/ })).toBeVisible({ timeout: 60_000 });
  });
}

test('a worker that crashes is reported', async ({ page }) => {
  const pose = await scriptPose(page);
  await pressStart(page);
  await pose.crash();
  await expect(page.getByText('Body tracking failed').first()).toBeVisible();
});
