import type { Page } from '@playwright/test';

import { seedApp, writeStorage } from '../../e2e/support/storage';
import { seedRecords } from './seedRecords';

const RECORDS_PER_WRITE = 2000;

/** Fills the page's browser profile with a history of `kickCount` kicks, and leaves it ready for `goto`. */
export async function seedHistory(page: Page, kickCount: number): Promise<void> {
  await seedApp(page);
  const batch: [string, string][] = [];
  for await (const records of seedRecords(kickCount, Date.now())) {
    if (batch.push(...records) >= RECORDS_PER_WRITE) await writeStorage(page, batch.splice(0));
  }
  await writeStorage(page, batch);
}
