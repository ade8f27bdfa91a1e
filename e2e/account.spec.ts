import { eq } from 'drizzle-orm';
import { customers } from '@/backend/db/schema/customers';
import { savedCards } from '@/backend/db/schema/payments';
import { addAddress, everythingStored } from '@/backend/testing/fixtures';
import { button, cutOff, toast } from './testing/basket';
import { continueFrom, expectConfirmed, payWithNewCard } from './testing/checkout';
import { expect, test } from './testing/kitchen';
import { apiCaller } from './testing/session';
import { signInAtTheForm } from './testing/signInForm';

const signInCard = (page) => page.getByRole('heading', { name: 'Sign in to Larder' });

const moveOrder = (server, id, status) =>
  apiCaller(server.url, server.operatorKey).post(`/admin/orders/${id}/status`, { status });

async function openFromMore(page, name) {
  await page.goto('/more');
  await button(page, name).click();
}

/** Cookies, both web storages and every IndexedDB database, as one text to search. */
const everythingOnDevice = async (page) =>
  JSON.stringify([
    await page.context().storageState({ indexedDB: true }),
    await page.evaluate(() => ({ ...sessionStorage })),
  ]);

test('the profile refuses a bad field, survives a failed save, and sets the default branch', async ({
  page,
  customer,
}) => {
  await openFromMore(page, 'Business profile');
  await page.getByLabel('Business name').fill('Quay Street Deli');
  await button(page, 'Shop').click();
  await page.getByLabel('Phone').fill('123');
  await button(page, 'Save profile').click();
  await expect(page.getByRole('alert')).toContainText('Enter a UK phone number');

  await page.getByLabel('Phone').fill('0161 496 0000');
  const reconnect = await cutOff(page);
  await button(page, 'Save profile').click();
  await expect(toast(page, 'We cannot reach Larder')).toBeVisible();
  await reconnect();
  await button(page, 'Save profile').click();
  await expect(toast(page, 'Profile saved')).toBeVisible();

  await button(page, /^Default branch/).click();
  await page.getByRole('radio', { name: /^Bristol/ }).click();
  await expect(button(page, /^Default branch/)).toContainText('Bristol');
  const { items: branches } = await customer.get('/branches');
  expect(await customer.get('/me')).toMatchObject({
    businessName: 'Quay Street Deli',
    businessType: 'shop',
    phone: '0161 496 0000',
    defaultBranchId: branches.find(({ name }) => name === 'Bristol').id,
  });
});

test('an address is added as the default, edited, removed and brought back', async ({
  page,
  db,
  customer,
}) => {
  const saved = async () =>
    (await customer.get('/addresses')).items.map(({ label, line1, isDefault }) => [label, line1, isDefault]);
  await addAddress(db, customer.id, { isDefault: true });
  await openFromMore(page, 'Delivery addresses');
  await expect(button(page, 'Edit Kitchen door')).toBeVisible();

  await button(page, 'Add an address').click();
  await page.getByLabel('Name for this address').fill('Yard');
  for (const text of ['3 Dock Lane', '', 'London', 'e145ab']) {
    await page.keyboard.press('Enter');
    await expect(page.getByRole('dialog').locator('input:focus')).toHaveValue('');
    await page.keyboard.type(text);
  }
  await page.getByRole('checkbox', { name: 'Use as my default address' }).click();
  await button(page, 'Save address').click();
  await expect(page.getByText('3 Dock Lane, London, E14 5AB')).toBeVisible();

  await button(page, 'Edit Yard').click();
  await page.getByLabel('Address line 1').fill('4 Dock Lane');
  await button(page, 'Save address').click();
  await expect(page.getByText('4 Dock Lane, London')).toBeVisible();
  const both = [
    ['Yard', '4 Dock Lane', true],
    ['Kitchen door', '12 Market Row', false],
  ];
  expect(await saved()).toEqual(both);

  await button(page, 'Remove Yard').click();
  await expect.poll(saved).toEqual([['Kitchen door', '12 Market Row', true]]);
  await button(page, 'Undo').click();
  await expect.poll(saved).toEqual(both);
});

