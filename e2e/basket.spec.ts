import { addCustomer, changeProduct } from '@/backend/testing/fixtures';
import { basketLines, button, isCached, quantityOf, shown, toast } from './testing/basket';
import { expect, test } from './testing/kitchen';
import { signInAtTheForm } from './testing/signInForm';
import { basketOnServer, swipe } from './testing/ordering';

const TWO = [
  ['Skinny fries', 2000, 4],
  ['Frying oil', 3000, 2],
];

test('acceptance check 11: an add made offline is kept, blocks checkout, and syncs later', async ({
  page,
  context,
  kitchen,
  customer,
}) => {
  const [fries, oil] = await kitchen.stock(...TWO);
  await kitchen.fillBasket([fries]);
  await page.goto('/basket');
  await expect(basketLines(page)).toContainText('Skinny fries');
  await button(page, 'Search to add a product').click();
  await page.getByRole('searchbox').fill(oil.sku);
  await expect(button(page, 'Add Frying oil to basket')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Add Frying oil to basket').click();
  await button(page, 'Back').click();
  await expect(basketLines(page)).toHaveCount(2);
  await button(page, 'Checkout').click();
  await expect(shown(page, /offline|connection/i).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Continue|Pay £)/, disabled: false })).toHaveCount(0);
  expect(await basketOnServer(customer)).toEqual({ [fries.id]: 4 });

  await context.setOffline(false);
  await expect.poll(() => basketOnServer(customer)).toEqual({ [fries.id]: 4, [oil.id]: 1 });
});

test('a swipe or one tap drops a line, and Undo puts it back in its place', async ({
  page,
  kitchen,
  customer,
  wide,
}) => {
  const [fries, oil] = await kitchen.stock(...TWO);
  await kitchen.fillBasket([fries, oil]);
  await page.goto('/basket');
  await expect(basketLines(page)).toContainText(['Skinny fries', 'Frying oil']);

  await swipe(page, basketLines(page).first(), -200);
  await expect(basketLines(page)).toContainText(['Frying oil']);
  await button(toast(page, 'Removed Skinny fries'), 'Undo').click();
  await expect(quantityOf(page, 'Skinny fries')).toHaveValue('4');
  const top = async (name) => (await basketLines(page).filter({ hasText: name }).boundingBox()).y;
  expect(await top('Skinny fries')).toBeLessThan(await top('Frying oil'));

  if (!wide) await button(page, 'Remove lines').click();
  await button(page, 'Remove Frying oil from basket').click();
  await expect.poll(() => basketOnServer(customer)).toEqual({ [fries.id]: 4 });
  await expect(toast(page, 'Removed Frying oil')).toBeVisible();
  await button(page, 'Checkout').click({ timeout: 3000 });
  await expect(page).toHaveURL(/checkout/);
});

test('the basket says how far delivery is, and which fulfilment its total assumes', async ({
  page,
  kitchen,
}) => {
  await kitchen.fillBasket(await kitchen.stock(['Frying oil', 3000, 4]));
  await page.goto('/basket');
  await expect(shown(page, 'Spend £30.00 more for delivery')).toBeVisible();
  await expect(shown(page, 'for collection')).toBeVisible();
  await button(page, 'Increase Frying oil').click();
  await expect(shown(page, 'Spend £100.00 more for free delivery')).toBeVisible();
  await expect(page.locator('#announcer')).toHaveText('5 × Frying oil in your basket');
});

test('quiet notes catch a slip of the thumb, a forgotten habit and a second order', async ({
  page,
  kitchen,
}) => {
  const lines = await kitchen.stock(...TWO, ['Table salt', 500, 1]);
  for (const daysAgo of [21, 14, 7, 20.2 / 1440]) await kitchen.pastOrder(lines, { daysAgo });
  await kitchen.fillBasket([lines[0], lines[2]]);
  await page.goto('/basket');
  await expect(shown(page, /You placed an order 2\d minutes ago/)).toBeVisible();
  await quantityOf(page, 'Skinny fries').fill('44');
  await expect(shown(page, 'Usually 4, now 44')).toBeVisible();
  await expect(shown(page, 'You usually order Frying oil')).toBeVisible();
  await button(page, 'Add 2').click();
  await expect(quantityOf(page, 'Frying oil')).toHaveValue('2');
});

