import { expect, type Page } from '@playwright/test';
import { TEST_CARDS, type TestCardName } from '@/backend/stand-ins/processor/testCards';

export const expectStep = (page: Page, name: string) =>
  expect(page.getByRole('heading', { name, exact: true })).toBeVisible();

export const payButton = (page: Page) => page.getByRole('button', { name: /^Pay £/ });

export const expectConfirmed = (page: Page) => expectStep(page, 'Order confirmed');

export async function continueFrom(page: Page, step: string) {
  await expectStep(page, step);
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** Types a test card into the processor's page, once that is open. */
export async function typeCard(page: Page, card: TestCardName) {
  const form = page.frameLocator('iframe[title="New card"]');
  await form.getByLabel('Card number').fill(TEST_CARDS[card].number);
  await form.getByLabel('Expiry date').fill('08/39');
  await form.getByLabel('Security code').fill('123');
  await form.getByRole('button', { name: 'Use this card' }).click();
}

/** From the payment step to the tap on Pay. */
export async function payWithNewCard(page: Page, { card = 'visa' as TestCardName, save = false } = {}) {
  await page.getByRole('radio', { name: /New card/ }).click();
  if (save) await page.getByRole('checkbox', { name: /Save this card/ }).click();
  await page.getByRole('button', { name: 'Enter card details' }).click();
  await typeCard(page, card);
  await payButton(page).click();
}

/** Takes a new customer from the first step to the tap on Pay, collecting at the earliest slot. */
export async function checkOutWithNewCard(page: Page, options?: Parameters<typeof payWithNewCard>[1]) {
  await continueFrom(page, 'Fulfilment');
  await continueFrom(page, 'Slot');
  await payWithNewCard(page, options);
}
