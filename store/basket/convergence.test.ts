import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openShop } from '@/backend/features/orders/testing/shop';
import { addProducts } from '@/backend/testing/fixtures';
import { DAY_MS } from '@/domain/londonTime';
import { emptyBasket, selectBasketWaiting, setBasketQuantity } from '.';
import { networks, onServer, shownOn, syncedDevice } from './testing/baskets';

const api = await openShop();
const slot = await api.newSlot({ capacity: 10_000 });
const productIds = (await addProducts(api.db, Array(4).fill({}))).map(({ id }) => id);

const step = (weight, kind, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), device: fc.nat(5), ...fields }),
});
const steps = fc.array(
  fc.oneof(
    step(8, 'set', { productId: fc.constantFrom(...productIds), qty: fc.nat(6) }),
    step(6, 'sync', { network: fc.constantFrom('working', 'working', 'down', 'losingReplies') }),
    step(2, 'repeat', { request: fc.nat() }),
    step(2, 'relaunch'),
    step(1, 'empty'),
    step(1, 'checkout'),
  ),
  { minLength: 15, maxLength: 40, size: 'max' },
);
const skews = fc.array(fc.constantFrom(-DAY_MS, -90_000, 0, 90_000, DAY_MS), { minLength: 2, maxLength: 3 });

async function play(clockSkews, script) {
  // The buyer comes with one line in the basket.
  const customer = await api.newBuyer({ slot });
  const devices = [];
  for (const clockSkewMs of clockSkews)
    devices.push(await syncedDevice(api, customer, ['basket'], { clockSkewMs }));

  // The steps run in true order of time, so the last write here is the one that must win.
  const expected = new Map(Object.entries(await onServer(customer)));
  const requests = [];
  // Lines that a device still shows although they have been paid for. Editing those has rules of its own.
  const paidFor = new Map(devices.map((device) => [device, new Set()]));

  async function sync(device, network) {
    device.network = (deliver, { method }) => {
      if (method === 'put') requests.push(deliver);
      return networks[network](deliver);
    };
    if (await device.sync('basket')) paidFor.get(device).clear();
  }

  const actions = {
    set(device, { productId, qty }) {
      if (paidFor.get(device).has(productId) || (shownOn(device)[productId] ?? 0) === qty) return;
      device.dispatch(setBasketQuantity(productId, qty));
      expected.set(productId, qty);
    },
    empty(device) {
      if (paidFor.get(device).size > 0) return;
      for (const productId of Object.keys(shownOn(device))) expected.set(productId, 0);
      device.dispatch(emptyBasket());
    },
    sync: (device, { network }) => sync(device, network),
    repeat: (_device, { request }) => requests[request % requests.length]?.(),
    relaunch: (device) => device.launch(),
    async checkout(payer) {
      await sync(payer, 'working');
      if (Object.keys(shownOn(payer)).length === 0) return;
      const order = await customer.buy();
      expect(order.status).toBe('paid');
      for (const { productId } of order.lines) {
        expected.set(productId, 0);
        for (const device of devices) if (shownOn(device)[productId]) paidFor.get(device).add(productId);
      }
    },
  };

  for (const { kind, device, ...fields } of script) {
    api.clock.advance(5000);
    await actions[kind](devices[device % devices.length], fields);
  }
  for (const device of [...devices, ...devices]) await sync(device, 'working');

  const basket = Object.fromEntries([...expected].filter(([, qty]) => qty > 0));
  expect(await onServer(customer)).toEqual(basket);
  for (const device of devices) {
    expect(shownOn(device)).toEqual(basket);
    expect(selectBasketWaiting(device.state())).toBe(false);
  }
}

test(
  'devices with wrong clocks, on a bad network and around a checkout, converge on the latest edits',
  { timeout: 180_000 },
  () => fc.assert(fc.asyncProperty(skews, steps, play), { seed: 2027, numRuns: 30 }),
);
