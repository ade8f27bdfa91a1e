import { expect, test } from './fixtures';
import { button } from './testing/basket';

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
  await button(page, 'Sign out').click();
  await button(page, 'Sign in with a passkey').click();
  await expect(page.getByRole('alert')).toContainText(/passkey/);
  await expect(page).toHaveURL('/sign-in');
});
