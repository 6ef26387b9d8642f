import { copyFileSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { test as base, expect, type Page } from '@playwright/test';

import { drawKick } from '@/features/kick';

import { serve, urlOf } from '../cli/serve';
import { WEB_FOLDER } from '../cli/webFolder';
import { writeServiceWorker } from '../scripts/web/writeServiceWorker';
import { PHONE_VIEWPORT } from './support/chromium';
import { CLIPS_FOLDER, hasClip, launchWithClip, NO_CLIPS } from './support/clipCamera';
import { startPlainHost } from './support/plainHost';
import { scriptPose } from './support/scriptedPose';
import {
  counterOf,
  endSession,
  guideOf,
  pressStart,
  startSession,
  summaryKicksOf,
} from './support/sessionFlow';
import { WORKER_FILE } from './support/workerFile';

const CLIP = 'front-dojang-side.mp4';

const test = base.extend({
  serviceWorkers: 'allow',
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture’s needs from this pattern.
  host: async ({}, provide) => {
    const host = await startPlainHost();
    await provide(host);
    host.stop();
  },
});

/** Opens the app for the first time, and waits until the browser has stored it. */
async function visitOnce(page: Page, url: string) {
  await page.goto(url);
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
}

/** Also empties the HTTP cache, which could otherwise stand in for a file that the service worker lacks. */
async function goOffline(page: Page) {
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.context().setOffline(true);
  await page.reload();
}

async function skipToSession(page: Page) {
  await page.getByRole('button', { name: 'Skip' }).click();
  await startSession(page, 'front_snap');
}

async function expectKickAfterReload(page: Page) {
  await endSession(page);
  await expect(summaryKicksOf(page)).toHaveCount(1);
  await page.reload();
  await summaryKicksOf(page).click();
  await expect(page).toHaveURL(/\/replay\//);
}

const workerIn = (folder: string) =>
  readdirSync(folder, { recursive: true }).find((file) => WORKER_FILE.test(file));

/** Routing does not reach what a service worker stores, so the host itself serves the scripted worker. */
function scriptPoseOn(page: Page, folder: string) {
  copyFileSync(join(__dirname, 'support/scriptedPose.worker.js'), join(folder, workerIn(folder)));
  return scriptPose(page);
}

/** Replaces the hosted app with a version whose scripts have new names, and waits until the browser has stored it. */
async function publishUpdate(page: Page, folder: string) {
  const scripts = join(folder, dirname(workerIn(folder)));
  const rename = (text: string) => text.replace(/\b(entry|pose)-(?=[\da-f]{32})/g, '$1-next-');
  for (const file of [
    join(folder, 'index.html'),
    ...readdirSync(scripts).map((name) => join(scripts, name)),
  ]) {
    const text = readFileSync(file, 'utf8');
    rmSync(file);
    writeFileSync(rename(file), rename(text));
  }
  await writeServiceWorker(folder);
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
    .toBe(true);
}

const nextVersionOf = (page: Page) => page.locator('script[src*="entry-next-"]');

test('after one visit a kick is scored and kept with the network cut', async ({ page, host }) => {
  const pose = await scriptPoseOn(page, host.folder);
  await visitOnce(page, host.url);
  host.stop();
  await goOffline(page);

  await skipToSession(page);
  await pose.play(drawKick({ kickType: 'front_snap' }));
  await expect(counterOf(page, 1)).toBeVisible();
  await expectKickAfterReload(page);
});

test('the real model scores a real kick offline, on one thread, from a plain host', async ({ host }) => {
  test.skip(!hasClip(CLIP), NO_CLIPS);
  const browser = await launchWithClip(join(CLIPS_FOLDER, CLIP));
  try {
    const page = await browser.newPage({ viewport: PHONE_VIEWPORT, permissions: ['camera'] });
    await visitOnce(page, host.url);
    host.stop();
    await goOffline(page);

    await skipToSession(page);
    expect(page.workers()).toHaveLength(1);
    await expect(counterOf(page, 1)).toBeVisible({ timeout: 60_000 });
    await expectKickAfterReload(page);
  } finally {
    await browser.close();
  }
});

test('the model keeps its threads offline when the host sent the isolation headers', async ({ page }) => {
  const server = await serve(WEB_FOLDER, 0);
  await visitOnce(page, urlOf(server)).finally(() => server.close().closeAllConnections());
  await goOffline(page);

  await skipToSession(page);
  await expect(guideOf(page)).toContainText(/Step into the frame|too slow/);
  expect(page.workers().length).toBeGreaterThan(1);
});

test('an update leaves a running session alone, and the next one on the same page', async ({
  page,
  host,
}) => {
  const pose = await scriptPoseOn(page, host.folder);
  await visitOnce(page, host.url);
  await skipToSession(page);
  await publishUpdate(page, host.folder);

  await expect(guideOf(page)).toBeVisible();
  await endSession(page);
  await pressStart(page);
  await pose.play(drawKick({ kickType: 'front_snap' }));
  await expect(counterOf(page, 1)).toBeVisible();
  await expect(nextVersionOf(page)).toHaveCount(0);
});

test('a reload brings the update, which then needs no network either', async ({ page, context, host }) => {
  await scriptPoseOn(page, host.folder);
  await visitOnce(page, host.url);
  await publishUpdate(page, host.folder);

  await page.goto(host.url);
  await expect(nextVersionOf(page)).toHaveCount(1);
  host.stop();
  await skipToSession(page);

  await page.close();
  await expect(async () => {
    const reopened = await context.newPage();
    await reopened.goto(host.url);
    const count = await nextVersionOf(reopened).count();
    await reopened.close();
    expect(count).toBe(1);
  }).toPass({ intervals: [2000] });
});

test('once stored, the app opens at a route that the host does not know', async ({ page, host }) => {
  await visitOnce(page, host.url);
  expect((await fetch(`${host.url}/replay/sample`)).status).toBe(404);
  await page.goto(`${host.url}/replay/sample`);
  await expect(page).toHaveTitle(/Kick Feedback/);
});
