import { randomUUID } from 'node:crypto';
import {
  addCategory,
  addProduct,
  addProducts,
  addPromotion,
  changeProduct,
} from '@/backend/testing/fixtures';
import { DAY_MS } from '@/domain/londonTime';
import { expect, test } from './fixtures';

/** A word that no other product has, however many tests have shared the server. */
const newBrand = () =>
  `Q${randomUUID()
    .slice(0, 8)
    .replace(/\d/g, (digit) => 'ghjkmnpstw'[digit])}`;

const tiles = (page) => page.getByTestId('product-tile').filter({ visible: true });
const searchBox = (page) => page.getByRole('searchbox', { name: 'Search products or SKU' });
const button = (scope, name) => scope.getByRole('button', { name, exact: true });

async function openCatalogue(page, query = '') {
  await page.goto('/catalogue');
  await expect(tiles(page).first()).toBeVisible();
  await searchBox(page).fill(query);
}

// Every test here is a signed-in customer's.
test.beforeEach(({ customer }) => void customer);

test('acceptance check 6: a promotion that ended yesterday shows the normal price and no badge', async ({
  page,
  db,
}) => {
  const brand = newBrand();
  const [ended, live] = await addProducts(db, [
    { name: `${brand} capers`, unitPricePence: 2000 },
    { name: `${brand} olives`, unitPricePence: 2000 },
  ]);
  await addPromotion(db, ended.id, 1500, { endsAt: new Date(Date.now() - DAY_MS) });
  await addPromotion(db, live.id, 1500);
  await openCatalogue(page, brand);

  await expect(tiles(page).filter({ hasText: 'olives' })).toContainText(/offer.*£15\.00 £20\.00/i);
  await expect(tiles(page).filter({ hasText: 'capers' })).not.toContainText(/offer|£15/i);
  await page.getByRole('link', { name: `${brand} capers` }).click();

  await expect(page.getByRole('heading', { name: ended.name })).toBeVisible();
  await expect(page.getByText('£20.00', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(page.getByText(/offer|£15\.00|^ends/i).filter({ visible: true })).toHaveCount(0);
});

test('search forgives typing and marks what matched', async ({ page }) => {
  await openCatalogue(page);
  for (const [typed, marked] of [
    ['mozarella', /^mozzarella$/i],
    ['chedder', /^cheddar$/i],
    ['fraiche creme', /^crème$/i],
    ['wings chi', /^chi$/i],
  ]) {
    await searchBox(page).fill(typed);
    await expect(tiles(page).first().getByText(marked)).toHaveCSS('background-color', 'rgb(254, 243, 199)');
  }
  await searchBox(page).fill('zzzzqq');
  await expect(page.getByRole('heading', { name: 'No match for “zzzzqq”' })).toBeVisible();
});

test('filters narrow the grid, and each comes off as a chip', async ({ page, db }) => {
  const brand = newBrand();
  const aisle = await addCategory(db, { name: brand, sort: 999 });
  const shelf = await addCategory(db, { name: 'Pickles', parentId: aisle.id });
  const [gherkins, onions] = await addProducts(db, [
    { name: 'Tiny gherkins', categoryId: shelf.id },
    { name: 'Tiny onions', categoryId: shelf.id, stockState: 'out' },
    { name: 'Tiny crackers', categoryId: aisle.id },
  ]);
  for (const { id } of [gherkins, onions]) await addPromotion(db, id, 900);
  await openCatalogue(page);

  await button(page, brand).click();
  await expect(tiles(page)).toHaveCount(3);
  await button(page, 'Pickles').click();
  await expect(tiles(page)).toHaveCount(2);

  await button(page, 'Filters, some applied').click();
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  await sheet.getByRole('switch', { name: 'On promotion' }).click();
  await sheet.getByRole('switch', { name: 'In stock' }).click();
  await sheet.getByRole('radio', { name: brand }).click();
  await button(sheet, 'Show 1 product').click();
  await expect(tiles(page)).toHaveText([/gherkins/]);

  await button(page, 'Remove filter In stock').click();
  await expect(tiles(page)).toHaveCount(2);
  await searchBox(page).fill('crackers');
  await button(page, 'Clear filters').click();
  await expect(tiles(page).filter({ hasText: 'Tiny crackers' })).toBeVisible();
});

test('the grid keeps its place, and an empty one its text, as the window turns and changes', async ({
  page,
  wide,
}) => {
  const inView = () =>
    tiles(page).evaluateAll((all) =>
      all
        .map((tile) => ({
          box: tile.getBoundingClientRect(),
          name: tile.querySelector('[role=link]').textContent,
        }))
        .filter(({ box }) => box.bottom > 100 && box.top < innerHeight)
        .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
        .map(({ box, name }) => ({ top: box.top, name })),
    );
  const columns = async () => (await inView()).filter(({ top }, _, [first]) => top === first.top).length;
  await openCatalogue(page);
  expect(await columns()).toBe(wide ? 4 : 2);
  const [atTop] = await inView();
  await tiles(page).first().hover();
  await page.mouse.wheel(0, 2000);
  await expect.poll(async () => (await inView())[0]?.name ?? atTop.name).not.toBe(atTop.name);
  const { name } = (await inView()).find(({ top }) => top > 0) ?? (await inView())[0];

  const { width, height } = page.viewportSize();
  const otherKind = wide ? { width: 390, height: 844 } : { width: 800, height: 1280 };
  for (const [size, across] of [
    [{ width: height, height: width }, wide ? 4 : 2],
    [otherKind, wide ? 2 : 4],
  ]) {
    await page.setViewportSize(size);
    await expect.poll(columns).toBe(across);
    await expect.poll(async () => (await inView()).map((tile) => tile.name)).toContain(name);
  }

  await searchBox(page).fill('zzzzqq');
  await page.setViewportSize({ width, height });
  await expect(searchBox(page)).toHaveValue('zzzzqq');
  await button(page, 'Clear search').click();
  await expect.poll(columns).toBe(wide ? 4 : 2);
});

test('after a relaunch with the server unreachable, the range and viewed detail are still there', async ({
  page,
  db,
}) => {
  const brand = newBrand();
  await addProducts(db, [
    { name: `${brand} harissa`, ingredients: 'Roasted peppers and caraway' },
    { name: `${brand} tahini`, ingredients: 'Hulled sesame' },
  ]);
  await openCatalogue(page, brand);
  await page.getByRole('link', { name: `${brand} harissa` }).click();
  await expect(page.getByText('Roasted peppers and caraway')).toBeVisible();
  await page.route('**/api/**', (route) => route.abort());

  await expect(async () => {
    const other = await page.context().newPage();
    await other.route('**/api/**', (route) => route.abort());
    await other.goto(page.url());
    await expect(other.getByText('Roasted peppers and caraway')).toBeVisible({ timeout: 5000 });
    await other.close();
  }).toPass();
  await openCatalogue(page, `${brand} tahinni`);
  await page.getByRole('link', { name: `${brand} tahini` }).click();
  await expect(page.getByText(/Connect to see/).first()).toBeVisible();
});

test("an operator's change reaches an open app, and an offer ends on time", async ({ page, db }) => {
  const brand = newBrand();
  const product = await addProduct(db, { name: `${brand} saffron`, unitPricePence: 1000 });
  await page.clock.install();
  await openCatalogue(page, brand);
  await expect(tiles(page)).toHaveText([/£10\.00/]);

  await changeProduct(db, product.id, { unitPricePence: 1250 });
  await addPromotion(db, product.id, 1100, { endsAt: new Date(Date.now() + 600_000) });
  await addProduct(db, { name: `${brand} sumac berries` });
  await expect(async () => {
    await page.clock.fastForward(31_000);
    await expect(tiles(page)).toHaveCount(2, { timeout: 3000 });
  }).toPass();
  await expect(tiles(page).filter({ hasText: 'saffron' })).toContainText('£11.00 £12.50');

  await page.route('**/api/**', (route) => route.abort());
  await expect(async () => {
    await page.clock.fastForward(600_000);
    await expect(tiles(page).filter({ hasText: 'saffron' })).not.toContainText('£11.00', { timeout: 3000 });
  }).toPass();
});

test('a first download that fails says so, and works on trying again', async ({ page }) => {
  await page.route('**/products/changes*', (route) => route.abort());
  await page.goto('/catalogue');
  await expect(page.getByText(/Could not load the catalogue|Part of the range/)).toBeVisible();
  await page.unroute('**/products/changes*');
  await expect(page.getByText(/^\d{3,} products · excl\. VAT$/)).toBeVisible();
});

test('two each of three new products take three letters and two taps apiece', async ({ page, customer }) => {
  await page.goto('/search');
  await expect(searchBox(page)).toBeFocused();
  for (const [typed, name] of [
    ['moz', /mozzarella/i],
    ['ket', /ketchup/i],
    ['nap', /napkin/i],
  ]) {
    await page.keyboard.type(typed);
    await expect(searchBox(page)).toHaveValue(typed);
    await page
      .getByRole('button', { name: new RegExp(`^Add .*${name.source}`, 'i') })
      .first()
      .tap();
    await page
      .getByRole('button', { name: new RegExp(`^Increase .*${name.source}`, 'i') })
      .first()
      .tap();
  }
  const quantities = async () => (await customer.get('/basket')).lines.map(({ qty }) => qty);
  await expect.poll(quantities).toEqual([2, 2, 2]);
});

test('a plus pressed from the keyboard keeps the focus as its stepper opens', async ({ page }) => {
  await openCatalogue(page, 'ketchup');
  const tile = tiles(page)
    .filter({ hasText: /ketchup/i })
    .first();
  await tile.getByRole('button', { name: /^Add / }).press('Enter');
  await page.keyboard.press('Enter');
  await expect(tile.getByRole('textbox')).toHaveValue('2');
});
