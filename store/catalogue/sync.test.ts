import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { addGeneratedProducts, backUpProducts } from '@/backend/features/catalogue/testing/range';
import { startTestApi } from '@/backend/testing/api';
import { addProduct, addPromotion, changeProduct } from '@/backend/testing/fixtures';
import {
  selectCatalogueStatus,
  selectLivePromotions,
  selectPrice,
  selectProduct,
  selectProductDetail,
  viewProduct,
} from '.';
import { addToBasket } from '../basket';
import { toggleFavourite } from '../favourites';
import { signOut } from '../session';
import { createTestDevice } from '../testing/device';
import { findProducts } from './finding';
import { keepCatalogue } from './keepCatalogue';

const api = await startTestApi();
const { db } = api;
const range = await addGeneratedProducts(db, 2500);

const OFFLINE = () => undefined;
const ONLINE = (deliver) => deliver();
const newDevice = async (customer) => createTestDevice(api).signIn(customer ?? (await api.newCustomer()));
const search = (device, query) =>
  findProducts(device.state().catalogue.shelves, { query, ownIds: [], limit: 9 }).products.map(
    ({ name }) => name,
  );

async function syncedDevice() {
  const device = await newDevice();
  expect(await device.sync('catalogue')).toBe(true);
  return device;
}

async function relaunchOffline(device) {
  device.network = OFFLINE;
  await device.launch();
}

/** Lets `pages` of the feed through and then loses the signal. Gives the addresses asked for. */
function loseSignalAfter(device, pages) {
  const urls = [];
  device.network = (deliver, { url }) => {
    urls.push(url);
    return urls.filter((asked) => asked.endsWith('changes')).length > pages ? undefined : deliver();
  };
  return urls;
}

describe('syncing', () => {
  test('the range can be searched offline after a relaunch', async () => {
    await addProduct(db, { name: 'Quince paste' });
    const device = await syncedDevice();
    await relaunchOffline(device);

    expect(await device.sync('catalogue')).toBe(false);
    expect(selectCatalogueStatus(device.state())).toBe('ready');
    expect(range.filter(({ id }) => !selectProduct(device.state(), id))).toEqual([]);
    expect(search(device, 'quinse')).toEqual(['Quince paste']);
  });

  test('a change rewrites one chunk, and nothing new costs one request', async () => {
    const device = await syncedDevice();
    const untouched = selectPrice(device.state(), range[1].id);
    const before = new Map(device.stored);
    await changeProduct(db, range[0].id, { unitPricePence: 4321 });
    await device.sync('catalogue');

    expect(selectPrice(device.state(), range[0].id).unitPricePence).toBe(4321);
    expect(selectPrice(device.state(), range[1].id)).toBe(untouched);
    const rewritten = [...device.stored].filter(
      ([key, text]) => key.includes('range') && before.get(key) !== text,
    );
    expect(rewritten).toHaveLength(1);

    const urls = loseSignalAfter(device, Infinity);
    await device.sync('catalogue');
    expect(urls).toEqual(['/products/changes']);
  });

  test('an interrupted download carries on after a relaunch', async () => {
    const device = await newDevice();
    loseSignalAfter(device, 2);
    await device.sync('catalogue');
    expect(selectCatalogueStatus(device.state())).toBe('error');

    await device.launch();
    loseSignalAfter(device, 1);
    expect(await device.sync('catalogue')).toBe(true);
    expect(range.filter(({ id }) => !selectProduct(device.state(), id))).toEqual([]);
  });

  test('a damaged chunk is downloaded again', async () => {
    const device = await syncedDevice();
    device.stored.set(
      [...device.stored.keys()].find((key) => key.includes('range')),
      '{"labels":[',
    );
    await device.launch();
    await device.sync('catalogue');
    expect(range.filter(({ id }) => !selectProduct(device.state(), id))).toEqual([]);
  });

  test('what a restored database has lost leaves the device too', async () => {
    const kept = await addProduct(db, { name: 'Damson jam' });
    const restore = await backUpProducts(db);
    await changeProduct(db, kept.id, { name: 'Damson jelly' });
    await addProduct(db, { name: 'Damson gin' });
    const device = await syncedDevice();
    await restore();
    await device.sync('catalogue');
    expect(search(device, 'damson')).toEqual(['Damson jam']);

    await relaunchOffline(device);
    await device.sync('catalogue');
    expect(search(device, 'damson')).toEqual(['Damson jam']);
  });
});

