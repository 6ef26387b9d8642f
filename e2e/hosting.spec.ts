import { chromium, expect, test } from '@playwright/test';

import { PALETTES } from '@/theme/colors';

import { chromiumOptions } from './support/chromium';
import { startPlainHost } from './support/plainHost';
import { pressStart } from './support/sessionFlow';
import { seedApp } from './support/storage';

test('a deep link opens on a host with no rewrite rules, and the model runs without its headers', async ({
  browser,
}) => {
  const host = await startPlainHost();
  const page = await browser.newPage({ baseURL: host.url });
  try {
    await seedApp(page);
    await page.goto('/setup/?kickType=side');
    await pressStart(page);
    expect(await page.evaluate(() => crossOriginIsolated)).toBe(false);
  } finally {
    await page.close();
    host.stop();
  }
});

test('Chromium offers to install the app', async ({ baseURL }) => {
  // It installs nothing from a private window, which a test's context otherwise is.
  const context = await chromium.launchPersistentContext('', {
    ...chromiumOptions(),
    serviceWorkers: 'allow',
  });
  try {
    const page = await context.newPage();
    await page.goto(baseURL);
    const devTools = await context.newCDPSession(page);
    expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  } finally {
    await context.close();
  }
});

test.describe('before any script runs', () => {
  test.use({ javaScriptEnabled: false, colorScheme: 'dark' });

  test('the page has its title, its language and a dark ground', async ({ page }) => {
    await page.goto('/');
    await expect(page).toHaveTitle('Kick Feedback');
    await expect(page.locator('html')).toHaveAttribute('lang', 'en');
    const channels = Buffer.from(PALETTES.dark.background.slice(1), 'hex').join(', ');
    await expect(page.locator('html')).toHaveCSS('background-color', `rgb(${channels})`);
  });
});

test('the build carries the licences of the models, the runtime, the typeface and the icons', async ({
  request,
}) => {
  const text = await (await request.get('/licences.txt')).text();
  const expected = [
    '@mediapipe/pose',
    '@litertjs/core',
    'END OF TERMS AND CONDITIONS',
    'SIL OPEN FONT LICENSE',
  ];
  for (const words of [...expected, 'lucide-react-native', 'react-native-web']) expect(text).toContain(words);
});
