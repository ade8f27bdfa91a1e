import { addPastOrder } from '@/backend/features/peers/testing/pastOrders';
import { addCategory, addProducts } from '@/backend/testing/fixtures';
import { MAX_FAVOURITES } from '@/domain/limits';
import { DAY_MS } from '@/domain/londonTime';
import { expect, test } from './fixtures';
import { basketOnServer, swipe } from './testing/ordering';

const KITCHEN = [
  { name: 'Trial onions', storage: 'Ambient' },
  { name: 'Trial cheddar', storage: 'Chilled' },
  { name: 'Trial peas', storage: 'Frozen' },
  { name: 'Trial cream', storage: 'Chilled' },
];

/** Makes favourites of new products, each with a default of 4. */
async function favourite({ db, customer }, fieldsOfEach) {
  const products = await addProducts(db, fieldsOfEach);
  const at = new Date().toISOString();
  const edits = products.map(({ id }) => ({ kind: 'add', productId: id, defaultQty: 4, at }));
  await customer.patch('/favourites', { edits });
  return products;
}

const favouritesOnServer = async (customer) =>
  (await customer.get('/favourites')).items.map(({ productId, defaultQty }) => [productId, defaultQty]);

const sheetOf = (page) => page.getByRole('region', { name: 'Order sheet' });
const row = (page, name) => sheetOf(page).getByRole('link', { name });
const quantity = (page, name) =>
  sheetOf(page).getByRole('textbox', { name: `Quantity of ${name}`, exact: true });
const addAll = (page) => page.getByRole('button', { name: 'Add all to basket' });

/** Recycled rows are out of document order, so this reads the sheet as the eye does. */
const topToBottom = (page) =>
  sheetOf(page)
    .locator('[role=link], [role=heading]')
    .evaluateAll((items) =>
      items
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((item) => item.innerText.match(/[A-Z][\w ]+/)[0]),
    );

test('acceptance check 1: a new account has no favourites, and a link to the catalogue', async ({
  page,
  customer,
}) => {
  await page.goto('/');
  await expect(page.getByText(customer.businessName)).toBeVisible();
  await page.getByRole('tab', { name: 'Favourites' }).click();
  await expect(page.getByRole('heading', { name: 'No favourites yet' })).toBeVisible();
  await page.getByRole('button', { name: 'Browse the catalogue' }).click();
  await expect(page.getByRole('heading', { name: 'Catalogue' })).toBeVisible();
});

test('acceptance check 2: adding three favourites skips and names the one that is out of stock', async ({
  page,
  db,
  customer,
}) => {
  const [onions, cheddar] = await favourite({ db, customer }, [
    ...KITCHEN.slice(0, 2),
    { name: 'Trial butter', stockState: 'out' },
  ]);
  await page.goto('/');
  await page.getByRole('button', { name: 'Start from favourites' }).click();
  await expect(addAll(page)).toContainText('2 lines');
  await addAll(page).click();
  await expect(page.getByRole('alert').filter({ hasText: 'out of stock: Trial butter' })).toBeVisible();
  await expect.poll(() => basketOnServer(customer)).toEqual({ [onions.id]: 4, [cheddar.id]: 4 });
});

test('rows are grouped by storage, say what matters, and can be searched', async ({ page, db, customer }) => {
  const [, cheddar] = await favourite(
    { db, customer },
    KITCHEN.with(1, { ...KITCHEN[1], stockState: 'low' }),
  );
  const [branch] = (await customer.get('/branches')).items;
  const placed = { customerId: customer.id, branchId: branch.id, createdAt: new Date(Date.now() - DAY_MS) };
  await addPastOrder(db, placed, [[cheddar, 3]]);
  await page.goto('/favourites');
  await expect
    .poll(() => topToBottom(page))
    .toEqual(['FROZEN', 'Trial peas', 'CHILLED', 'Trial cheddar', 'Trial cream', 'AMBIENT', 'Trial onions']);
  await addAll(page).click();
  await expect(row(page, 'Trial cheddar')).toHaveText(
    /Case of 6 · £10\.00.*Low stock.*Last time 3\s· 4\sin\sbasket/,
  );

  await page.getByRole('searchbox', { name: 'Search favourites' }).fill('chedder');
  await expect.poll(() => topToBottom(page)).toEqual(['CHILLED', 'Trial cheddar']);
  await page.getByRole('searchbox', { name: 'Search favourites' }).fill('ketchup');
  await page.getByRole('button', { name: 'Search all products' }).click();
  await expect(page.getByRole('link', { name: /ketchup/i }).first()).toBeVisible();
});