test('the alerts switch is saved, and with it off a change of status raises nothing', async ({
  page,
  kitchen,
  server,
  customer,
}) => {
  const order = await kitchen.pastOrder(await kitchen.stock(['Leeks', 900, 3]), { status: 'paid' });
  await page.goto('/more');
  await expect.poll(() => everythingOnDevice(page)).toContain(order.id);
  const alerts = page.getByRole('switch', { name: /Order alerts/ });
  await expect(alerts).toBeChecked();
  await alerts.click();
  await expect.poll(() => customer.get('/me')).toMatchObject({ notificationsEnabled: false });

  await moveOrder(server, order.id, 'picking');
  await page.reload();
  await expect(alerts).not.toBeChecked();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(page.getByText('Being picked').first()).toBeVisible();
  expect(await toast(page, order.number).count()).toBe(0);
});

test('signing out warns of an unsent change, and then wipes the device', async ({ page, customer }) => {
  await page.goto('/catalogue');
  const add = button(page, /^Add .* to basket$/).first();
  await add.waitFor();
  await cutOff(page);
  await add.click();
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 change has not reached Larder yet');
  await button(page, 'Cancel').click();
  await expect(button(page, /^Basket, 1 line/)).toBeVisible();

  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expect(signInCard(page)).toBeVisible();
  await expect.poll(async () => (await everythingOnDevice(page)).includes(customer.email)).toBe(false);
});

test('acceptance check 12: deleting signs out, removes cards and personal details, and is recorded', async ({
  page,
  db,
  server,
  kitchen,
  customer,
}) => {
  const plant = (what) => `${what} ${crypto.randomUUID().slice(0, 8)}`;
  const forDelivery = {
    businessName: plant('Diner'),
    phone: '020 7946 0731',
    line1: plant('Lane'),
    postcode: 'EN2 9QZ',
  };
  const { businessName, phone, line1, postcode } = forDelivery;
  const [basketName, otherDoor] = [plant('Basket'), plant('Door')];
  const planted = [customer.email, basketName, otherDoor, ...Object.values(forDelivery)];
  const foundIn = (text) => planted.filter((detail) => text.includes(detail));

  const lines = await kitchen.stock(['Skinny fries', 2000, 10]);
  await customer.patch('/me', { businessName, phone, postcode });
  await addAddress(db, customer.id, { line1, postcode, isDefault: true });
  await addAddress(db, customer.id, { line1: otherDoor });
  await customer.post('/baskets/saved', {
    name: basketName,
    lines: lines.map(({ productId, qty }) => ({ productId, qty })),
  });
  await kitchen.fillBasket(lines);
  await page.goto('/checkout');
  await page.getByRole('radio', { name: /^Deliver/ }).click();
  await continueFrom(page, 'Fulfilment');
  await continueFrom(page, 'Slot');
  await payWithNewCard(page, { save: true });
  await expectConfirmed(page);
  const [order] = await kitchen.newOrders();
  const cardsAtProcessor = () => server.standIn.savedCards().filter((card) => card.customer === customer.id);
  expect(cardsAtProcessor()).toHaveLength(1);
  await expect.poll(async () => foundIn(await everythingOnDevice(page))).toEqual(planted);

  await openFromMore(page, 'Delete my data');
  await expect(page.getByRole('dialog')).toContainText('keeps its delivery details until it closes');
  await button(page, 'Delete for good').click();
  await expect(signInCard(page)).toBeVisible();

  const [record] = await db.select().from(customers).where(eq(customers.id, customer.id));
  expect(record.deletionRequestedAt).toBeInstanceOf(Date);
  expect(await db.select().from(savedCards).where(eq(savedCards.customerId, customer.id))).toEqual([]);
  await expect.poll(cardsAtProcessor, { timeout: 60_000 }).toEqual([]);
  await expect.poll(async () => foundIn(await everythingOnDevice(page))).toEqual([]);
  expect(foundIn(await everythingStored(db))).toEqual(Object.values(forDelivery));

  for (const status of ['picking', 'out_for_delivery', 'completed'])
    await moveOrder(server, order.id, status);
  expect(foundIn(await everythingStored(db))).toEqual([]);
  await signInAtTheForm(page, customer.email);
  await expect(page.getByLabel('Business name')).toHaveValue('');
});
