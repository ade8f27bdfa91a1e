import { beforeEach, expect, test } from 'vitest';
import { addPastOrder } from '@/backend/features/peers/testing/pastOrders';
import { startTestApi } from '@/backend/testing/api';
import { addBranch, addProducts, changeProduct } from '@/backend/testing/fixtures';
import { DAY_MS } from '@/domain/londonTime';
import { addAllToBasket, emptyBasket, selectReminders, setBasketQuantity } from '.';
import { addUsualOrderToBasket, setSheetQuantity } from '../favourites';
import { syncedDevice } from './testing/baskets';

const api = await startTestApi();
const branch = await addBranch(api.context);

let oil;
let allButOil;
let phone;
let tablet;
beforeEach(async () => {
  const customer = await api.newCustomer();
  const habits = await addProducts(api.db, [{ name: 'Oil' }, { name: 'Cream' }, { name: 'Salt' }]);
  for (const daysAgo of [21, 14, 7]) {
    const createdAt = new Date(api.clock.now().getTime() - daysAgo * DAY_MS);
    const lines = habits.map((product) => [product, 2]);
    await addPastOrder(api.db, { customerId: customer.id, branchId: branch.id, createdAt }, lines);
  }
  oil = habits[0].id;
  allButOil = addAllToBasket(habits.slice(1).map(({ id }) => ({ productId: id, qty: 2 })));
  const newDevice = () => syncedDevice(api, customer, ['catalogue', 'orders', 'basket']);
  [phone, tablet] = [await newDevice(), await newDevice()];
});

const reminded = (device) => selectReminders(device.state()).map(({ name }) => name);

test('a habit taken out on any device gets no reminder until the basket has been empty', async () => {
  async function remindedAfter(edit) {
    phone.dispatch(edit);
    for (const device of [phone, tablet]) await device.sync('basket');
    return [phone, tablet].map(reminded);
  }
  await remindedAfter(addUsualOrderToBasket());
  expect(await remindedAfter(setBasketQuantity(oil, 0))).toEqual([[], []]);
  await remindedAfter(emptyBasket());
  expect(await remindedAfter(allButOil)).toEqual([['Oil'], ['Oil']]);
});

test('nor does one set to 0 on an order sheet', () => {
  phone.dispatch(allButOil);
  expect(reminded(phone)).toEqual(['Oil']);
  phone.dispatch(setSheetQuantity('usual', [oil], 0));
  phone.dispatch(addUsualOrderToBasket());
  expect(reminded(phone)).toEqual([]);
});

test('nor one that is back in stock while listed as skipped, which has a note of its own', async () => {
  await changeProduct(api.db, oil, { stockState: 'out' });
  await phone.sync('catalogue');
  phone.dispatch(addUsualOrderToBasket());
  await changeProduct(api.db, oil, { stockState: 'in_stock' });
  await phone.sync('catalogue');
  expect(reminded(phone)).toEqual([]);
});
