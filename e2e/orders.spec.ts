import { eq } from 'drizzle-orm';
import { orderEvents, orders } from '@/backend/db/schema/orders';
import { changeProduct } from '@/backend/testing/fixtures';
import { expectStep } from './testing/checkout';
import { expect, test } from './testing/kitchen';
import { basketOnServer } from './testing/ordering';

const quantitiesOf = (lines) => Object.fromEntries(lines.map(({ productId, qty }) => [productId, qty]));

const cardOf = (page, order) => page.getByRole('link', { name: new RegExp(order.number) });

async function scrollTo(page, target) {
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(target).toBeVisible({ timeout: 500 });
  }).toPass();
}

test('acceptance check 3: a past order of 5 lines goes into the basket', async ({
  page,
  kitchen,
  customer,
}) => {
  const lines = await kitchen.stock(
    ['Leeks', 900, 1],
    ['Capers', 400, 2],
    ['Dill', 150, 3],
    ['Feta', 1100, 4],
    ['Orzo', 700, 12],
  );
  const order = await kitchen.pastOrder(lines);
  await page.goto('/orders');
  await cardOf(page, order).click();
  await page.getByRole('button', { name: 'Add all to basket' }).click();

  await expect(page.getByTestId('basket-line').filter({ visible: true })).toHaveCount(5);
  await expect(page.getByRole('textbox', { name: 'Quantity of Orzo' })).toHaveValue('12');
  await expect.poll(() => basketOnServer(customer)).toEqual(quantitiesOf(lines));
});

test('a link to an order shows it as it was, beside how its lines stand today', async ({
  page,
  kitchen,
  db,
  customer,
}) => {
  const [leeks, capers, dill] = await kitchen.stock(['Leeks', 900, 3], ['Capers', 400, 2], ['Dill', 150, 1]);
  const order = await kitchen.pastOrder([leeks, capers, dill], { status: 'picking' });
  await changeProduct(db, leeks.id, { name: 'Trimmed leeks', unitPricePence: 950 });
  await changeProduct(db, capers.id, { stockState: 'out' });
  await changeProduct(db, dill.id, { active: false });
  await page.goto(`/order/${order.id}`);

  const milestones = page.getByRole('list', { name: 'Progress' }).getByRole('listitem');
  await expect(milestones).toHaveText([/Being picked.*:/, /Out for delivery$/, /Completed$/]);
  await expect(page.getByRole('link', { name: /^Leeks.*3 at £9.00/ })).toContainText('Now £9.50, up £0.50');
  await expect(page.getByRole('link', { name: /^Capers/ })).toContainText('Out of stock');
  await expect(page.getByRole('link', { name: /^Dill/ })).toContainText('Discontinued');
  await expect(page.getByRole('button', { name: /^Add \d/ })).toHaveCount(1);

  await page.getByRole('button', { name: 'Add 3 × Leeks to basket' }).click();
  await expect.poll(() => basketOnServer(customer)).toEqual({ [leeks.id]: 3 });
});

test('an order can be favourited and saved as a basket', async ({ page, kitchen, customer }) => {
  const order = await kitchen.pastOrder(await kitchen.stock(['Leeks', 900, 3], ['Capers', 400, 2]));
  await page.goto(`/order/${order.id}`);
  await page.getByRole('button', { name: 'Favourite all' }).click();
  await expect.poll(async () => (await customer.get('/favourites')).items).toHaveLength(2);

  await page.getByRole('button', { name: 'Save as a basket' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('Soup day');
  await page.keyboard.press('Enter');
  await expect
    .poll(async () => (await customer.get('/baskets/saved')).items)
    .toMatchObject([{ name: 'Soup day', lines: [{}, {}] }]);
});

test('a link to an order that is not yours says so', async ({ page, customer: _signedIn }) => {
  await page.goto(`/order/${crypto.randomUUID()}`);
  await page.getByRole('button', { name: 'See your orders' }).click();
  await expectStep(page, 'No orders yet');
});

test('orders older than the device keeps are paged in, found and reordered', async ({
  page,
  kitchen,
  customer,
}) => {
  const [leeks, saffron] = await kitchen.stock(['Leeks', 900, 3], ['Saffron threads', 2400, 2]);
  const oldest = await kitchen.pastOrder([saffron], { daysAgo: 90 });
  for (let daysAgo = 2; daysAgo < 57; daysAgo++) await kitchen.pastOrder([leeks], { daysAgo });
  await page.goto('/orders');
  await page
    .getByRole('link', { name: /Completed/ })
    .first()
    .hover();
  await scrollTo(page, cardOf(page, oldest));

  await page.getByRole('searchbox').fill('saffron');
  await expect(page.getByRole('link', { name: /Completed/ })).toHaveText([new RegExp(oldest.number)]);
  await page.getByRole('button', { name: `Reorder ${oldest.number}` }).click();
  await expect.poll(() => basketOnServer(customer)).toEqual({ [saffron.id]: 2 });
});

test('recent orders are searched and reordered offline, after a relaunch', async ({ page, kitchen }) => {
  const [leeks, cream] = await kitchen.stock(['Leeks', 900, 3], ['Crème fraîche', 600, 2]);
  const soup = await kitchen.pastOrder([leeks]);
  const pudding = await kitchen.pastOrder([cream], { daysAgo: 5 });
  await page.goto('/orders');
  await expect.poll(() => page.evaluate(() => localStorage.getItem('larder.orders'))).toContain(pudding.id);
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();

  const cards = page.getByRole('link', { name: /Completed/ });
  await page.getByRole('searchbox').fill(soup.number.slice(-4));
  await expect(cards).toHaveText([/Leeks/]);
  await page.getByRole('searchbox').fill('creme fraiche');
  await expect(cards).toHaveText([/Crème fraîche/]);
  await page.getByRole('button', { name: `Reorder ${pudding.number}` }).click();
  await expect(page.getByTestId('basket-line').filter({ visible: true })).toHaveCount(1);
});

test('an order of 500 lines draws only those in view, and all of them are added', async ({
  page,
  kitchen,
  customer,
}) => {
  const lines = await kitchen.stock(
    ...Array.from({ length: 500 }, (_, index) => [`Spice no. ${index}`, 100, 1]),
  );
  const order = await kitchen.pastOrder(lines);
  await page.goto(`/order/${order.id}`);
  await expect(page.getByRole('link', { name: /^Spice no. 0/ })).toBeVisible();
  await expect(page.getByRole('list', { name: 'Progress' })).toBeInViewport({ ratio: 1 });
  expect(await page.getByRole('link', { name: /^Spice no/ }).count()).toBeLessThan(50);
  await page.getByRole('button', { name: 'Add all to basket' }).click();
  await expect.poll(() => basketOnServer(customer)).toEqual(quantitiesOf(lines));
});

test('a change of status raises an alert that opens the order', async ({ page, kitchen, db }) => {
  const order = await kitchen.pastOrder(await kitchen.stock(['Leeks', 900, 3]), { status: 'paid' });
  await page.goto('/');
  await expect.poll(() => page.evaluate(() => localStorage.getItem('larder.orders'))).toContain(order.id);
  await db.update(orders).set({ status: 'out_for_delivery' }).where(eq(orders.id, order.id));
  await db.insert(orderEvents).values({ orderId: order.id, status: 'out_for_delivery', at: new Date() });
  await page.reload();

  await expect(page.getByRole('alert')).toContainText(`Order ${order.number}: Out for delivery`);
  await page.getByRole('button', { name: 'View order' }).click();
  await expect(page).toHaveURL(`/order/${order.id}`);
});
