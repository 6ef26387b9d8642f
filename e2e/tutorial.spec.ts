import { expect, test, type Page } from '@playwright/test';

import { openTab, press, titleOf } from './support/controls';
import { seedApp } from './support/storage';
import { storedText } from './support/storedText';

async function drag(page: Page, fromX: number, toX: number) {
  await page.mouse.move(fromX, 300);
  await page.mouse.down();
  await page.mouse.move(toX, 305, { steps: 8 });
  await page.mouse.up();
}

test('the buttons walk through four cards, and Done opens Home for good', async ({ page }) => {
  await page.goto('/');
  await expect(titleOf(page)).toHaveText('Prop up your phone');
  await press(page, 'Next');
  await expect(titleOf(page)).toHaveText('Stand in the frame');
  await press(page, 'Back');
  await expect(titleOf(page)).toHaveText('Prop up your phone');
  for (const title of ['Stand in the frame', 'Kick across the screen', 'Read the cue']) {
    await press(page, 'Next');
    await expect(titleOf(page)).toHaveText(title);
  }
  await press(page, 'Done');
  await expect(titleOf(page)).toHaveText('Pick a kick');
  await expect(page).toHaveURL('/');
  await expect.poll(() => storedText(page)).toContain('"tutorialDone":true');
  await page.reload();
  await expect(titleOf(page)).toHaveText('Pick a kick');
});

test('a swipe turns one card either way, and stops at the first', async ({ page }) => {
  await page.goto('/');
  await expect(titleOf(page)).toHaveText('Prop up your phone');
  await drag(page, 60, 330);
  await drag(page, 330, 60);
  await expect(titleOf(page)).toHaveText('Stand in the frame');
  await expect(titleOf(page)).toBeInViewport({ ratio: 1 });
  await drag(page, 60, 330);
  await expect(titleOf(page)).toHaveText('Prop up your phone');
});

test('a link into the app shows the tutorial first, and Skip opens Home', async ({ page }) => {
  await page.goto('/fighter');
  await press(page, 'Skip');
  await expect(titleOf(page)).toHaveText('Pick a kick');
});

test('replayed from Profile, it starts at the first card and leads to Home', async ({ page }) => {
  await seedApp(page);
  await page.goto('/');
  await openTab(page, 'Profile');
  await press(page, /^Replay tutorial/);
  await expect(titleOf(page)).toHaveText('Prop up your phone');
  await press(page, 'Skip');
  await expect(titleOf(page)).toHaveText('Pick a kick');
});
