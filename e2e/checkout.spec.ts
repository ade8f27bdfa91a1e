import { eq, sql } from 'drizzle-orm';
import { slots } from '@/backend/db/schema/branches';
import { TEST_CARDS } from '@/backend/stand-ins/processor/testCards';
import { addAddress, addPromotion, changeProduct, everythingStored } from '@/backend/testing/fixtures';
import { londonTimeOfDay } from '@/domain/londonTime';
import {
  checkOutWithNewCard,
  continueFrom,
  expectConfirmed,
  expectStep,
  payButton,
  payWithNewCard,
} from './testing/checkout';
import { expect, test } from './testing/kitchen';
import { basketOnServer } from './testing/ordering';

const totalsRow = (page, label) =>
  page
    .getByText(label, { exact: true })
    .filter({ visible: true })
    .last()
    .locator('xpath=ancestor::div[contains(., "£")][1]');

/** Taps Pay, and runs `change` just before the order reaches the server. */
async function payAsThingsChange(page, change) {
  await page.route(
    '**/api/orders',
    async (route) => {
      await change(route.request().postDataJSON());
      await route.continue();
    },
    { times: 1 },
  );
  await payButton(page).click();
}

test('acceptance check 4: a £120 basket cannot be delivered', async ({ page, kitchen }) => {
  await kitchen.fillBasket(await kitchen.stock(['Plain flour', 1200, 10]));
  await page.goto('/checkout');
  const deliver = page.getByRole('radio', { name: /Deliver/ });
  await expect(deliver).toContainText('Spend £30.00 more');
  await expect(deliver).toBeDisabled();
});

test('acceptance check 5: a £260 basket is delivered free', async ({ page, kitchen, db }) => {
  const lines = await kitchen.stock(['Rump steak', 2000, 10], ['Cola cans', 1500, 4, { vatRate: 0.2 }]);
  await kitchen.pastOrder(lines);
  await kitchen.saveCard();
  await addPromotion(db, lines[0].id, 1800);
  await addPromotion(db, lines[1].id, 1299);
  await kitchen.fillBasket(lines);
  await page.goto('/checkout');

  await expectStep(page, 'Review');
  await expect(page.getByText('Deliver to Kitchen door')).toBeVisible();
  await expect(totalsRow(page, 'Subtotal')).toContainText('£260.00');
  await expect(totalsRow(page, 'Promotion savings')).toContainText('−£28.04');
  await expect(totalsRow(page, 'VAT')).toContainText('£10.39');
  await expect(totalsRow(page, 'Delivery')).toContainText('£0.00');
  await expect(totalsRow(page, 'Total')).toContainText('£242.35');
  await payButton(page).click();
  await expectConfirmed(page);
  expect(kitchen.charges()).toEqual([24_235]);
});

test('a repeat order is three taps from Home', async ({ page, kitchen, customer }) => {
  await kitchen.pastOrder(await kitchen.stock(['Skinny fries', 2000, 4], ['Frying oil', 3000, 4]));
  await kitchen.saveCard();
  await page.goto('/');

  await page.getByRole('button', { name: /Reorder last order/ }).click();
  await page.getByRole('button', { name: 'Checkout' }).click();
  await expect(page.getByText('08:00–10:00, your usual time')).toBeVisible();
  await page.getByRole('button', { name: 'Pay £209.99 with Visa 4242' }).click();

  await expectConfirmed(page);
  const [order] = await kitchen.newOrders();
  expect(order).toMatchObject({ status: 'paid', fulfilment: 'deliver', lineCount: 2 });
  await expect(page.getByText(order.number, { exact: true })).toBeVisible();
  expect(kitchen.charges()).toEqual([20_999]);
  expect(await basketOnServer(customer)).toEqual({});

  await page.getByRole('button', { name: 'View order' }).click();
  await expectStep(page, `Order ${order.number}`);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /Reorder last order/ })).toBeVisible();
});