describe("the customer's own products", () => {
  async function deviceWithFavourite(product) {
    const device = await syncedDevice();
    device.dispatch(toggleFavourite(product.id));
    await device.sync('favourites');
    await device.sync('catalogue');
    return device;
  }

  test('arrive on a new device before any of the range', async () => {
    const { customer } = (await deviceWithFavourite(range[7])).state().session;
    const device = await newDevice(customer);
    loseSignalAfter(device, 0);
    await device.sync('favourites');
    await device.sync('catalogue');
    expect(selectProduct(device.state(), range[7].id).name).toBe(range[7].name);
  });

  test('are there at first paint, before the range is read', async () => {
    const device = await deviceWithFavourite(range[7]);
    device.dispatch(addToBasket(range[8].id, 1));
    await device.sync('catalogue');
    await relaunchOffline(device);
    const held = [7, 8, 9].map((at) => selectProduct(device.state(), range[at].id)?.name);
    expect(held).toEqual([range[7].name, range[8].name, undefined]);
  });

  test('keep current detail offline, as do viewed ones', async () => {
    const device = await deviceWithFavourite(range[7]);
    await device.dispatch(viewProduct(range[8].id));
    await changeProduct(db, range[7].id, { ingredients: 'Now with celery' });
    await device.sync('catalogue');
    await relaunchOffline(device);
    await device.sync('catalogue');

    const outcomes = await Promise.all([7, 8, 9].map((at) => device.dispatch(viewProduct(range[at].id))));
    expect(outcomes).toEqual(['ready', 'ready', 'offline']);
    expect(selectProductDetail(device.state(), range[7].id).ingredients).toBe('Now with celery');
    device.network = ONLINE;
    expect(await device.dispatch(viewProduct('not-a-product'))).toBe('missing');
  });

  test('leave the device on signing out', async () => {
    const device = await deviceWithFavourite(range[7]);
    const holders = () =>
      [...device.stored].filter(([key, text]) => !key.includes('range') && text.includes(range[7].id));
    expect(holders().length).toBeGreaterThan(2);
    await device.dispatch(signOut());
    await vi.waitFor(() => expect(holders()).toEqual([]));
  });
});

test('promotions start and end to the millisecond offline, and the lowest wins', async () => {
  const product = await addProduct(db, { unitPricePence: 2000 });
  const start = api.clock.now().getTime();
  const between = (from, to) => ({ startsAt: new Date(start + from), endsAt: new Date(start + to) });
  await addPromotion(db, product.id, 1800, between(10_000, 30_000));
  await addPromotion(db, product.id, 1500, between(15_000, 20_000));
  await addPromotion(db, product.id, 2500, between(0, 90_000));
  const device = await syncedDevice();
  await relaunchOffline(device);
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  keepCatalogue(device.app.store);

  const priceAt = (elapsed) => {
    const step = start + elapsed - api.clock.now().getTime();
    api.clock.advance(step);
    vi.advanceTimersByTime(step);
    return selectPrice(device.state(), product.id).unitPricePence;
  };
  expect([9999, 10_000, 15_000, 20_000, 29_999].map(priceAt)).toEqual([2000, 1800, 1500, 1800, 1800]);
  expect(selectLivePromotions(device.state())).toHaveLength(1);
  expect(priceAt(30_000)).toBe(2000);
  expect(selectLivePromotions(device.state())).toEqual([]);
});
