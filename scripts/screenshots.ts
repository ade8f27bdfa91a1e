import { mkdirSync } from 'node:fs';
import { chromium, type Browser, type ViewportSize } from '@playwright/test';
import { startDemo } from '@/backend/demo/start';
import { storeSession } from '@/e2e/testing/session';
import { prepareTour, settle } from '@/e2e/testing/tour';
import './build';
import { chromiumPath } from './machine/programs';

const FOLDER = 'docs/screenshots';
const GAP = 20;

const PICTURES = [
  { name: 'phone', width: 390, height: 844, routes: ['/', '/favourites', '/basket', '/checkout'] },
  {
    name: 'phone-browse',
    width: 390,
    height: 844,
    routes: ['/catalogue', '/product/[id]', '/orders', '/saved-baskets/[id]'],
  },
  { name: 'tablet', width: 1180, height: 820, routes: ['/catalogue'] },
  { name: 'tablet-orders', width: 1180, height: 820, routes: ['/orders'] },
];

async function saveSideBySide(
  browser: Browser,
  screens: Buffer[],
  { width, height }: ViewportSize,
  path: string,
) {
  const page = await browser.newPage({
    viewport: { width: screens.length * (width + GAP) + GAP, height: height + 2 * GAP },
  });
  const images = screens.map(
    (screen) => `<img style="border-radius: 20px" src="data:image/png;base64,${screen.toString('base64')}">`,
  );
  await page.setContent(
    `<!doctype html><body style="display: flex; gap: ${GAP}px; margin: 0; padding: ${GAP}px; background: #D1D5DB">${images.join('')}`,
  );
  await page.screenshot({ path, quality: 85 });
  await page.close();
}

const server = await startDemo({ port: 0 });
const browser = await chromium.launch({ executablePath: chromiumPath() });
try {
  const { session, fill } = await prepareTour(server);
  mkdirSync(FOLDER, { recursive: true });
  for (const { name, width, height, routes } of PICTURES) {
    const context = await browser.newContext({
      viewport: { width, height },
      baseURL: server.url,
      serviceWorkers: 'block',
    });
    await storeSession(context, server.url, session);
    const page = await context.newPage();
    const screens = [];
    for (const route of routes) {
      await page.goto(fill(route));
      await settle(page);
      screens.push(await page.screenshot());
    }
    await context.close();
    await saveSideBySide(browser, screens, { width, height }, `${FOLDER}/${name}.jpg`);
    console.log(`${FOLDER}/${name}.jpg`);
  }
} finally {
  await browser.close();
  await server.close();
}