test("a new customer's first order adds an address and a card, whose number we never see", async ({
  page,
  kitchen,
  db,
  server,
  context,
}) => {
  const sent = [];
  page.on('request', (request) => {
    if (request.url().startsWith(server.url)) sent.push(request.url(), request.postData(), request.headers());
  });
  await kitchen.fillBasket(await kitchen.stock(['Basmati rice', 4000, 4]));
  await page.goto('/checkout');

  await page.getByRole('radio', { name: /Deliver/ }).click();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
  await page.getByRole('button', { name: 'Add an address' }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel(/line 1|first line/i).fill('3 Mill Lane');
  await sheet.getByLabel(/town/i).fill('London');
  await sheet.getByRole('button', { name: /^Save/ }).click();
  await expect(page.getByRole('radio', { name: /3 Mill Lane, E1 4AB/ })).toBeChecked();
  await continueFrom(page, 'Fulfilment');
  await page.getByRole('radiogroup', { name: 'Day', exact: true }).getByRole('radio').nth(2).click();
  await page.getByRole('radio', { name: /^08:00/ }).click();
  await continueFrom(page, 'Slot');
  await payWithNewCard(page, { card: 'mastercard', save: true });
  await expectConfirmed(page);

  const [order] = await kitchen.newOrders();
  expect(order).toMatchObject({ status: 'paid', totalPence: 16_999, address: { line1: '3 Mill Lane' } });
  expect(londonTimeOfDay(order.slotStart)).toBe('08:00');

  const { origins } = await context.storageState({ indexedDB: true });
  const device = origins.filter(({ origin }) => origin === server.url);
  await expect.poll(() => page.evaluate(() => localStorage.getItem('larder.cards'))).toContain('4444');
  const number = new RegExp(TEST_CARDS.mastercard.number.replaceAll(' ', '(\\W|%20)?'));
  expect(JSON.stringify(sent)).toContain('newCard');
  for (const seen of [sent, device, await everythingStored(db)])
    expect(JSON.stringify(seen)).not.toMatch(number);
});

test('acceptance check 9: a card saved by paying shows in Account and can be removed', async ({
  page,
  kitchen,
  customer,
}) => {
  await kitchen.fillBasket(await kitchen.stock(['Basmati rice', 4000, 1]));
  await page.goto('/checkout');
  await checkOutWithNewCard(page, { save: true });
  await expectConfirmed(page);

  await page.getByRole('button', { name: 'Back to Home' }).click();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByText('Saved cards').click();
  await page.getByRole('button', { name: 'Remove Visa ending 4242' }).click();
  await page.getByRole('button', { name: 'Remove card' }).click();
  await expect(page.getByText('No saved cards')).toBeVisible();
  expect((await customer.get('/payments/cards')).items).toEqual([]);
});

test('an address that no branch covers cannot be delivered to', async ({ page, kitchen, db, customer }) => {
  await addAddress(db, customer.id, { postcode: 'TR1 1AA' });
  await kitchen.fillBasket(await kitchen.stock(['Basmati rice', 4000, 4]));
  await page.goto('/checkout');
  const deliver = page.getByRole('radio', { name: /Deliver/ });
  await expect(deliver).toContainText("We don't deliver here yet – collect instead");
  await expect(deliver).toBeDisabled();
});

test('an expired card is disabled, and the step survives rotation and the choice a reload', async ({
  page,
  kitchen,
  viewport,
}) => {
  await kitchen.readyToReorder();
  await kitchen.saveCard('mastercard', { expYear: 2020 });
  await page.goto('/checkout');
  await expect(page.getByRole('radio', { name: /Mastercard ending 4444.*Expired/ })).toBeDisabled();
  await page.getByRole('radio', { name: /Visa ending 4242/ }).click();
  await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await continueFrom(page, 'Payment');
  await expectStep(page, 'Review');
  await page.reload();
  await expect(payButton(page)).toHaveText(/Visa 4242/);
});

test('a slot that fills returns to the slot step and keeps the other choices', async ({
  page,
  kitchen,
  db,
}) => {
  await kitchen.readyToReorder();
  await kitchen.saveCard('mastercard', { lastUsedAt: new Date(0) });
  await page.goto('/checkout');
  await page.getByRole('button', { name: 'Change card' }).click();
  await page.getByRole('radio', { name: /Mastercard/ }).click();
  await continueFrom(page, 'Payment');
  await payAsThingsChange(page, ({ slotId }) =>
    db
      .update(slots)
      .set({ booked: sql`capacity` })
      .where(eq(slots.id, slotId)),
  );

  await expect(page.getByText(/08:00–10:00 is no longer available/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
  expect(await kitchen.newOrders()).toEqual([]);
  await page
    .getByRole('radio', { name: /^\d\d:\d\d/ })
    .last()
    .click();
  await continueFrom(page, 'Slot');
  await page.getByRole('button', { name: 'Pay £209.99 with Mastercard 4444' }).click();
  await expectConfirmed(page);
});

test('price changes that cancel out are still shown and confirmed', async ({ page, kitchen, db }) => {
  const [fries, oil] = await kitchen.readyToReorder();
  await page.goto('/checkout');
  await payAsThingsChange(page, async () => {
    await changeProduct(db, fries.id, { unitPricePence: 2100 });
    await changeProduct(db, oil.id, { unitPricePence: 2900 });
  });

  await expect(page.getByText('£20.00 → £21.00')).toBeVisible();
  await expect(page.getByText('£30.00 → £29.00')).toBeVisible();
  await expect(payButton(page)).toBeHidden();
  expect(await kitchen.newOrders()).toEqual([]);
  await page.getByRole('button', { name: 'Accept new prices' }).click();
  await payButton(page).click();
  await expectConfirmed(page);
  expect(kitchen.charges()).toEqual([20_999]);
});

test('a line that sells out is named and must be removed', async ({ page, kitchen, db }) => {
  await kitchen.readyToReorder();
  const [limes] = await kitchen.stock(['Persian limes', 500, 1]);
  await kitchen.fillBasket([limes]);
  await page.goto('/checkout');
  await payAsThingsChange(page, () => changeProduct(db, limes.id, { stockState: 'out' }));

  await expect(page.getByRole('alert').filter({ hasText: 'Persian limes' })).toContainText('Out of stock');
  await page.getByRole('button', { name: 'Remove unavailable line' }).click();
  await payButton(page).click();
  await expectConfirmed(page);
  expect(kitchen.charges()).toEqual([20_999]);
});

test("another device's edit is shown before it is paid for", async ({ page, kitchen }) => {
  const [fries] = await kitchen.readyToReorder();
  await page.goto('/checkout');
  await payAsThingsChange(page, () => kitchen.fillBasket([{ ...fries, qty: 5 }]));

  await expect(page.getByText('Your basket was changed on another device')).toBeVisible();
  expect(kitchen.charges()).toEqual([]);
  await page.getByRole('button', { name: 'Pay £229.99 with Visa 4242' }).click();
  await expectConfirmed(page);
});

test('going offline blocks Pay until the connection returns', async ({ page, kitchen, context }) => {
  await kitchen.readyToReorder();
  await page.goto('/checkout');
  await expect(payButton(page)).toBeEnabled();
  await context.setOffline(true);
  await expect(page.getByText('Checkout needs a connection')).toBeVisible();
  await expect(payButton(page)).toBeDisabled();
  await context.setOffline(false);
  await expect(payButton(page)).toBeEnabled();
});

test('slots that did not load give one banner, which tries again', async ({ page, kitchen }) => {
  await kitchen.readyToReorder();
  await page.goto('/checkout');
  await expect(payButton(page)).toBeEnabled();
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  const tryAgain = page.getByRole('button', { name: 'Try again' });
  await expect(tryAgain).toBeVisible();
  await expect(page.getByText('Checkout needs a connection')).toBeVisible();
  await expect(page.getByText('We could not load the slots')).toHaveCount(0);
  await expect(page.getByText('Your slot did not load')).toBeVisible();
  const slotDone = page.getByRole('button', { name: 'Step 2: Slot, done' });
  await expect(slotDone).toHaveCount(0);

  await page.unrouteAll();
  await tryAgain.click();
  await expect(payButton(page)).toBeEnabled();
  await expect(slotDone).toBeVisible();
});

test('rotating keeps what is typed on the card page', async ({ page, kitchen, viewport }) => {
  await kitchen.readyToReorder();
  await page.goto('/checkout');
  await page.getByRole('button', { name: 'Change card' }).click();
  await page.getByRole('radio', { name: /New card/ }).click();
  await page.getByRole('button', { name: 'Enter card details' }).click();
  const expiry = page.frameLocator('iframe').getByLabel('Expiry date');
  await expiry.fill('08/39');
  await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await expect(page.getByRole('region', { name: 'Your order' })).toHaveCount(0);
  await expect(expiry).toHaveValue('08/39');
});
