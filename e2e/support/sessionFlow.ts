import { expect, type Page } from '@playwright/test';

import { KICK_NAMES, type KickType } from '@/features/kick';

/** Session's status line, such as "Ready" or "Step back". */
export const guideOf = (page: Page) => page.getByRole('status', { name: 'Guide' });

/** The score, cue or refusal that Session shows. */
export const lastKickOf = (page: Page) => page.getByRole('status', { name: 'Last kick' });

/** Session's counter, when it reads `count`. */
export const counterOf = (page: Page, count: number) =>
  page.getByRole('heading', { name: new RegExp(`^${count} kicks?$`) });

/** Summary's list of kicks. */
export const summaryKicksOf = (page: Page) => page.getByRole('button', { name: /^Kick \d+ · Score/ });

/** Presses Start in Setup, and waits until the camera's frames arrive. */
export async function pressStart(page: Page) {
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByRole('img', { name: /^Body outline/ })).toBeVisible({ timeout: 60_000 });
}

/** Goes from Home through Setup into a running session. */
export async function startSession(page: Page, kickType: KickType) {
  await page.getByRole('button', { name: new RegExp(`^${KICK_NAMES[kickType]}`) }).click();
  await pressStart(page);
}

export const endSession = (page: Page) => page.getByRole('button', { name: 'End', exact: true }).click();
