import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { startDemo } from '@/backend/demo/start';
import { WEB_DIR } from '@/backend/paths';
import { writeServiceWorker } from '@/scripts/build/web';
import { expect, test } from './fixtures';
import { signIn, storeSession } from './testing/session';
import { DEMO_EMAIL } from './testing/tour';

test.use({ serviceWorkers: 'allow' });

const shellCached = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('the app launches offline, and runs a new release on the launch after it arrives', async ({
  page,
  context,
}, testInfo) => {
  const webDir = testInfo.outputPath('web');
  cpSync(WEB_DIR, webDir, { recursive: true });
  const server = await startDemo({ port: 0, settings: { webDir } });
  try {
    await storeSession(context, server.url, await signIn(server.url, DEMO_EMAIL));
    await page.goto(`${server.url}/favourites`);
    const favourite = page.getByRole('link', { name: /Halal chicken wings/ });
    await expect(favourite).toBeVisible();
    await shellCached(page);

    const index = `${webDir}/index.html`;
    writeFileSync(index, readFileSync(index, 'utf8').replace('<body>', '<body data-release="second">'));
    await writeServiceWorker(webDir);
    await expect(async () => {
      // Chromium can keep the old worker for minutes through reloads, but not once the app is closed.
      await page.goto('about:blank');
      await page.goto(`${server.url}/favourites`, { waitUntil: 'networkidle' });
      expect(await page.locator('body').getAttribute('data-release')).toBe('second');
    }).toPass();
    await expect(favourite).toBeVisible();
  } finally {
    await server.close();
  }

  await page.reload();
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await page.getByRole('link', { name: /Halal chicken wings/ }).click();
  await expect(page.getByRole('heading', { name: 'Allergens' })).toBeVisible();
  expect(await page.evaluate(() => [...document.fonts].filter(({ status }) => status !== 'loaded'))).toEqual(
    [],
  );
});

test('the web app is under 1 MB of gzipped JavaScript', () => {
  const scripts = readdirSync(WEB_DIR, { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('.js'),
  );
  const bytes = scripts.reduce((sum, file) => sum + gzipSync(readFileSync(`${WEB_DIR}/${file}`)).length, 0);
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThan(1_000_000);
});
