import { expect, type Page } from '@playwright/test';

import type { KickType } from '@/features/kick';

import { openTab, press } from '../support/controls';
import { drawKickScoring } from '../support/drawKickScoring';
import { scriptPose } from '../support/scriptedPose';
import { counterOf, endSession, startSession, summaryKicksOf } from '../support/sessionFlow';

/** A fresh install, taken past the tutorial. Nothing is seeded: the checks do everything through the screens. */
export async function install(page: Page) {
  const pose = await scriptPose(page);
  await page.goto('/');
  await press(page, 'Skip');
  return {
    pose,
    /** From Home, records a session of kicks with these scores, and stops on its Summary. */
    async train(kickType: KickType, scores: number[]) {
      await startSession(page, kickType);
      for (const [i, score] of scores.entries()) {
        await pose.play(drawKickScoring(score, kickType), { speed: 4 });
        await expect(counterOf(page, i + 1)).toBeVisible();
      }
      await endSession(page);
      await expect(summaryKicksOf(page)).toHaveCount(scores.length);
    },
  };
}

export async function expectNoKicks(page: Page) {
  await expect(page.getByRole('img', { name: /^Best .* kick: none yet$/ })).toHaveText([/—/, /—/, /—/]);
  await openTab(page, 'History');
  await expect(page.getByText('No kicks yet — start a session.')).toBeVisible();
}

export async function switchOnCoachMode(page: Page) {
  await openTab(page, 'Profile');
  await page.getByRole('switch', { name: /^Coach mode/ }).check();
  await openTab(page, 'Coach');
}

/** Counts the haptic pulses, which a browser makes with `navigator.vibrate`. */
export async function countPulses(page: Page) {
  await page.addInitScript('window.pulses = 0; navigator.vibrate = () => ++pulses');
  return () => page.evaluate('pulses');
}
