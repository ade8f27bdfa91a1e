import { eq } from 'drizzle-orm';
import { customers } from '@/backend/db/schema/customers';
import { savedCards } from '@/backend/db/schema/payments';
import { addAddress, everythingStored } from '@/backend/testing/fixtures';
import { expect, test } from './fixtures';
import { signInAtTheForm } from './testing/signInForm';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const signInCard = (page) => page.getByRole('heading', { name: 'Sign in to Larder' });

test('a new customer signs in, after a dead connection and a wrong code, and registers', async ({ page }) => {
  await page.goto('/');
  await page.route('**/api/auth/otp/request', (route) => route.abort(), { times: 1 });
  await page.getByLabel('E-mail').fill(`${crypto.randomUUID()}@example.com`);
  await button(page, 'Send code').click();
  await button(page, 'Try again').click();
  await page.getByLabel('Code', { exact: true }).fill('000000');
  await expect(page.getByText('That code is not right')).toBeVisible();
  await page.getByLabel('Code', { exact: true }).fill('123456');
  await page.getByLabel('Business name').fill('Corner Café');
  await button(page, 'Café').click();
  await page.getByLabel('Postcode').fill('e14ab');
  await page.getByLabel('Phone').fill('020 7946 0123');
  await button(page, 'Start ordering').click();
  await expect(page.getByRole('button', { name: /Start from favourites/ })).toBeVisible();
});

test('a passkey is added, signs in and is removed', async ({ page, customer }) => {
  const browser = await page.context().newCDPSession(page);
  await browser.send('WebAuthn.enable');
  await browser.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await page.goto('/account/passkeys');
  await button(page, 'Add a passkey').click();
  const remove = page.getByRole('button', { name: /^Remove Passkey added/ });
  await expect(remove).toBeVisible();

  await page.goto('/more');
  await button(page, 'Sign out').click();
  await button(page, 'Sign in with a passkey').click();
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();

  await page.goto('/account/passkeys');
  await remove.click();
  await button(page, 'Remove passkey').click();
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await page.goto('/more');
  await expect(page.getByText(customer.email).first()).toBeVisible();
});

test('acceptance check 12: deleting signs out, removes cards and personal details, and is recorded', async ({
  page,
  db,
  server,
  customer,
}) => {
  const planted = `Planted ${crypto.randomUUID()}`;
  await customer.patch('/me', { businessName: planted });
  await addAddress(db, customer.id, { line1: planted });
  await db
    .insert(savedCards)
    .values({ customerId: customer.id, lastUsedAt: new Date(), ...server.standIn.saveTestCard(customer.id) });
  const onDevice = () => page.evaluate(() => JSON.stringify(localStorage));
  await page.goto('/more');
  await expect.poll(onDevice).toContain(planted);

  await button(page, 'Delete my data').click();
  await button(page, 'Delete for good').click();
  await expect(signInCard(page)).toBeVisible();

  expect(await db.select().from(savedCards).where(eq(savedCards.customerId, customer.id))).toEqual([]);
  const [record] = await db.select().from(customers).where(eq(customers.id, customer.id));
  expect(record.deletionRequestedAt).toBeInstanceOf(Date);
  for (const detail of [planted, customer.email]) {
    expect((await everythingStored(db)).includes(detail)).toBe(false);
    await expect.poll(onDevice).not.toContain(detail);
  }
  await signInAtTheForm(page, customer.email);
  await expect(page.getByLabel('Business name')).toHaveValue('');
});
