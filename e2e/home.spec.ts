import { refreshPeerStats } from '@/backend/features/peers/snapshot';
import { addPastOrder } from '@/backend/features/peers/testing/pastOrders';
import { addCustomer, addProducts, addPromotion } from '@/backend/testing/fixtures';
import { DAY_MS } from '@/domain/londonTime';
import { expect, test } from './fixtures';
import { basketOnServer, swipe } from './testing/ordering';

const region = (page, name) => page.getByRole('region', { name });
const productsNamed = (db, ...names) =>
  addProducts(
    db,
    names.map((name) => ({ name })),
  );

async function orderedBy({ db, customer }, daysAgo, lines, fields = {}) {
  const [branch] = (await customer.get('/branches')).items;
  const createdAt = new Date(Date.now() - daysAgo * DAY_MS);
  await addPastOrder(db, { customerId: customer.id, branchId: branch.id, createdAt, ...fields }, lines);
}

test('"Reorder last order" opens the basket with the latest order that was paid and not cancelled', async ({
  page,
  db,
  customer,
}) => {
  const [oil, cod, lard] = await productsNamed(db, 'Trial oil', 'Trial cod', 'Trial lard');
  await orderedBy({ db, customer }, 9, [[lard, 1]]);
  await orderedBy({ db, customer }, 2, [
    [oil, 2],
    [cod, 5],
  ]);
  await orderedBy({ db, customer }, 1, [[lard, 7]], { status: 'cancelled' });
  await page.goto('/');
  await page.getByRole('button', { name: /Reorder last order.*2 lines/ }).click();
  await expect(page).toHaveURL('/basket');
  await expect.poll(() => basketOnServer(customer)).toEqual({ [oil.id]: 2, [cod.id]: 5 });
});

test("the usual order follows today's weekday, and is reviewed before it is added", async ({
  page,
  db,
  customer,
}) => {
  const [cod, peas, lemons, milk] = await productsNamed(
    db,
    'Trial cod',
    'Trial peas',
    'Trial lemons',
    'Trial milk',
  );
  for (const week of [1, 2, 3, 4]) {
    const occasional = week <= 2 ? [[lemons, 1]] : [];
    await orderedBy({ db, customer }, 7 * week, [[cod, week === 1 ? 44 : 4], [peas, 2], ...occasional]);
    await orderedBy({ db, customer }, 7 * week - 3, [[milk, 6]]);
  }
  await page.goto('/');
  await page.getByRole('button', { name: 'Your usual order' }).click();
  await expect(page.getByText(/From your last 4 \w+day orders/)).toBeVisible();
  const addAll = page.getByRole('button', { name: 'Add all to basket' });
  await expect(addAll).toContainText('3 lines');
  await page.getByRole('button', { name: 'Skip these' }).click();
  await page.getByRole('button', { name: 'Increase Trial peas' }).click();
  expect(await basketOnServer(customer)).toEqual({});

  await addAll.click();
  await expect(page).toHaveURL('/basket');
  await expect.poll(() => basketOnServer(customer)).toEqual({ [cod.id]: 4, [peas.id]: 3 });
});