test('typed quantities become defaults, and 0 skips a row without losing its own', async ({
  page,
  db,
  customer,
}) => {
  const [onions, cheddar, peas, cream] = await favourite({ db, customer }, KITCHEN);
  await page.goto('/favourites');
  await quantity(page, 'Trial peas').click();
  await page.keyboard.type('12\n0\n');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Shift+Tab');
  await expect(quantity(page, 'Trial cream')).toBeFocused();
  await expect(row(page, 'Trial cheddar')).toContainText('Skipped this time');
  await sheetOf(page).getByRole('button', { name: 'Decrease Trial onions' }).click();
  await quantity(page, 'Trial onions').press('Tab');
  await expect(addAll(page)).toBeFocused();
  await page.keyboard.press('Enter');

  await expect.poll(() => basketOnServer(customer)).toEqual({ [peas.id]: 12, [cream.id]: 4, [onions.id]: 3 });
  await expect
    .poll(() => favouritesOnServer(customer))
    .toEqual([
      [onions.id, 3],
      [cheddar.id, 4],
      [peas.id, 12],
      [cream.id, 4],
    ]);
});

test('Tab and Enter walk a full sheet in order, and Enter passes what cannot be ordered', async ({
  page,
  db,
  customer,
}) => {
  const out = (n) => n >= 20 && n < 50;
  const shelves = Array.from({ length: MAX_FAVOURITES }, (_, n) => ({
    name: `Shelf item ${n}`,
    stockState: out(n) ? 'out' : 'in_stock',
  }));
  await favourite({ db, customer }, shelves);
  await page.goto('/favourites');
  await expect(addAll(page)).toContainText('970 lines');
  await quantity(page, 'Shelf item 0').click();
  for (let n = 1; n < 70; n++) {
    if (out(n)) continue;
    await page.keyboard.press(n % 2 ? 'Tab' : 'Enter');
    await expect(quantity(page, `Shelf item ${n}`)).toBeFocused();
  }
  await expect(quantity(page, 'Shelf item 69')).toBeInViewport();
  expect(await sheetOf(page).getByRole('link').count()).toBeLessThan(50);
});

test('a swipe removes a favourite, a nudge does not, and Undo restores its place', async ({
  page,
  db,
  customer,
}) => {
  await favourite({ db, customer }, KITCHEN);
  const before = await favouritesOnServer(customer);
  await page.goto('/favourites');
  await swipe(page, row(page, 'Trial peas'), -30);
  await swipe(page, row(page, 'Trial cheddar'), -160);
  await expect(row(page, 'Trial cheddar')).toBeHidden();
  await expect.poll(() => favouritesOnServer(customer)).toEqual(before.toSpliced(1, 1));
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(() => favouritesOnServer(customer)).toEqual(before);
});

test('Arrange moves and removes without a swipe, and it all works offline', async ({
  page,
  context,
  db,
  customer,
}) => {
  const [a, , c, d] = await favourite(
    { db, customer },
    ['A', 'B', 'C', 'D'].map((letter) => ({ name: `Tin ${letter}` })),
  );
  await page.goto('/favourites');
  await expect(addAll(page)).toContainText('4 lines');
  await context.setOffline(true);

  for (const name of [
    'Arrange',
    'Move Tin D',
    'Put Tin D where Tin A is',
    'Remove Tin B from favourites',
    'Move Tin A down',
    'Done',
    'Increase Tin C',
  ]) {
    await page.getByRole('button', { name, exact: true }).click();
  }
  await expect.poll(() => topToBottom(page)).toEqual(['AMBIENT', 'Tin D', 'Tin C', 'Tin A']);
  await addAll(page).click();
  await expect(row(page, 'Tin C')).toContainText('5 in basket');
  expect(await favouritesOnServer(customer)).toHaveLength(4);

  await context.setOffline(false);
  await expect
    .poll(() => favouritesOnServer(customer))
    .toEqual([
      [d.id, 4],
      [c.id, 5],
      [a.id, 4],
    ]);
});

test('an unavailable favourite offers alternatives at its quantity, within reach of the keyboard', async ({
  page,
  db,
  customer,
}) => {
  const { id: categoryId } = await addCategory(db);
  const [standIn] = await addProducts(db, [{ name: 'Trial ghee tub', categoryId }]);
  await favourite({ db, customer }, [KITCHEN[2], { name: 'Trial ghee tin', categoryId, stockState: 'out' }]);
  await page.goto('/favourites');
  await quantity(page, 'Trial peas').press('Tab');
  await expect(page.getByRole('button', { name: 'See alternatives to Trial ghee tin' })).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(quantity(page, 'Trial peas')).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Trial ghee tub/ })
    .first()
    .click();
  await expect.poll(() => basketOnServer(customer)).toEqual({ [standIn.id]: 4 });
});

test('the floating basket stays clear of the pinned button', async ({ page, db, customer }) => {
  await favourite({ db, customer }, KITCHEN);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/favourites');
  await addAll(page).click();
  const pill = await page.getByRole('button', { name: /^Basket, 4 lines/ }).boundingBox();
  expect(pill.y + pill.height).toBeLessThan((await addAll(page).boundingBox()).y);
});
