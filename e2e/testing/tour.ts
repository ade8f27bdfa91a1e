import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { productFinder } from '@/backend/demo/findProduct';
import type { startDemo } from '@/backend/demo/start';
import { signIn } from './session';

export const DEMO_EMAIL = 'demo@example.com';

const BASKET = {
  'Straight-cut chips 9/16': 4,
  'Halal chicken wings': 2,
  'Grated mozzarella': 1,
  'Spanish onions': 2,
  'Takeaway boxes no. 2': 2,
};

/** Gives the demo's customer a basket, and finds something of theirs for each route that takes an id. */
export async function prepareTour(server: Awaited<ReturnType<typeof startDemo>>) {
  const session = await signIn(server.url, DEMO_EMAIL);
  const find = await productFinder(server.context.db);
  const updatedAt = new Date().toISOString();
  const edits = Object.entries(BASKET).map(([name, qty], index) => ({
    productId: find(name).id,
    qty,
    seq: index + 1,
    updatedAt,
  }));
  await session.api.put('/basket', { deviceId: crypto.randomUUID(), edits });
  const firstOf = async (path: string) =>
    (await session.api.get<{ items: { id: string }[] }>(path)).items[0]?.id;
  const order = await firstOf('/orders');
  const ids: Record<string, string | undefined> = {
    product: find('Halal chicken wings').id,
    order,
    confirmation: order,
    'saved-baskets': await firstOf('/baskets/saved'),
  };
  const fill = (route: string) =>
    route.replace(/([\w-]+)\/\[id\]/, (_match, kind) => {
      if (!ids[kind]) throw new Error(`prepareTour has no id for ${route}`);
      return `${kind}/${ids[kind]}`;
    });
  return { session, fill };
}

/** Every screen's path, read from the router's own folder. `+not-found` stands for any link that leads nowhere. */
export const ROUTES = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map(
    (file) =>
      `/${file.replaceAll('\\', '/')}`.replace(/\/\(\w+\)|\.tsx$|\+/g, '').replace(/\/index$/, '') || '/',
  )
  .sort();

/** Waits until the screen has drawn its data and pictures and stopped moving. */
export async function settle(page: Page) {
  await page.getByRole('heading').first().waitFor();
  await page.waitForLoadState('networkidle');
  await page.getByRole('progressbar', { name: /…$/ }).first().waitFor({ state: 'hidden' });
  await page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));
}

/** Sets the browser's default font size, as a reader does in its settings. It applies from the next load. */
export async function enlargeText(page: Page, scale: number) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}
