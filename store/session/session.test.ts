import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { sessions } from '@/backend/db/schema/auth';
import { startTestApi } from '@/backend/testing/api';
import { addAddress } from '@/backend/testing/fixtures';
import { DAY_MS, HOUR_MS } from '@/domain/londonTime';
import { deleteMyData, selectAddresses } from '../account';
import { selectOffline } from '../connection';
import { createTestDevice } from '../testing/device';
import { selectSessionStage, signOut } from '.';

const api = await startTestApi();

async function signedInDevice(options = {}) {
  const customer = await api.newCustomer({ businessName: 'Planted Name' });
  await addAddress(api.db, customer.id, { line1: 'Planted Street' });
  const device = await createTestDevice(api, options).signIn(customer);
  await device.sync('account');
  await device.app.services.flush();
  return Object.assign(device, {
    customer,
    stage: () => selectSessionStage(device.state()),
    storedText: () => [...device.stored.values()].join(),
  });
}

describe('refreshing', () => {
  test('ten parallel 401s share one refresh', async () => {
    const device = await signedInDevice();
    const urls = [];
    device.network = (deliver, { url }) => (urls.push(url), deliver());
    api.clock.advance(HOUR_MS);
    const replies = await Promise.all(Array.from({ length: 10 }, () => device.app.services.http.get('/me')));
    expect(replies.map(({ status }) => status)).toEqual(Array(10).fill(200));
    expect(urls.filter((url) => url === '/auth/refresh')).toHaveLength(1);
  });

  test.each([
    ['a lost reply', (deliver) => deliver().then(() => undefined)],
    ["a proxy's 502", async () => ({ status: 502, headers: {}, data: 'Bad gateway' })],
    ["a Wi-Fi sign-in page's 401", async () => ({ status: 401, headers: {}, data: '<html>' })],
    ["a Wi-Fi sign-in page's 200", async () => ({ status: 200, headers: {}, data: '<html>' })],
  ])('%s signs nobody out, and the next call that works clears the offline bar', async (_name, fault) => {
    const device = await signedInDevice();
    api.clock.advance(HOUR_MS);
    device.network = (deliver, { url }) => (url === '/auth/refresh' ? fault(deliver) : deliver());
    await expect(device.app.services.http.get('/me')).rejects.toThrow('cannot reach');
    expect([device.stage(), selectOffline(device.state())]).toEqual(['ready', true]);
    device.network = (deliver) => deliver();
    expect(await device.sync('account')).toBe(true);
    expect(selectOffline(device.state())).toBe(false);
  });

  test("a refusal returns to sign-in and keeps the customer's data for them alone", async () => {
    const device = await signedInDevice();
    await api.db.delete(sessions);
    await device.sync('account');
    expect(device.stage()).toBe('signedOut');
    await device.signIn(device.customer);
    expect(device.storedText()).toContain('Planted Street');
    await device.signIn(await api.newCustomer());
    expect(device.storedText()).not.toContain('Planted');
  });
});

test('a reply that arrives after signing out is dropped', async () => {
  const device = await signedInDevice();
  const next = await api.newCustomer();
  let switched;
  device.network = async (deliver, { url }) => {
    const reply = await deliver();
    if (url === '/me') await (switched ??= device.dispatch(signOut()).then(() => device.signIn(next)));
    return reply;
  };
  await expect(device.app.services.http.get('/me')).rejects.toMatchObject({
    failure: { code: 'signed_out' },
  });
  expect(device.stage()).toBe('ready');
});

test('deleting wipes the device even when the reply is lost, and other devices when they next connect', async () => {
  const device = await signedInDevice();
  const other = await createTestDevice(api).signIn(device.customer);
  device.network = (deliver) => deliver().then(() => undefined);
  await expect(device.dispatch(deleteMyData())).rejects.toThrow();
  device.network = (deliver) => deliver();
  await device.dispatch(deleteMyData());
  expect(device.storedText()).not.toContain('Planted');
  await other.sync('account');
  expect(other.state().session).toMatchObject({ customer: null, signedIn: false });
});

test("a device a day fast takes the server's time, and keeps it through a relaunch", async () => {
  const device = await (await signedInDevice({ clockSkewMs: DAY_MS })).launch();
  expect(Math.abs(device.app.services.now() - api.clock.now())).toBeLessThan(1000);
  expect(device.storedText()).not.toContain((await device.app.services.tokens.read()).refreshToken);
});

test('syncing recovers by itself when the server comes back', async () => {
  const device = await signedInDevice();
  await addAddress(api.db, device.customer.id);
  device.network = async () => undefined;
  device.app.resume();
  onTestFinished(device.app.pause);
  await vi.waitUntil(() => selectOffline(device.state()), 20_000);
  device.network = (deliver) => deliver();
  await vi.waitFor(() => expect(selectAddresses(device.state())).toHaveLength(2), 20_000);
});
