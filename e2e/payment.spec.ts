import { eq } from 'drizzle-orm';
import { orders } from '@/backend/db/schema/orders';
import { DEMO_PASSCODE } from '@/domain/wire/auth';
import { checkOutWithNewCard, expectConfirmed, expectStep, payButton, typeCard } from './testing/checkout';
import { expect, test } from './testing/kitchen';

const bankPage = (page) => page.frameLocator('iframe[title="Verify your payment"]');

/** The server acts on each request, and the app never hears back. */
const loseReply = async (route) => {
  await route.fetch();
  await route.abort();
};

async function reorderAndPay(page, kitchen, card = 'visa') {
  const lines = await kitchen.readyToReorder(card);
  await page.goto('/checkout');
  await payButton(page).click();
  return lines;
}

async function expectPaidOnce(page, kitchen, pence = 20_999) {
  await expectConfirmed(page);
  expect(await kitchen.newOrders()).toMatchObject([{ status: 'paid' }]);
  expect(kitchen.charges()).toEqual([pence]);
}

test('acceptance check 8: a declined card is not saved, and a retry is offered', async ({
  page,
  kitchen,
  customer,
}) => {
  await kitchen.fillBasket(await kitchen.stock(['Basmati rice', 4000, 1]));
  await page.goto('/checkout');
  await checkOutWithNewCard(page, { card: 'declined', save: true });

  await expectStep(page, 'Payment failed');
  const [order] = await kitchen.newOrders();
  expect(order.status).toBe('payment_failed');
  await expect(page.getByText(order.payment.failureReason).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/(30:0|29:\d)\d left to pay/);
  expect((await customer.get('/payments/cards')).items).toEqual([]);

  await page.getByRole('button', { name: 'Retry with a new card' }).click();
  await typeCard(page, 'visa');
  await page.getByRole('button', { name: 'Retry: pay £40.00 with Visa 4242' }).click();
  await expectPaidOnce(page, kitchen, 4000);
});

test('a declined order counts down in Orders, and is retried from there', async ({ page, kitchen }) => {
  await kitchen.saveCard('mastercard', { lastUsedAt: new Date(0) });
  await reorderAndPay(page, kitchen, 'declined');
  await expectStep(page, 'Payment failed');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(page.getByRole('timer')).toContainText('left to pay');
  await page.getByRole('button', { name: 'Pay now' }).click();
  await page.getByRole('radio', { name: /Mastercard/ }).click();
  await page.getByRole('button', { name: /^Retry: pay/ }).click();
  await expectPaidOnce(page, kitchen);
});

test('a declined order is cancelled when its time runs out, and the basket is still there', async ({
  page,
  kitchen,
  db,
  customer,
}) => {
  await reorderAndPay(page, kitchen, 'declined');
  await expectStep(page, 'Payment failed');
  await db.update(orders).set({ payBy: new Date() }).where(eq(orders.customerId, customer.id));
  await page.reload();
  await expectStep(page, 'Order cancelled');
  await page.getByRole('button', { name: 'Back to basket' }).click();
  await expect(page.getByTestId('basket-line').filter({ visible: true })).toHaveCount(2);
});

