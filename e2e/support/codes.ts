import type { Page } from '@playwright/test';

import { fieldOf, openTab, press } from './controls';

const encode = (payload: object) =>
  Buffer.from(JSON.stringify({ version: 1, ...payload })).toString('base64');

export const decode = (code: string) => JSON.parse(Buffer.from(code, 'base64').toString());

export const drillCode = (change = {}) =>
  encode({
    kind: 'drill',
    name: 'Three good ones',
    kickType: 'roundhouse',
    targetCount: 3,
    minScore: 60,
    ...change,
  });

export const reportCode = (change = {}) =>
  encode({
    kind: 'report',
    name: 'Ana',
    tier: 'skilled',
    bests: { front_snap: 81, side: 78, roundhouse: null },
    attributes: { power: 80, speed: 64, balance: 52, technique: 61, consistency: 83, stamina: null },
    weeklyAverages: [
      { week: '2026-W50', kickType: 'side', avg: 55 },
      { week: '2027-W01', kickType: 'side', avg: 61 },
    ],
    ...change,
  });

export const readClipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

/** From any tab. It leaves the dialog open on the result. */
export async function importDrill(page: Page, text: string) {
  await openTab(page, 'Profile');
  await press(page, /^Import drill code/);
  await fieldOf(page, 'Drill code').fill(text);
  await press(page, 'Import');
}

/** From any tab, in Coach mode. */
export async function importReport(page: Page, text: string) {
  await openTab(page, 'Coach');
  await page.getByRole('radio', { name: 'Students' }).click();
  await fieldOf(page, 'Report code').fill(text);
  await press(page, 'Import');
}
