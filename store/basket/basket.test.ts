import { beforeEach, expect, test } from 'vitest';
import { removeOrderedLines } from '@/backend/features/basket/ordering';
import { startTestApi } from '@/backend/testing/api';
import { addProduct, addProducts, addPromotion, changeProduct } from '@/backend/testing/fixtures';
import { sessionExpired } from '../session/slice';
import {
  acceptPrices,
  addAllToBasket,
  addToBasket,
  emptyBasket,
  selectBasketProductIds,
  selectBasketQuote,
  selectBasketWaiting,
  selectPriceChanges,
  selectSkippedLines,
  setBasketQuantity,
} from '.';
import { lastNotice, networks, onServer, press, shownOn, syncedDevice } from './testing/baskets';

const api = await startTestApi();
const stock = async (...fields) => (await addProducts(api.db, fields)).map(({ id }) => id);
const [oil, cream, butter] = await stock(
  { name: 'Oil' },
  { name: 'Cream' },
  { name: 'Butter', stockState: 'out' },
);

let customer;
let phone;
beforeEach(async () => {
  customer = await api.newCustomer();
  phone = await syncedDevice(api, customer, ['catalogue', 'basket']);
});

test('the totals follow promotions, and a price that changes waits to be accepted', async () => {
  const [plain, taxed] = await stock({ unitPricePence: 2000 }, { unitPricePence: 1500, vatRate: 0.2 });
  await addPromotion(api.db, plain, 1800);
  await addPromotion(api.db, taxed, 1299);
  await phone.sync('catalogue');
  phone.dispatch(
    addAllToBasket([
      { productId: plain, qty: 10 },
      { productId: taxed, qty: 4 },
    ]),
  );
  expect(selectBasketQuote(phone.state())).toMatchObject({
    fulfilment: 'collect',
    totals: {
      subtotalPence: 26000,
      discountPence: 2804,
      vatPence: 1039,
      deliveryPence: 0,
      totalPence: 24235,
    },
  });

  await changeProduct(api.db, plain, { unitPricePence: 1700 });
  await phone.sync('catalogue');
  phone.dispatch(addToBasket(plain));
  expect(selectPriceChanges(phone.state())).toEqual([{ productId: plain, wasPence: 1800, nowPence: 1700 }]);
  phone.dispatch(acceptPrices());
  expect(selectPriceChanges(phone.state())).toEqual([]);
});

test('a batch names what it skipped, and Undo spares a line changed since', () => {
  phone.dispatch(addAllToBasket([oil, cream, butter].map((productId) => ({ productId, qty: 2 }))));
  const notice = lastNotice();
  expect(notice.detail).toContain('out of stock: Butter');
  phone.dispatch(setBasketQuantity(cream, 7));
  press('Undo', notice);
  expect(shownOn(phone)).toEqual({ [cream]: 7 });
  expect(selectSkippedLines(phone.state())).toEqual([]);
});

test('a reply never overwrites an edit made while it was on its way', async () => {
  phone.dispatch(setBasketQuantity(oil, 1));
  phone.network = async (deliver) => {
    const reply = await deliver();
    phone.dispatch(setBasketQuantity(oil, 2));
    phone.network = networks.down;
    return reply;
  };
  await phone.sync('basket');
  expect(shownOn(phone)).toEqual({ [oil]: 2 });
  phone.network = networks.working;
  await phone.sync('basket');
  expect(await onServer(customer)).toEqual({ [oil]: 2 });
});

test('an edit that the server refuses is reported, and the others go through', async () => {
  const { id } = await addProduct(api.db, { name: 'Limes' });
  await phone.sync('catalogue');
  phone.dispatch(addAllToBasket([id, oil].map((productId) => ({ productId, qty: 2 }))));
  await changeProduct(api.db, id, { stockState: 'out' });
  await phone.sync('basket');
  expect(lastNotice().detail).toContain('Limes');
  expect(selectSkippedLines(phone.state())).toEqual([{ productId: id, qty: 2, reason: 'out_of_stock' }]);
  expect([shownOn(phone), selectBasketWaiting(phone.state())]).toEqual([{ [oil]: 2 }, false]);
});

test('a line raised after placing keeps the excess, with a notice', async () => {
  phone.dispatch(setBasketQuantity(oil, 3));
  await phone.sync('basket');
  api.clock.advance(5000);
  await removeOrderedLines(api.db, customer.id, [{ productId: oil, qty: 3 }], api.clock.now());
  api.clock.advance(5000);
  phone.dispatch(setBasketQuantity(oil, 5));
  await phone.sync('basket');
  expect([shownOn(phone), lastNotice().detail]).toEqual([{ [oil]: 2 }, expect.stringContaining('Oil')]);
});

test("the next customer can neither upload nor undo the last one's edits", async () => {
  phone.dispatch(addAllToBasket([oil, cream].map((productId) => ({ productId, qty: 2 }))));
  phone.dispatch(emptyBasket());
  const removal = lastNotice();
  phone.dispatch(addToBasket(oil));
  phone.dispatch(sessionExpired());
  const next = await api.newCustomer();
  await phone.signIn(next);
  press('Undo', removal);
  await phone.sync('basket');
  expect([shownOn(phone), await onServer(next)]).toEqual([{}, {}]);
});

test('with 200 unsent lines, a tap stores under 50 KB and leaves the list of rows alone', async () => {
  const many = await stock(...Array(200).fill({}));
  await phone.sync('catalogue');
  phone.dispatch(addAllToBasket(many.map((productId) => ({ productId, qty: 12 }))));
  await phone.app.services.flush();
  const [rows, stored] = [selectBasketProductIds(phone.state()), new Map(phone.stored)];
  phone.dispatch(setBasketQuantity(many[7], 13));
  await phone.app.services.flush();
  const written = [...phone.stored].filter(([key, value]) => stored.get(key) !== value);
  expect(written.map(([key]) => key)).toEqual(['larder.basket']);
  expect(written[0][1].length).toBeLessThan(50_000);
  expect(selectBasketProductIds(phone.state())).toBe(rows);
});
