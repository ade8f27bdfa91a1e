import { productFinder } from '@/backend/demo/findProduct';
import { addCustomer, addProduct } from '@/backend/testing/fixtures';
import { expect, test } from './fixtures';
import { accessibilityFaults, geometryFaults } from './testing/inspectLayout';
import { signInAtTheForm } from './testing/signInForm';
import { DEMO_EMAIL } from './testing/tour';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const tiles = (page) => page.getByTestId('product-tile').filter({ visible: true });

async function rotate(page) {
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: height, height: width });
}

test('a link to a product survives signing in and reloading, and back leads Home', async ({ page, db }) => {
  const { id, name } = await addProduct(db);
  await page.goto(`/product/${id}`);
  await expect(page).toHaveURL('/sign-in');
  await signInAtTheForm(page, (await addCustomer(db)).authSubject);
  await expect(heading(page, name)).toBeVisible();
  await page.reload();
  await expect(heading(page, name)).toBeVisible();
  await expect(page.getByText('Not provided', { exact: true })).toBeVisible();
  await expect(page.getByText(/^Nutrition/)).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('a link opens an order', async ({ page, signInAs }) => {
  const [order] = (await (await signInAs(DEMO_EMAIL)).get('/orders')).items;
  await page.goto(`/order/${order.id}`);
  await expect(page.getByRole('heading', { name: order.number })).toBeVisible();
});

test("the browser's back and forward retrace tabs and pages", async ({ page, customer: _ }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Catalogue' }).click();
  await tiles(page).first().getByRole('link').press('Enter');
  await expect(heading(page, 'Allergens')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Catalogue')).toBeVisible();
  await page.goForward();
  await expect(heading(page, 'Allergens')).toBeVisible();
  await page.goBack();
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('the grid and the basket take the shape that the window calls for', async ({
  page,
  wide,
  customer: _,
}) => {
  await page.goto('/catalogue');
  await tiles(page).first().getByRole('button', { name: /^Add/ }).click();
  const columns = () =>
    tiles(page).evaluateAll((all) => new Set(all.map((tile) => tile.getBoundingClientRect().x)).size);
  expect(await columns()).toBe(wide ? 4 : 2);
  await expect(page.getByTestId('basket-pane')).toBeVisible({ visible: wide });
  await rotate(page);
  await expect(page.getByTestId('basket-pane')).toBeHidden();
  await expect(page.getByRole('button', { name: /basket.*1 line/i })).toBeVisible();
  await expect.poll(columns).toBe(wide ? 4 : 2);
});

test('rotating, changing shape and visiting a product keep the place in the grid', async ({
  page,
  wide,
  customer: _,
}) => {
  await page.goto('/catalogue');
  await tiles(page).first().hover();
  const first = await tiles(page).first().innerText();
  await page.mouse.wheel(0, 3000);
  const topTile = () =>
    tiles(page).evaluateAll((all) => {
      const onTop = (tile) => {
        const { x, y } = tile.getBoundingClientRect();
        return tile.contains(document.elementFromPoint(x + 30, y + 150));
      };
      const place = (tile) => tile.getBoundingClientRect().y * 10 + tile.getBoundingClientRect().x / 100;
      return all
        .filter(onTop)
        .sort((a, b) => place(a) - place(b))[0]
        ?.querySelector('[role=link]').textContent;
    });
  await expect(tiles(page).filter({ hasText: first })).toHaveCount(0);
  await expect.poll(topTile).toBeTruthy();
  const kept = tiles(page).filter({ hasText: await topTile() });

  await rotate(page);
  await expect(kept).toBeInViewport();
  await page.setViewportSize(wide ? { width: 390, height: 844 } : { width: 1180, height: 820 });
  await expect(kept).toBeInViewport();
  await kept.getByRole('link').click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(kept).toBeInViewport();
});

test('resizing keeps typed text and its focus, over an empty grid too', async ({
  page,
  wide,
  customer: _,
}) => {
  await page.goto('/catalogue');
  const search = page.getByRole('searchbox');
  await search.fill('zzqq');
  await expect(page.getByText('No match for “zzqq”')).toBeVisible();
  await page.setViewportSize(wide ? { width: 390, height: 844 } : { width: 1180, height: 820 });
  await expect(search).toHaveValue('zzqq');
  await expect(search).toBeFocused();
  await search.fill('chips');
  await expect(tiles(page).first()).toContainText(/chips/i);
});

test('rotating keeps the checkout step', async ({ page, signInAs }) => {
  await signInAs(DEMO_EMAIL);
  await page.goto('/');
  await page.getByRole('button', { name: /^Reorder last order.*lines/ }).click();
  await page.getByRole('button', { name: 'Checkout' }).click();
  await page.getByRole('button', { name: 'Change slot' }).click();
  await rotate(page);
  await expect(page.getByText('Step 2 of 4')).toBeVisible();
});

test('the chosen order, and the text in a page of More, are kept through a change of shape', async ({
  page,
  signInAs,
}) => {
  const [, order] = (await (await signInAs(DEMO_EMAIL)).get('/orders')).items;
  await page.setViewportSize({ width: 1180, height: 820 });
  await page.goto('/orders');
  await page.getByText(order.number, { exact: true }).click();
  await rotate(page);
  await expect(heading(page, `Order ${order.number}`)).toBeHidden();
  await rotate(page);
  await expect(heading(page, `Order ${order.number}`)).toBeVisible();

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByLabel('Business name').fill('Half typed');
  await expect(page.getByRole('button', { name: 'Saved cards' })).toBeVisible();
  await rotate(page);
  await expect(page.getByRole('button', { name: 'Saved cards' })).toBeHidden();
  await expect(page.getByLabel('Business name')).toHaveValue('Half typed');
});

test('rotating keeps the name typed for a saved basket, and going back closes its sheet', async ({
  page,
  signInAs,
}) => {
  await signInAs(DEMO_EMAIL);
  await page.goto('/');
  await page.getByRole('button', { name: /^Reorder last order.*lines/ }).click();
  await page.getByRole('button', { name: 'Save basket as…' }).click();
  await page.getByLabel('Basket name').fill('Half typed');
  await rotate(page);
  await expect(page.getByRole('heading', { name: 'Summary' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeInViewport({ ratio: 1 });
  await expect(page.getByLabel('Basket name')).toHaveValue('Half typed');
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a sheet is accessible, survives rotation, and closes on Escape with focus returned', async ({
  page,
  customer: _,
}) => {
  await page.goto('/catalogue');
  const opener = page.getByRole('button', { name: 'Filters' });
  await opener.press('Enter');
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  const done = sheet.getByRole('button', { name: /^Show/ });
  await expect(done).toBeInViewport({ ratio: 1 });
  expect([...(await geometryFaults(page)), ...(await accessibilityFaults(page))]).toEqual([]);

  await sheet.getByRole('switch', { name: 'In stock' }).press('Space');
  await rotate(page);
  await expect(sheet.getByRole('switch', { name: 'In stock' })).toBeChecked();
  await expect(done).toBeInViewport({ ratio: 1 });
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(opener).toBeFocused();
});

test('a sheet can be dragged shut by touch', async ({ page, context, customer: _ }) => {
  await page.goto('/catalogue');
  await page.getByRole('button', { name: 'Filters' }).tap();
  await heading(page, 'Filters').hover();
  const { x, y } = await heading(page, 'Filters').boundingBox();
  const browser = await context.newCDPSession(page);
  const touch = (type, touchPoints) => browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [{ x: x + 20, y: y + 10 }]);
  for (let drop = 40; drop <= 480; drop += 40) await touch('touchMove', [{ x: x + 20, y: y + drop }]);
  await touch('touchEnd', []);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the product page shows every fact, and adds and favourites', async ({ page, db, customer }) => {
  const wings = (await productFinder(db))('Halal chicken wings');
  await page.goto(`/product/${wings.id}`);
  for (const fact of [
    '10 kg',
    '£25.49 £28.99',
    'In stock',
    /^Ends /,
    'Chicken wings',
    'Frozen',
    'Nutrition per 100 g',
  ]) {
    await expect(page.getByText(fact, { exact: true }).filter({ visible: true })).toBeVisible();
  }
  await page.getByRole('textbox', { name: 'Quantity of Halal chicken wings' }).fill('12');
  await page.getByRole('button', { name: 'Add to basket' }).click();
  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await expect(page.getByText('12 in your basket')).toBeVisible();
  await expect
    .poll(async () => (await customer.get('/basket')).lines)
    .toMatchObject([{ productId: wings.id, qty: 12 }]);
  await expect
    .poll(async () => (await customer.get('/favourites')).items)
    .toMatchObject([{ productId: wings.id }]);
});
