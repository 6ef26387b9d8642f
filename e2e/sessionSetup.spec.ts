import { expect } from '@playwright/test';

import { buttonOf, press } from './support/controls';
import { expectAccessible } from './support/expectAccessible';
import { counterOf, endSession, pressStart } from './support/sessionFlow';
import { test, watchStreams } from './support/sessionTest';
import { readStorage } from './support/storage';
import { storedText } from './support/storedText';
import { setVisibility } from './support/visibility';

const option = (page, group, name) =>
  page.getByRole('radiogroup', { name: group, exact: true }).getByRole('radio', { name });

test('Setup shows where to stand for each choice, and remembers the choices', async ({ page }) => {
  await page.goto('/setup?kickType=roundhouse');
  await expect(page.getByText('Your right leg tracks best.')).toBeVisible();
  await expectAccessible(page);
  const choices = [
    ['Lead foot', 'Right'],
    ['Side facing camera', 'Right'],
    ['Camera', 'Back'],
  ];
  const pictures = new Set();
  const notePicture = async () =>
    pictures.add(await page.getByRole('img', { name: /^You stand/ }).innerHTML());
  await notePicture();
  for (const [group, name] of choices) {
    await option(page, group, name).click();
    await notePicture();
  }
  expect(pictures.size).toBe(4);
  await expect(page.getByText('Your left leg tracks best.')).toBeVisible();

  await expect.poll(() => storedText(page)).toContain('"back"');
  await page.reload();
  for (const [group, name] of choices) await expect(option(page, group, name)).toBeChecked();
});

test('a link to Setup with an unknown kick leads Home', async ({ page }) => {
  await page.goto('/setup?kickType=axe');
  await expect(buttonOf(page, /^Side kick/)).toBeVisible();
});

test('a link to Session never opens the camera', async ({ page }) => {
  await watchStreams(page);
  await page.goto('/session?kickType=side');
  await expect(buttonOf(page, 'Start')).toBeVisible();
  expect(await page.evaluate('tracks.length')).toBe(0);
  await page.goto('/session');
  await expect(buttonOf(page, /^Side kick/)).toBeVisible();
  expect(await page.evaluate('tracks.length')).toBe(0);
});

test('ending with no kicks returns to Setup with advice, and stores no session', async ({ page }) => {
  await page.goto('/setup?kickType=side');
  await pressStart(page);
  await endSession(page);
  await expect(page.getByText('No kicks were scored')).toBeVisible();
  expect([...(await readStorage(page)).keys()].filter((key) => /session|frames/.test(key))).toEqual([]);
  await pressStart(page);
  await expect(counterOf(page, 0)).toBeVisible();
});

test('a camera that another program holds is reported as unavailable', async ({ page }) => {
  await page.addInitScript(
    `navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotReadableError'))`,
  );
  await page.goto('/setup?kickType=side');
  await press(page, 'Start');
  await expect(page.getByRole('heading', { name: 'No camera is available' })).toBeVisible();
});

test.describe('with the camera refused', () => {
  test.use({ permissions: [] });
  test.beforeEach(async ({ page }) => {
    await page.goto('/setup?kickType=side');
    await press(page, 'Start');
    await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  });

  test('no session starts, and the screen says how to allow the camera', async ({ page }) => {
    expect(page.workers()).toEqual([]);
    await expectAccessible(page);
    await press(page, 'Open Settings');
    await expect(page.getByRole('dialog')).toContainText('set Camera to Allow');
    await press(page, 'OK');
    await press(page, 'Try again');
    await expect(page.getByRole('alert')).toHaveText('The camera still cannot be used');
  });

  test('coming back from Settings rechecks the permission', async ({ page, context }) => {
    await setVisibility(page, 'hidden');
    await context.grantPermissions(['camera']);
    await setVisibility(page, 'visible');
    await pressStart(page);
    await expect(counterOf(page, 0)).toBeVisible();
  });

  test('a sample breakdown is on offer', async ({ page }) => {
    await press(page, 'See a sample breakdown');
    await expect(page).toHaveURL(/\/replay\/sample$/);
  });
});