test('a second checkout offers the unpaid order, and a changed basket can be ordered afresh', async ({
  page,
  kitchen,
}) => {
  const [fries] = await reorderAndPay(page, kitchen, 'declined');
  await expectStep(page, 'Payment failed');
  await kitchen.fillBasket([{ ...fries, qty: 5 }]);
  await kitchen.saveCard('mastercard');

  await page.goto('/checkout');
  await expect(page.getByRole('button', { name: 'Cancel that order' })).toBeVisible();
  await expect(payButton(page)).toBeHidden();
  await page.getByRole('button', { name: 'Resume payment' }).click();
  await expect(page.getByRole('button', { name: /^Retry: pay £209.99/ })).toBeVisible();
  await page.getByRole('button', { name: 'Cancel and order afresh' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();
  await page.getByRole('button', { name: 'Pay £229.99 with Mastercard 4444' }).click();

  await expectConfirmed(page);
  expect(await kitchen.newOrders()).toMatchObject([{ status: 'paid' }, { status: 'cancelled' }]);
  expect(kitchen.charges()).toEqual([22_999]);
});

test('3-D Secure is resumed after closing it, and after a relaunch', async ({ page, kitchen }) => {
  await reorderAndPay(page, kitchen, 'secure');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Verify with your bank' }).click();
  await expect(bankPage(page).getByRole('button', { name: 'Approve payment' })).toBeVisible();
  expect(kitchen.charges()).toEqual([]);

  await page.goto('/');
  await bankPage(page).getByRole('button', { name: 'Approve payment' }).click();
  await expectPaidOnce(page, kitchen);
});

test('3-D Secure refused is a failed payment', async ({ page, kitchen }) => {
  await reorderAndPay(page, kitchen, 'secure');
  await bankPage(page).getByRole('button', { name: 'Refuse payment' }).click();
  await expectStep(page, 'Payment failed');
  expect(kitchen.charges()).toEqual([]);
});

test('a double tap on Pay makes one order', async ({ page, kitchen }) => {
  await kitchen.readyToReorder();
  await page.goto('/checkout');
  await expect(payButton(page)).toBeEnabled();
  // Both land before the button can redraw as busy.
  await payButton(page).evaluate((button: HTMLElement) => [button.click(), button.click()]);
  await expectPaidOnce(page, kitchen);
});

test('lost replies to the order and to the charge end in one of each', async ({ page, kitchen }) => {
  await page.route('**/api/orders', loseReply, { times: 1 });
  await page.route('**/api/payments/charge', loseReply, { times: 1 });
  await reorderAndPay(page, kitchen);
  await expectPaidOnce(page, kitchen);
});

for (const [path, waiting] of [
  ['orders', 'Confirming your order'],
  ['payments/charge', 'Confirming payment'],
]) {
  test(`a relaunch while POST /${path} is unanswered finishes the payment`, async ({ page, kitchen }) => {
    await page.route(`**/api/${path}`, loseReply);
    await reorderAndPay(page, kitchen);
    await expect(page.getByText(waiting).filter({ visible: true })).toBeVisible();
    await page.goto('about:blank');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.goto('/');
    await expectPaidOnce(page, kitchen);
  });
}

test('a session that expires mid-payment resumes it after signing in', async ({
  page,
  kitchen,
  customer,
}) => {
  const expired = async (route) =>
    route.fulfill({ response: await route.fetch({ headers: { 'content-type': 'application/json' } }) });
  await page.route('**/api/{payments/charge,auth/refresh}', expired, { times: 2 });
  await reorderAndPay(page, kitchen);

  await page.getByRole('textbox', { name: /e-mail/i }).fill(customer.email);
  await page.keyboard.press('Enter');
  await page.getByRole('textbox', { name: /code/i }).fill(DEMO_PASSCODE);
  await expectPaidOnce(page, kitchen);
});

test('a processor that does not answer is not a decline', async ({ page, kitchen, server }) => {
  server.standIn.misbehave(() => 'lose_reply');
  await reorderAndPay(page, kitchen);
  await expectStep(page, 'Confirming payment');
  await expect(page.getByRole('button', { name: /^(Retry|Pay)/ })).toBeHidden();
  server.standIn.misbehave();
  await expectPaidOnce(page, kitchen);
});

test('a double tap on the button before Pay does not pay', async ({ page, kitchen }) => {
  await kitchen.readyToReorder();
  await page.clock.install();
  await page.goto('/checkout');
  await page.getByRole('button', { name: 'Change card' }).click();
  await page.clock.pauseAt(Date.now() + 5000);
  await page.getByRole('button', { name: 'Continue' }).click();
  const { x, y, width, height } = await payButton(page).boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await expect(page.getByRole('button', { name: 'Change card' })).toBeEnabled();
  expect(await kitchen.newOrders()).toEqual([]);

  await page.clock.resume();
  await payButton(page).click();
  await expectPaidOnce(page, kitchen);
});