test('no reminder names a habit that is out of stock, taken out or waved away', async ({
  page,
  kitchen,
  wide,
}) => {
  const lines = await kitchen.stock(
    ['Buffalo ghee', 900, 1, { stockState: 'out' }],
    ['Table salt', 500, 1],
    ['Malt vinegar', 500, 1],
    ['Lemon juice', 500, 1],
    ...TWO,
  );
  for (const daysAgo of [21, 14, 7]) await kitchen.pastOrder(lines, { daysAgo });
  await kitchen.fillBasket(lines.slice(2));
  await page.goto('/basket');
  const reminders = shown(page, /^You usually order/);
  await expect(reminders).toHaveText(['You usually order Table salt']);
  await button(page, 'Dismiss').click();
  await button(page, 'Remove Malt vinegar').click();

  await button(page, 'Back').click();
  await expect(button(page, /^Reorder last order/)).toBeVisible();
  if (!wide) await button(page, /basket.*3 lines/i).click();
  await expect(basketLines(page)).toHaveCount(3);
  await expect(reminders).toHaveCount(0);
});

test('a reorder offers to add on top, and its skipped line stays listed until swapped', async ({
  page,
  kitchen,
  customer,
}) => {
  const [fries, ghee, other] = await kitchen.stock(
    TWO[0],
    ['Buffalo ghee tub', 900, 3, { stockState: 'out' }],
    ['Buffalo ghee tin', 950, 1],
  );
  await kitchen.pastOrder([fries, ghee]);
  await kitchen.fillBasket([{ ...fries, qty: 1 }]);
  await page.goto('/');
  await expect.poll(() => isCached(page, ghee.id), { timeout: 60_000 }).toBe(true);
  await page.getByRole('button', { name: /Reorder last order.*2 lines/ }).click();
  await button(toast(page, /already in your basket.*Buffalo ghee tub/), 'Add on top').click();
  await expect.poll(() => basketOnServer(customer)).toEqual({ [fries.id]: 5 });

  await page.goto('/basket');
  await expect(shown(page, 'Skipped: Buffalo ghee tub is out of stock')).toBeInViewport({ ratio: 1 });
  await button(page, 'Swap').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Buffalo ghee tin/ })
    .first()
    .click();
  await expect.poll(() => basketOnServer(customer)).toEqual({ [fries.id]: 5, [other.id]: 3 });
  await expect(shown(page, /^Skipped: /)).toBeHidden();
});

test('a line that runs out is flagged, left out of the total, and must go before checkout', async ({
  page,
  kitchen,
  db,
  customer,
}) => {
  const [fries, oil] = await kitchen.stock(...TWO);
  await kitchen.fillBasket([fries, oil]);
  await changeProduct(db, oil.id, { stockState: 'out' });
  await page.goto('/basket');
  await expect(basketLines(page).filter({ hasText: 'Frying oil' })).toContainText('Out of stock');
  await expect(shown(page, 'Spend £70.00 more for delivery')).toBeVisible();
  await button(page, 'Checkout').click();
  await button(page, 'Remove and check out').click();
  await expect(page).toHaveURL(/checkout/);
  await expect.poll(() => basketOnServer(customer)).toEqual({ [fries.id]: 4 });
});

for (const returning of [true, false]) {
  test(`after a session expires, ${returning ? 'its customer finds' : 'another customer never sees'} the unsent basket`, async ({
    page,
    kitchen,
    db,
    customer,
  }) => {
    const [fries] = await kitchen.stock(TWO[0]);
    await kitchen.fillBasket([fries]);
    await page.goto('/basket');
    await expect(quantityOf(page, 'Skinny fries')).toHaveValue('4');
    await page.route(/\/api\/(basket|auth\/refresh)$/, (route) =>
      route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer expired' } }),
    );
    await button(page, 'Increase Skinny fries').click();
    await expect(page).toHaveURL(/sign-in/);
    await page.unrouteAll();

    await signInAtTheForm(page, returning ? customer.email : (await addCustomer(db)).authSubject);
    await expect(page).not.toHaveURL(/sign-in/);
    await page.goto('/basket');
    if (returning) await expect(quantityOf(page, 'Skinny fries')).toHaveValue('5');
    else await expect(page.getByRole('heading', { name: 'Your basket is empty' })).toBeVisible();
    await expect.poll(() => basketOnServer(customer)).toEqual({ [fries.id]: returning ? 5 : 4 });
  });
}
