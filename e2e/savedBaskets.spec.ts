import { changeProduct } from '@/backend/testing/fixtures';
import { basketLines, button, cutOff, isCached, quantityOf, toast } from './testing/basket';
import { expect, test } from './testing/kitchen';
import { basketOnServer } from './testing/ordering';

const TWO = [
  ['Skinny fries', 2000, 4],
  ['Frying oil', 3000, 2],
];

const plain = (lines) => lines.map(({ productId, qty }) => ({ productId, qty }));
const save = (customer, name, lines) => customer.post('/baskets/saved', { name, lines: plain(lines) });
const saved = async (customer) => (await customer.get('/baskets/saved')).items;
const names = async (customer) => (await saved(customer)).map(({ name }) => name);
const nameField = (page) => page.getByRole('textbox', { name: 'Basket name' });
const entry = (page, name) => page.getByRole('listitem').filter({ hasText: name });
const choice = (page, mode) => page.getByRole('button', { name: new RegExp(`^${mode} .*my basket`) });

async function startSaving(page, name) {
  await button(page, 'Save basket as…').click();
  await nameField(page).fill(name);
}

const openSaved = (page) => button(page, 'Saved baskets').first().click();

test('acceptance check 7: a basket saved as Friday comes back with merge', async ({
  page,
  kitchen,
  customer,
}) => {
  const [fries, oil] = await kitchen.stock(...TWO);
  await kitchen.fillBasket([fries, oil]);
  await page.goto('/basket');
  await startSaving(page, 'Friday');
  await button(page, 'Save').click();
  await button(page, 'Empty basket').click();
  await expect(page.getByRole('heading', { name: 'Your basket is empty' })).toBeVisible();
  await expect.poll(() => basketOnServer(customer)).toEqual({});

  await openSaved(page);
  await button(page, 'Load Friday').click();
  await choice(page, 'Merge').click();
  await expect(basketLines(page)).toHaveCount(2);
  await expect.poll(() => basketOnServer(customer)).toEqual({ [fries.id]: 4, [oil.id]: 2 });
});

test('from Home, each way of loading shows what it gives, and can be undone', async ({
  page,
  kitchen,
  customer,
  db,
}) => {
  const [fries, oil, salt] = await kitchen.stock(['Skinny fries', 100, 600], TWO[1], ['Table salt', 500, 1]);
  await save(customer, 'Weekend', [fries, oil]);
  await changeProduct(db, oil.id, { stockState: 'out' });
  await kitchen.fillBasket([fries, salt]);
  const outcomes = { Replace: { [fries.id]: 600 }, Merge: { [fries.id]: 999, [salt.id]: 1 } };

  for (const [mode, outcome] of Object.entries(outcomes)) {
    await page.goto('/');
    await openSaved(page);
    await expect(page.getByText('1 of 10 saved')).toBeVisible();
    await expect(entry(page, 'Weekend')).toContainText(/2 lines · £600\.00.*1 unavailable/);
    await expect(entry(page, 'Weekend')).toContainText(mode === 'Replace' ? 'Not used yet' : 'Last used');
    await button(page, 'Load Weekend').click();
    await expect(choice(page, 'Replace')).toContainText(/1 line · £600\.00\s1 line skipped/);
    await expect(choice(page, 'Merge')).toContainText(
      /2 lines · £1,004\.00\s1 line capped at 999\s1 line skipped/,
    );
    await choice(page, mode).click();
    await expect.poll(() => basketOnServer(customer)).toEqual(outcome);
    await button(toast(page, 'Frying oil'), 'Undo').click();
    await expect.poll(() => basketOnServer(customer)).toEqual({ [fries.id]: 600, [salt.id]: 1 });
  }
  expect((await saved(customer))[0].lines).toHaveLength(2);
});

