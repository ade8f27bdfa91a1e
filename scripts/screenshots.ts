import { mkdirSync } from 'node:fs';
import { chromium, type ViewportSize } from '@playwright/test';
import { startDemo } from '@/backend/demo/start';
import { signIn, storeSession } from '@/e2e/testing/session';
import { DEMO_EMAIL, prepareTour, settle } from '@/e2e/testing/tour';
import './build';
import { chromiumPath } from './machine/programs';

const FOLDER = 'docs/screenshots';
const GAP = 20;

const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1180, height: 820 };

interface View {
  path: string;
  /** A button to press first. */
  press?: string;
}

const server = await startDemo({ port: 0 });
const browser = await chromium.launch({ executablePath: chromiumPath() });

async function photograph(viewport: ViewportSize, views: View[]) {
  const context = await browser.newContext({ viewport, baseURL: server.url, serviceWorkers: 'block' });
  await storeSession(context, server.url, await signIn(server.url, DEMO_EMAIL));
  const page = await context.newPage();
  const screens = [];
  for (const { path, press } of views) {
    await page.goto(path);
    await settle(page);
    if (press) await page.getByRole('button', { name: press, exact: true }).click();
    // Pictures out of sight are not fetched.
    await page.waitForFunction(() =>
      [...document.images].every(
        (image) =>
          image.complete || !image.checkVisibility() || image.x > innerWidth || image.y > innerHeight,
      ),
    );
    await settle(page);
    screens.push(await page.screenshot());
  }
  await context.close();
  return screens;
}

async function saveSideBySide(name: string, { width, height }: ViewportSize, screens: Buffer[]) {
  const path = `${FOLDER}/${name}.jpg`;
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
  console.log(path);
}

try {
  mkdirSync(FOLDER, { recursive: true });
  const beforeOrdering = await photograph(PHONE, [{ path: '/' }, { path: '/favourites' }]);
  const { fill } = await prepareTour(server);
  const ordering = await photograph(PHONE, [{ path: '/basket' }, { path: '/checkout' }]);
  await saveSideBySide('phone', PHONE, [...beforeOrdering, ...ordering]);

  const frozen = { path: '/catalogue', press: 'Frozen' };
  const details = ['/product/[id]', '/orders', '/saved-baskets/[id]'].map((route) => ({ path: fill(route) }));
  await saveSideBySide('phone-browse', PHONE, await photograph(PHONE, [frozen, ...details]));
  await saveSideBySide(
    'tablet',
    TABLET,
    await photograph(TABLET, [{ path: '/catalogue', press: 'Fruit and veg' }]),
  );
  await saveSideBySide('tablet-orders', TABLET, await photograph(TABLET, [{ path: '/orders' }]));
} finally {
  await browser.close();
  await server.close();
}