test('a suggestion stays under the finger once added, and has gone on the next visit', async ({
  page,
  db,
  customer,
}) => {
  const [oil, cod] = await productsNamed(db, 'Trial oil', 'Trial cod');
  await orderedBy({ db, customer }, 8, [
    [cod, 1],
    [oil, 1],
  ]);
  await orderedBy({ db, customer }, 1, [[oil, 1]]);
  await page.goto('/');
  const tiles = region(page, 'Suggested for you').getByTestId('product-tile');
  await expect(tiles.first()).toContainText('Trial oil');
  await expect(tiles).toHaveCount(10);
  await tiles.getByRole('button', { name: 'Add Trial oil to basket' }).click();
  await tiles.getByRole('button', { name: 'Increase Trial oil' }).click();
  await expect.poll(() => basketOnServer(customer)).toEqual({ [oil.id]: 2 });
  await expect(tiles.first()).toContainText('Trial oil');

  await page.getByRole('tab', { name: 'Favourites' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(tiles.first()).toContainText('Trial cod');
});

test('a new customer is shown best sellers and where to start', async ({ page, customer }) => {
  await page.goto('/');
  await expect(page.getByText(customer.businessName)).toBeVisible();
  await expect(region(page, 'Suggested for you').getByTestId('product-tile')).toHaveCount(10);
  await expect(page.getByRole('button', { name: 'Start your first order' })).toBeVisible();
  await page.getByRole('button', { name: 'Your usual order' }).click();
  await expect(page.getByRole('heading', { name: 'No usual order yet' })).toBeVisible();
});

test('"Businesses like yours bought" appears with the twentieth order', async ({ page, db, signInAs }) => {
  const [custard] = await productsNamed(db, 'Trial custard');
  const peers = [];
  for (let n = 0; n < 3; n++)
    peers.push(await signInAs((await addCustomer(db, { businessType: 'other' })).authSubject));
  async function openAfterOrders(count) {
    for (let n = 0; n < count; n++) await orderedBy({ db, customer: peers[n % 3] }, 1, [[custard, 1]]);
    await refreshPeerStats(db, new Date());
    await Promise.all([page.waitForResponse('**/peer-stats'), page.goto('/')]);
    await expect(region(page, 'Suggested for you').getByTestId('product-tile')).toHaveCount(10);
  }
  const strip = region(page, 'Businesses like yours bought');

  await openAfterOrders(19);
  await expect(strip).toBeHidden();
  await openAfterOrders(1);
  await expect(strip.getByTestId('product-tile')).toHaveText([/Trial custard/]);
});

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`banners move by swipe and by button, one in reach at a time (motion: ${reducedMotion})`, async ({
    page,
    customer,
  }) => {
    await page.emulateMedia({ reducedMotion });
    // The leading offer can change until the first sync has ended.
    await page.goto('/', { waitUntil: 'networkidle' });
    await expect(page.getByText(customer.businessName)).toBeVisible();
    const carousel = region(page, 'Promotions');
    const banner = carousel.getByRole('link');
    await expect(region(page, 'Suggested for you').getByTestId('product-tile').first()).toBeVisible();
    await expect(banner).toBeInViewport({ ratio: 0.99 });
    await expect(carousel).toContainText('1 of 6');
    await swipe(page, banner, -250);
    await expect(banner).toBeInViewport({ ratio: 0.99 });
    await expect(carousel).toContainText('2 of 6');
    await carousel.getByRole('button', { name: 'Next promotion' }).click();
    await expect(carousel).toContainText('3 of 6');
    const name = (await banner.innerText()).split('\n')[1];
    await banner.click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
  });
}

test('the banner in view stays there when the offers are reordered', async ({ page, db, customer }) => {
  await page.goto('/', { waitUntil: 'networkidle' });
  const carousel = region(page, 'Promotions');
  await carousel.getByRole('button', { name: 'Next promotion' }).click();
  await expect(carousel).toContainText('2 of 6');
  const shown = await carousel.getByRole('link').textContent();

  const [scampi] = await productsNamed(db, 'Trial langoustines');
  await addPromotion(db, scampi.id, 750);
  await orderedBy({ db, customer }, 1, [[scampi, 1]]);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect(carousel).toContainText('3 of 6');
  await expect(carousel.getByRole('link')).toHaveText(shown);
});

test("all promotions lead with the customer's own products, and one that ends leaves, offline too", async ({
  page,
  context,
  db,
  customer,
}) => {
  const [scampi] = await productsNamed(db, 'Trial scampi');
  await addPromotion(db, scampi.id, 750, { endsAt: new Date(Date.now() + DAY_MS) });
  await orderedBy({ db, customer }, 1, [[scampi, 1]]);
  await page.clock.install();
  await page.goto('/');
  await page.getByRole('button', { name: 'All promotions' }).click();
  await expect(page.getByRole('heading', { name: 'On products you buy' })).toBeVisible();
  const offer = page.getByRole('link', { name: /Trial scampi.*£7\.50.*Ends/ }).first();
  await expect(offer).toBeInViewport();

  await context.setOffline(true);
  await page.clock.runFor(1000);
  await page.clock.fastForward(DAY_MS);
  await expect(page.getByRole('heading', { name: 'On offer now' })).toBeVisible();
  await expect(offer).toBeHidden();
});
