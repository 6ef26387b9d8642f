import { chromium, type BrowserContext } from '@playwright/test';

import { chromiumOptions, PHONE_VIEWPORT } from '../../e2e/support/chromium';

/** A browser whose profile is on disk, as a user's is, and is deleted when the browser closes. */
export function openThrowaway(baseURL: string, options: ContextOptions = {}): Promise<BrowserContext> {
  return chromium.launchPersistentContext('', {
    ...chromiumOptions(),
    baseURL,
    viewport: PHONE_VIEWPORT,
    ...options,
  });
}

type ContextOptions = Parameters<typeof chromium.launchPersistentContext>[1];
