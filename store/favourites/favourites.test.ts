import { describe, expect, test } from 'vitest';
import { addPastOrder } from '@/backend/features/peers/testing/pastOrders';
import { startTestApi } from '@/backend/testing/api';
import { addBranch, addProducts } from '@/backend/testing/fixtures';
import { MAX_FAVOURITES } from '@/domain/limits';
import { DAY_MS, MINUTE_MS } from '@/domain/londonTime';
import { showNotice } from '@/services/device/notices';
import { selectBasketQuantity, setBasketQuantity } from '../basket';
import { createTestDevice } from '../testing/device';
import {
  addFavouritesToBasket,
  favouriteAll,
  moveFavourite,
  removeFavourite,
  selectFavourites,
  selectSheetQuantity,
  setSheetQuantity,
  toggleFavourite,
} from '.';

const api = await startTestApi();
const branch = await addBranch(api.context);
const [oil, chips, salt, cod, ...others] = await addProducts(api.db, [
  ...['oil', 'chips', 'salt', 'cod'].map((name) => ({ name })),
  ...Array(MAX_FAVOURITES - 4).fill({}),
  { name: 'one too many' },
]);
const names = new Map([oil, chips, salt, cod].map(({ id, name }) => [id, name]));

async function deviceOf(customer, options?) {
  const device = await createTestDevice(api, options).signIn(customer);
  for (const part of ['favourites', 'catalogue', 'basket']) await device.sync(part);
  return device;
}

async function kitchen() {
  const customer = await api.newCustomer();
  const phone = await deviceOf(customer);
  phone.dispatch(favouriteAll([oil, chips, salt].map(({ id }) => ({ productId: id, qty: 4 }))));
  await phone.sync('favourites');
  api.clock.advance(MINUTE_MS);
  return { customer, phone };
}

const shelf = (device) =>
  selectFavourites(device.state()).map(
    ({ productId, defaultQty }) => `${names.get(productId)} ${defaultQty}`,
  );
const basket = (device) => [oil, chips, salt].map(({ id }) => selectBasketQuantity(device.state(), id));
const set = (device, { id }, qty) => device.dispatch(setSheetQuantity('favourites', [id], qty));
const lastNotice = () => showNotice.mock.lastCall[0];

describe('adding the sheet to the basket', () => {
  test('raises lines to their defaults, but sets a typed quantity exactly and keeps it as the default', async () => {
    const { phone } = await kitchen();
    for (const { id } of [oil, chips]) phone.dispatch(setBasketQuantity(id, 9));
    set(phone, chips, 2);
    phone.dispatch(addFavouritesToBasket());
    expect(basket(phone)).toEqual([9, 2, 4]);
    expect(shelf(phone)).toEqual(['oil 4', 'chips 2', 'salt 4']);

    phone.dispatch(setBasketQuantity(chips.id, 7));
    phone.dispatch(addFavouritesToBasket());
    expect(basket(phone)).toEqual([9, 7, 4]);
  });

  test('stepping down to 0 skips the row, on a second tap too, until the next order', async () => {
    const { customer, phone } = await kitchen();
    for (const qty of [3, 2, 1, 0]) set(phone, oil, qty);
    await phone.launch();
    await phone.sync('catalogue');
    phone.dispatch(addFavouritesToBasket());
    phone.dispatch(addFavouritesToBasket());
    expect(basket(phone)).toEqual([0, 4, 4]);
    expect(shelf(phone)).toContain('oil 4');

    api.clock.advance(MINUTE_MS);
    await addPastOrder(api.db, { customerId: customer.id, branchId: branch.id, createdAt: api.clock.now() }, [
      [chips, 4],
    ]);
    await phone.sync('orders');
    expect(selectSheetQuantity(phone.state(), 'favourites', oil.id)).toBeUndefined();
  });
});

test('Undo puts a removed favourite back in its place with its quantity, after syncing too', async () => {
  const { phone } = await kitchen();
  phone.dispatch(removeFavourite(chips.id));
  await phone.sync('favourites');
  expect(shelf(phone)).toEqual(['oil 4', 'salt 4']);
  lastNotice().actions[0].onPress();
  await phone.sync('favourites');
  expect(shelf(phone)).toEqual(['oil 4', 'chips 4', 'salt 4']);
});

test('undoing "Favourite all" removes only what it added', async () => {
  const { phone } = await kitchen();
  phone.dispatch(favouriteAll([oil, cod].map(({ id }) => ({ productId: id, qty: 2 }))));
  expect(shelf(phone)).toEqual(['oil 4', 'chips 4', 'salt 4', 'cod 2']);
  lastNotice().actions[0].onPress();
  expect(shelf(phone)).toEqual(['oil 4', 'chips 4', 'salt 4']);
});

test('offline edits survive a relaunch and merge with those of a device whose clock is a day slow', async () => {
  const { customer, phone } = await kitchen();
  const tablet = await deviceOf(customer, { clockSkewMs: -DAY_MS });
  phone.network = () => undefined;
  set(phone, oil, 3);
  phone.dispatch(addFavouritesToBasket());
  phone.dispatch(moveFavourite(oil.id, salt.id));
  phone.dispatch(toggleFavourite(cod.id));
  expect(await phone.sync('favourites')).toBe(false);
  await phone.launch();
  expect(shelf(phone)).toEqual(['chips 4', 'salt 4', 'oil 3', 'cod 1']);

  api.clock.advance(2 * MINUTE_MS);
  set(tablet, oil, 5);
  tablet.dispatch(addFavouritesToBasket());
  tablet.dispatch(removeFavourite(chips.id));
  await tablet.sync('favourites');

  phone.network = (deliver) => deliver();
  for (const device of [phone, tablet]) {
    await device.sync('favourites');
    expect(shelf(device)).toEqual(['salt 4', 'oil 5', 'cod 1']);
  }
});

test('a lost reply is harmless, and an edit made while a request is in flight is kept', async () => {
  const { customer, phone } = await kitchen();
  phone.dispatch(toggleFavourite(cod.id));
  phone.network = async (deliver) => void (await deliver());
  await phone.sync('favourites');
  phone.network = (deliver) => {
    phone.network = (next) => next();
    phone.dispatch(removeFavourite(oil.id));
    return deliver();
  };
  await phone.sync('favourites');
  expect(shelf(await deviceOf(customer))).toEqual(['chips 4', 'salt 4', 'cod 1']);
});

test('the limit is refused at once, or on syncing when another device took the last place', async () => {
  const { customer, phone } = await kitchen();
  const extra = others.at(-1);
  phone.dispatch(favouriteAll(others.slice(0, -1).map(({ id }) => ({ productId: id, qty: 1 }))));
  await phone.sync('favourites');
  const tablet = await deviceOf(customer);

  phone.dispatch(toggleFavourite(cod.id));
  phone.dispatch(toggleFavourite(extra.id));
  expect(lastNotice().title).toBe('You can keep up to 1000 favourites');
  await phone.sync('favourites');

  tablet.dispatch(toggleFavourite(extra.id));
  expect(lastNotice().title).toBe('Added to favourites');
  expect(await tablet.sync('favourites')).toBe(true);
  expect(lastNotice().title).toBe('You can keep up to 1000 favourites');
  expect(selectFavourites(tablet.state())).toEqual(selectFavourites(phone.state()));
});
