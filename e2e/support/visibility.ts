import type { Page } from '@playwright/test';

/** Sends the app to the background or brings it back. A headless page is never hidden by itself. */
export function setVisibility(page: Page, state: 'hidden' | 'visible') {
  return page.evaluate(`{
    Object.defineProperty(document, 'visibilityState', { value: '${state}', configurable: true });
    Object.defineProperty(document, 'hidden', { value: ${state === 'hidden'}, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }`);
}
