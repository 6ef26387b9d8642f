import type { Page } from '@playwright/test';

import { readStorage } from './storage';

/** Every stored value. A change shows before it is stored, so a test waits on this before it reloads. */
export const storedText = async (page: Page) => [...(await readStorage(page)).values()].join('\n');
