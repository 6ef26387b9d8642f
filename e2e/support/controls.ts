import type { Page } from '@playwright/test';

export const titleOf = (page: Page) => page.getByRole('heading', { level: 1 });

export const fieldOf = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export const buttonOf = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const press = (page: Page, name: string | RegExp) => buttonOf(page, name).click();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
