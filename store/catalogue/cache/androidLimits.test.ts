import { expect, test } from 'vitest';
import { addGeneratedProducts } from '@/backend/features/catalogue/testing/range';
import { startTestApi } from '@/backend/testing/api';
import { selectCatalogueStatus, selectProduct } from '..';
import { addAllToBasket, addToBasket, selectBasketLines } from '../../basket';
import { createTestDevice } from '../../testing/device';

const MB = 1024 * 1024;
const api = await startTestApi();
const range = await addGeneratedProducts(api.db, 21_550);
const lines = range.slice(0, 200).map(({ id }) => ({ productId: id, qty: 2 }));

const sizeOf = (texts) => [...texts].reduce((bytes, text) => bytes + Buffer.byteLength(text), 0);

/** A device whose storage refuses an entry over 2 MB, or anything that takes the total past `room`. */
async function cappedDevice(room) {
  const device = Object.assign(createTestDevice(api), { room, written: 0 });
  device.stored.set = (key, text) => {
    const others = [...device.stored].filter(([other]) => other !== key).map(([, value]) => value);
    if (sizeOf([text]) > 2 * MB || sizeOf([...others, text]) > device.room)
      throw new Error('database or disk is full');
    device.written += sizeOf([text]);
    return Map.prototype.set.call(device.stored, key, text);
  };
  await device.signIn(await api.newCustomer());
  await device.sync('catalogue');
  return device;
}

const missing = (device) => range.filter(({ id }) => !selectProduct(device.state(), id)).length;

test('21,550 products fit in half of the 6 MB, and a basket tap writes under 50 KB', async () => {
  const device = await cappedDevice(6 * MB);
  expect(sizeOf(device.stored.values())).toBeLessThan(3 * MB);
  device.dispatch(addAllToBasket(lines));
  await device.sync('basket');
  await device.sync('catalogue');
  device.network = () => undefined;
  await device.launch();
  await device.sync('catalogue');
  expect(missing(device)).toBe(0);

  device.written = 0;
  device.dispatch(addToBasket(range[500].id, 1));
  await device.sync('catalogue');
  expect(device.written).toBeGreaterThan(0);
  expect(device.written).toBeLessThan(50_000);
});

test('in a full store the range gives way to the basket, and comes back later', async () => {
  const device = await cappedDevice(6 * MB);
  device.room = sizeOf(device.stored.values());
  device.network = () => undefined;
  device.dispatch(addAllToBasket(lines));
  await device.sync('catalogue');

  await device.launch();
  expect(selectBasketLines(device.state())).toHaveLength(200);
  expect(lines.filter(({ productId }) => !selectProduct(device.state(), productId))).toEqual([]);
  await device.sync('catalogue');
  expect(missing(device)).toBeGreaterThan(0);
  expect(selectCatalogueStatus(device.state())).toBe('error');

  device.network = (deliver) => deliver();
  await device.sync('catalogue');
  expect(missing(device)).toBe(0);
});

test('a range too large to store still works until the app closes', async () => {
  const device = await cappedDevice(1 * MB);
  expect(missing(device)).toBe(0);
  await device.launch();
  await device.sync('catalogue');
  expect(missing(device)).toBe(0);
});
