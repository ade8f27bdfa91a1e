import { expectConfirmed, payButton } from './testing/checkout';
import { expect, test } from './testing/kitchen';
import { basketOnServer, swipe } from './testing/ordering';

const MOST_ACTIONS = 50;
const NEW_PRODUCTS = [
  ['moz', 'Mozzarella block'],
  ['ket', 'Tomato ketchup'],
  ['nap', 'Black cocktail napkins 24 cm'],
];

/** The page does the counting, so that nothing the script does is left out. A swipe is one touch. */
function countTouchesAndKeys() {
  window.actions = 0;
  for (const type of ['pointerdown', 'keydown']) addEventListener(type, () => window.actions++, true);
}

/** Leaves every call to the server unanswered until the returned function is called. */
async function stallNetwork(page) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/api/**', (route) => released.then(() => route.continue()));
  return release;
}

async function scrollTo(page, target) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 3, height / 2);
  await expect(async () => {
    if (!(await target.isVisible())) await page.mouse.wheel(0, 200);
    await expect(target).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 20_000 });
  await target.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('a 60-line order is repeated, changed in 18 places and paid in 50 actions or fewer', async ({
  page,
  customer,
  kitchen,
}, { project }) => {
  const lines = await kitchen.stock(
    ...Array.from({ length: 60 }, (_, n) => [`Weekly line ${n + 101}`, 1000, 4]),
  );
  await kitchen.pastOrder(lines);
  await kitchen.saveCard();
  // Spread through the order: five to raise by two, five to lower by two and five to drop.
  const wanted = lines.map((line, n) => ({ ...line, qty: n % 4 === 0 ? [6, 2, 0][(n / 4) % 3] : 4 }));
  const button = (name) => page.getByRole('button', { name, exact: true });

  await page.goto('/');
  // A returning customer's device already holds the range.
  await button('Search products or SKU').tap();
  for (const [letters, name] of NEW_PRODUCTS) {
    await page.getByRole('searchbox').fill(letters);
    await expect(button(`Add ${name} to basket`)).toBeVisible();
  }
  await button('Back').tap();
  const reorder = page.getByRole('button', { name: /Reorder last order.*60 lines/ });
  await expect(reorder).toBeVisible();
  await page.evaluate(countTouchesAndKeys);
  const releaseNetwork = await stallNetwork(page);

  await reorder.tap();
  await expect(page.getByRole('link', { name: lines[0].name })).toBeVisible();
  for (const { name, qty } of wanted.filter((line) => line.qty !== 4)) {
    const row = page.getByRole('link', { name });
    await scrollTo(page, row);
    if (qty === 0) {
      await swipe(page, row, -150);
      await expect(row).toBeHidden();
    } else {
      const step = button(`${qty > 4 ? 'Increase' : 'Decrease'} ${name}`);
      await step.tap();
      await step.tap();
    }
  }

  await button('Search to add a product').tap();
  await expect(page.getByRole('searchbox')).toBeFocused();
  for (const [letters, name] of NEW_PRODUCTS) {
    await page.keyboard.type(letters);
    await button(`Add ${name} to basket`).tap();
    await button(`Increase ${name}`).tap();
  }
  await button('Back').tap();
  await expect(page.getByText('58 lines').filter({ visible: true }).first()).toBeVisible();
  expect(await basketOnServer(customer)).toEqual({});

  releaseNetwork();
  await expect
    .poll(async () => Object.keys(await basketOnServer(customer)), { timeout: 40_000 })
    .toHaveLength(58);
  await button('Checkout').tap();
  await payButton(page).tap();
  await expectConfirmed(page);

  const [order] = await kitchen.newOrders();
  expect(order.status).toBe('paid');
  expect(Object.fromEntries(order.lines.map(({ nameSnapshot, qty }) => [nameSnapshot, qty]))).toEqual(
    Object.fromEntries([
      ...wanted.filter(({ qty }) => qty > 0).map(({ name, qty }) => [name, qty]),
      ...NEW_PRODUCTS.map(([, name]) => [name, 2]),
    ]),
  );
  const actions = await page.evaluate(() => window.actions);
  console.log(`Home to paid on a ${project.name}: ${actions} taps, swipes and keystrokes`);
  expect(actions).toBeLessThanOrEqual(MOST_ACTIONS);
});
