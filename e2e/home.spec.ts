import { expect, test } from '@playwright/test';

import { drillCode, importDrill } from './support/codes';
import { buttonOf, openTab, press, titleOf } from './support/controls';
import { kicksScoring } from './support/kicksScoring';
import { seedApp } from './support/storage';

test('Home shows the tier and each best, a card opens Setup, and a best opens its replay', async ({
  page,
}) => {
  const [session] = await seedApp(page, [{ kickType: 'side', kicks: kicksScoring(50, 71, 60, 55, 54) }]);
  await page.goto('/');
  await expect(page.getByRole('img', { name: 'Tier: Skilled' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Best roundhouse kick: none yet' })).toContainText('—');
  await press(page, 'Roundhouse kick');
  await expect(titleOf(page)).toHaveText('Roundhouse kick');
  await press(page, 'Back');
  await press(page, /^Best side kick: 71/);
  await expect(page).toHaveURL(`/replay/${session.kicks[1].id}`);
});

test('a drill shows its progress, opens Setup with it chosen, and is removed after a question', async ({
  page,
}) => {
  const later = Date.now() + 3_600_000;
  await seedApp(page, [
    { kickType: 'roundhouse', kicks: kicksScoring(90) },
    { kickType: 'roundhouse', kicks: kicksScoring(65, 50, 70), startedAt: later },
  ]);
  await page.goto('/');
  await importDrill(page, drillCode());
  await press(page, 'Close');
  await openTab(page, 'Home');
  await expect(buttonOf(page, /^Three good ones/)).toContainText('2 of 3');
  await press(page, /^Three good ones/);
  await expect(page.getByRole('checkbox', { name: /^Three good ones/ })).toBeChecked();
  await press(page, 'Back');

  await press(page, 'Remove Three good ones');
  await press(page, 'Cancel');
  await page.reload();
  await press(page, 'Remove Three good ones');
  await press(page, 'Remove');
  await expect(page.getByRole('heading', { name: 'Active drills' })).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a drill that has reached its target moves to Completed drills', async ({ page }) => {
  await seedApp(page, [
    { kickType: 'roundhouse', kicks: kicksScoring(60, 61, 62, 63), startedAt: Date.now() + 3_600_000 },
  ]);
  await page.goto('/');
  await importDrill(page, drillCode());
  await press(page, 'Close');
  await openTab(page, 'Home');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText('Completed drills');
  await expect(page.getByText('Done · 3 of 3')).toBeVisible();
});