test('a saved basket is edited, renamed, duplicated, updated and deleted apart from the active one', async ({
  page,
  kitchen,
  customer,
}) => {
  const [fries, oil, salt] = await kitchen.stock(...TWO, ['Table salt', 500, 1]);
  await save(customer, 'Weekend', [fries, salt]);
  await kitchen.fillBasket([oil]);
  const savedLines = async () => (await saved(customer))[0].lines;
  await page.goto('/basket');
  await openSaved(page);
  await page.getByRole('link', { name: /Weekend/ }).click();

  await button(page, 'Increase Skinny fries').click();
  await button(page, 'Remove Table salt').click();
  await button(toast(page, 'Removed Table salt'), 'Dismiss').click();
  await button(page, 'Add products').click();
  await page.getByRole('searchbox').fill(oil.sku);
  await button(page, 'Add Frying oil to basket').click();
  await button(page, 'Done').click();
  await expect.poll(savedLines).toEqual(
    plain([
      { ...fries, qty: 5 },
      { ...oil, qty: 1 },
    ]),
  );
  expect(await basketOnServer(customer)).toEqual({ [oil.id]: 2 });

  await button(page, 'Rename').click();
  await nameField(page).fill('周末 🍕');
  await nameField(page).press('Enter');
  await button(page, 'Duplicate').click();
  await button(page, 'Save').click();
  await expect.poll(() => names(customer)).toEqual(['周末 🍕', '周末 🍕 2']);
  await button(page, 'Update from basket').click();
  await expect.poll(savedLines).toEqual(plain([oil]));

  await button(page, 'Delete').click();
  await expect.poll(() => names(customer)).toEqual(['周末 🍕 2']);
  await button(toast(page, 'Deleted'), 'Undo').click();
  await expect.poll(() => names(customer)).toHaveLength(2);
});

test('a bad name gets a message, and a repeated name or the limit offers to overwrite', async ({
  page,
  kitchen,
  customer,
}) => {
  const [fries, oil] = await kitchen.stock(...TWO);
  for (let count = 0; count < 9; count++) await save(customer, `Menu ${count}`, [fries]);
  await page.goto('/basket');
  await openSaved(page);
  await button(page.getByRole('dialog'), 'Save basket as…').click();
  await expect(page.getByText('there is nothing to save')).toBeVisible();

  await kitchen.fillBasket([oil]);
  await page.reload();
  await button(page, 'Save basket as…').click();
  await expect(nameField(page)).toHaveValue(/day$/);
  for (const [name, message] of [
    ['  ', 'Enter a name'],
    ['x'.repeat(41), '40 characters or fewer'],
  ]) {
    await nameField(page).fill(name);
    await button(page, 'Save').click();
    await expect(page.getByText(message)).toBeVisible();
  }
  await nameField(page).fill(' MENU 0');
  await button(page, 'Overwrite “Menu 0”').click();
  await expect.poll(async () => (await saved(customer))[0].lines).toEqual(plain([oil]));

  await startSaving(page, 'Tenth');
  await button(page, 'Save').click();
  await startSaving(page, 'Eleventh');
  await page.getByRole('radio', { name: /Menu 3/ }).click();
  await button(page, 'Overwrite “Menu 3”').click();
  await expect
    .poll(() => names(customer))
    .toEqual(['Eleventh', ...[0, 1, 2, 4, 5, 6, 7, 8].map((count) => `Menu ${count}`), 'Tenth']);
});

test('a past order can be saved as a basket', async ({ page, kitchen, customer }) => {
  const lines = await kitchen.stock(...TWO);
  await page.goto(`/order/${(await kitchen.pastOrder(lines)).id}`);
  await page.getByRole('button', { name: /Save as/ }).click();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await saved(customer))[0]?.lines)
    .toEqual(expect.arrayContaining(plain(lines)));
});

test('offline, baskets load and save, and a save that loses the tenth place is kept with the reason', async ({
  page,
  kitchen,
  customer,
}) => {
  const [fries] = await kitchen.stock(TWO[0]);
  for (let count = 0; count < 9; count++) await save(customer, `Menu ${count}`, [fries]);
  await page.goto('/basket');
  await openSaved(page);
  await expect(entry(page, 'Menu 0')).toContainText('£80.00');
  await expect.poll(() => isCached(page, fries.id), { timeout: 60_000 }).toBe(true);
  const reconnect = await cutOff(page);
  await page.reload();
  await openSaved(page);
  await expect(entry(page, 'Menu 0')).toContainText('£80.00');

  await button(page, 'Load Menu 0').click();
  await choice(page, 'Replace').click();
  await expect(quantityOf(page, 'Skinny fries')).toHaveValue('4');
  await startSaving(page, 'Cellar');
  await button(page, 'Save').click();
  await save(customer, 'From the tablet', [fries]);
  await reconnect();
  await expect(toast(page, 'on this device only')).toBeVisible({ timeout: 40_000 });

  await openSaved(page);
  await expect(entry(page, 'Cellar')).toContainText('All 10 saved baskets are taken');
  await button(page, 'Overwrite or rename').click();
  await page.getByRole('radio', { name: /Menu 5/ }).click();
  await button(page, 'Overwrite “Menu 5”').click();
  await expect.poll(() => names(customer)).toContain('Cellar');
  await expect(entry(page, 'Cellar')).toHaveCount(1);
});
