import { addProduct } from '@/backend/testing/fixtures';
import { basketChange } from '@/backend/features/basket/testing/basketChange';
import { expect, test as base } from './fixtures';
import { takeDetours } from './testing/detours';
import { accessibilityFaults, geometryFaults } from './testing/inspectLayout';
import { signIn, storeSession } from './testing/session';
import { enlargeText, prepareTour, ROUTES, settle } from './testing/tour';

const SIZES = [
  { phone: [320, 568], tablet: [600, 960] },
  { phone: [390, 844], tablet: [800, 1280] },
  { phone: [844, 390], tablet: [1180, 820] },
];
const GATES = ['/sign-in', '/register'];

const LONG_NAME =
  'A hand-stretched sourdough pizza base with Sicilian extra virgin olive oil, individually interleaved '.padEnd(
    140,
    'x',
  );

// A worker fixture gives this file workers of its own, so no other test sees the basket that it fills.
const test = base.extend({
  tour: [
    async ({ server }, use) => {
      const tour = await prepareTour(server);
      const { id: productId } = await addProduct(server.context.db, {
        name: LONG_NAME,
        unitPricePence: 129_999,
      });
      await tour.session.api.put('/basket', basketChange([{ productId, qty: 999, position: 0 }], Date.now()));
      await tour.session.api.patch('/favourites', {
        edits: [{ kind: 'add', productId, defaultQty: 999, at: new Date().toISOString() }],
      });
      await use({ ...tour, longNamed: `/product/${productId}` });
    },
    { scope: 'worker' },
  ],
});

/** Opens every screen by its link, then its steps and sheets, as a visitor, a new customer and then a returning one. */
async function auditEveryScreen({ page, context, server, tour }, checks) {
  const faults = [];
  let current;
  page.on('console', (message) => message.type() === 'error' && faults.push(`${current}: ${message.text()}`));

  async function inspect(view) {
    for (const check of checks) faults.push(...(await check(page)).map((fault) => `${view}: ${fault}`));
  }

  async function audit(route) {
    current = route;
    const path = tour.fill(route);
    await page.goto(path);
    await settle(page);
    expect(new URL(page.url()).pathname).toBe(path);
    await inspect(route);
    await takeDetours(page, route, inspect);
  }

  await audit('/sign-in');
  await storeSession(context, server.url, await signIn(server.url, `${crypto.randomUUID()}@example.com`));
  await audit('/register');
  await storeSession(context, server.url, tour.session);
  for (const route of [...ROUTES, tour.longNamed]) if (!GATES.includes(route)) await audit(route);
  expect(faults).toEqual([]);
}

test.describe.configure({ timeout: 400_000 });

for (const size of SIZES) {
  test(`every screen fits and is accessible at ${size.phone.join('×')} (phone) or ${size.tablet.join('×')} (tablet)`, async ({
    page,
    context,
    server,
    tour,
  }, { project }) => {
    const [width, height] = size[project.name];
    await page.setViewportSize({ width, height });
    await auditEveryScreen({ page, context, server, tour }, [geometryFaults, accessibilityFaults]);
  });
}

test('every screen fits with text at 200%', async ({ page, context, server, tour }) => {
  await enlargeText(page, 2);
  await auditEveryScreen({ page, context, server, tour }, [geometryFaults]);
  await page.goto(tour.longNamed);
  await expect(page.getByText('Add to basket')).toHaveCSS('font-size', '32px');
});

test('the audit notices a small target, an overflow and a nameless control', async ({ page }) => {
  await page.setContent(`<html lang="en"><title>Faulty</title><div id="root" style="overflow: hidden">
    <button style="width: 40px; height: 48px"></button>
    <div dir="auto" style="width: 2000px">Too wide</div></div>`);
  expect(await geometryFaults(page)).toEqual(['"" is only 40 by 48', '"Too wide" runs off the side']);
  expect(await accessibilityFaults(page)).toEqual([expect.stringMatching(/^button-name/)]);
});
