import { defineConfig } from '@playwright/test';

import { chromiumOptions, PHONE_VIEWPORT } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: './e2e/support/globalSetup.ts',
  // The tests with the real model need the cores.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: process.env.APP_URL,
    launchOptions: chromiumOptions(),
    viewport: PHONE_VIEWPORT,
    permissions: ['camera', 'clipboard-read', 'clipboard-write'],
    // Playwright cannot route what a service worker answers. The offline tests allow it.
    serviceWorkers: 'block',
    locale: 'en-GB',
  },
});
