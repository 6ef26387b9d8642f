import { expect, test, type Page } from '@playwright/test';

const heading = (page: Page) => page.getByRole('heading', { level: 1 });
const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

async function drag(page: Page, fromX: number, toX: number) {
  await page.mouse.move(fromX, 300);
  await page.mouse.down();
  await page.mouse.move(toX, 305, { steps: 8 });
  await page.mouse.up();
}

test('the buttons walk through four cards, and Done opens Home for good', async ({ page }) => {
  await page.goto('/');
  await expect(heading(page)).toHaveText('Prop up your phone');
  await press(page, 'Next');
  await expect(heading(page)).toHaveText('Stand in the frame');
  await press(page, 'Back');
  await expect(heading(page)).toHaveText('Prop up your phone');
  for (const title of ['Stand in the frame', 'Kick across the screen', 'Read the cue']) {
    await press(page, 'Next');
    await expect(heading(page)).toHaveText(title);
  }
  await press(page, 'Done');
  await expect(heading(page)).toHaveText('Pick a kick');
  await page.reload();
  await expect(heading(page)).toHaveText('Pick a kick');
});

test('a swipe turns one card either way, and stops at the first', async ({ page }) => {
  await page.goto('/');
  await expect(heading(page)).toHaveText('Prop up your phone');
  await drag(page, 60, 330);
  await drag(page, 330, 60);
  await expect(heading(page)).toHaveText('Stand in the frame');
  await expect(heading(page)).toBeInViewport({ ratio: 1 });
  await drag(page, 60, 330);
  await expect(heading(page)).toHaveText('Prop up your phone');
});

test('a link into the app shows the tutorial first, and Skip opens Home', async ({ page }) => {
  await page.goto('/fighter');
  await press(page, 'Skip');
  await expect(heading(page)).toHaveText('Pick a kick');
});
