import type { Page } from '@playwright/test';

export const scrubberOf = (page: Page) => page.getByRole('slider', { name: 'Frame' });

/** The frame that the picture is on, from 0. Unlike the scrubber's value, it follows playing and dragging. */
export async function liveFrameOf(page: Page): Promise<number> {
  return Number((await page.getByTestId('position').inputValue()).split(' ')[1]) - 1;
}

/** Presses on the scrubber at the first share of its width, and drags through the others without letting go. */
export async function dragScrubber(page: Page, [first, ...shares]: number[], steps: number) {
  await scrubberOf(page).hover();
  const { x, y, width } = (await scrubberOf(page).boundingBox())!;
  await page.mouse.move(x + first * width, y + 20);
  await page.mouse.down();
  for (const share of shares) await page.mouse.move(x + share * width, y + 20, { steps });
}
