import { expect, test } from './fixtures';

const cards = (page) => page.getByRole('list', { name: 'Branches' }).getByRole('listitem');
const names = (page) => cards(page).getByRole('heading');

async function search(page, postcode) {
  await page.getByRole('searchbox', { name: 'Postcode' }).fill(postcode);
  await page.keyboard.press('Enter');
}

test('acceptance check 10: with location denied, a postcode sorts branches by distance, with today’s hours', async ({
  page,
  customer,
}) => {
  const { items: branches } = await customer.get('/branches');
  await page.goto('/branches');
  await expect(page.getByText(/^Location is off/)).toBeVisible();
  await expect(names(page)).toHaveText(branches.map(({ name }) => name).sort());

  await search(page, 'E99 1AA');
  await expect(page.getByRole('alert')).toContainText('E99 1AA');

  await search(page, 'm11ae');
  await expect(page.getByText('Nearest to M1 1AE first')).toBeVisible();
  expect((await names(page).allTextContents()).slice(0, 4)).toEqual([
    'Manchester',
    'Leeds',
    'Nottingham',
    'Birmingham',
  ]);
  const miles = (
    await cards(page)
      .getByText(/^about \d+ miles?$/)
      .allTextContents()
  ).map((text) => Number(text.split(' ')[1]));
  expect(miles).toHaveLength(branches.length);
  expect(miles).toEqual(miles.toSorted((a, b) => a - b));

  const weekday = new Date().toLocaleDateString('en-GB', { weekday: 'short', timeZone: 'Europe/London' });
  const [branchHours, telesalesHours] = {
    Sat: ['06:00–18:00', '09:00–17:00'],
    Sun: ['08:00–16:00', '16:00–23:00'],
  }[weekday] ?? ['06:00–20:00', '08:00–01:00'];
  await expect(cards(page).first()).toContainText(new RegExp(`Branch(Open|Closed)Today ${branchHours}`));
  await expect(cards(page).first()).toContainText(
    new RegExp(`Telesales(Open|Closed)Today ${telesalesHours}`),
  );
});

test('sorts by the device’s position without sending it anywhere, and maps branches with no other host', async ({
  page,
  context,
  server,
  wide,
  customer: _signedIn,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 55.8612, longitude: -4.2502 });
  const requests = [];
  page.on('request', (request) => requests.push(`${request.url()} ${request.postData()}`));
  await page.goto('/branches');
  await expect(names(page).first()).toHaveText('Glasgow');
  await expect(cards(page).first()).toContainText('3.4 miles');

  if (!wide) await page.getByRole('button', { name: 'Map' }).click();
  await expect(page.getByRole('img', { name: /^Map of branches/ })).toContainText('Belfast');
  expect(
    requests.filter(
      (request) =>
        request.includes('55.8612') || (request.startsWith('http') && !request.startsWith(server.url)),
    ),
  ).toEqual([]);
});

test('a chosen branch is saved, and the list is still there with the server unreachable', async ({
  page,
  customer,
}) => {
  await page.goto('/branches');
  await page.getByRole('button', { name: 'Make this my branch: Cardiff' }).click();
  const cardiff = cards(page).filter({ hasText: 'Coalporters Road' });
  await expect(cardiff).toContainText('Your branch');
  const { items: branches } = await customer.get('/branches');
  expect((await customer.get('/me')).defaultBranchId).toBe(
    branches.find(({ name }) => name === 'Cardiff').id,
  );

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await search(page, 'CF10 1EP');
  await expect(names(page).first()).toHaveText('Cardiff');
});

test('directions open in a tab of their own, and the app stays', async ({ page, customer: _signedIn }) => {
  await page.addInitScript(() => {
    window.open = (...asked) => void sessionStorage.setItem('opened', asked.join(' '));
  });
  await page.route(/^https:/, (route) => route.abort());
  await page.goto('/branches');
  await page.getByRole('button', { name: 'Directions to Belfast' }).click();
  expect(await page.evaluate(() => sessionStorage.getItem('opened'))).toMatch(
    /destination=54\.\d+,-5\.\d+ _blank/,
  );
  await expect(page).toHaveURL('/branches');
});

test('says when branches cannot be loaded, and recovers', async ({ page, customer: _signedIn }) => {
  await page.route('**/api/branches', (route) => route.abort());
  await page.goto('/branches');
  await expect(page.getByText('Couldn’t load branches')).toBeVisible();
  await page.unroute('**/api/branches');
  await expect(async () => {
    // The app also retries by itself, and may get there first.
    const retry = page.getByRole('button', { name: 'Try again' });
    if (await retry.isVisible()) await retry.click({ timeout: 500 });
    await expect(names(page).first()).toHaveText('Belfast', { timeout: 1000 });
  }).toPass();
});
