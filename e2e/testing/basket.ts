import type { Page } from '@playwright/test';

export const button = (within, name: string | RegExp) => within.getByRole('button', { name, exact: true });

export const basketLines = (page: Page) => page.getByTestId('basket-line').filter({ visible: true });

export const quantityOf = (within, name: string) =>
  within.getByRole('textbox', { name: `Quantity of ${name}` });

export const toast = (page: Page, words: string | RegExp) =>
  page.getByRole('alert').filter({ hasText: words });

/** Cuts the app off from its server, and returns the function that restores it. Pages still load. */
export async function cutOff(page: Page) {
  await page.route('**/api/**', (route) => route.abort());
  return async () => {
    await page.unroute('**/api/**');
    await page.evaluate(() => window.dispatchEvent(new Event('online')));
  };
}

export const shown = (page: Page, words: string | RegExp) => page.getByText(words).filter({ visible: true });

/** Whether a product has been written to the browser's copy of the catalogue, which trails the screen. */
export async function isCached(page: Page, productId: string) {
  return JSON.stringify(
    (await page.context().storageState({ indexedDB: true })).origins.map((origin) => origin.indexedDB),
  ).includes(productId);
}
