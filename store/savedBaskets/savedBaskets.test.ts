import { beforeEach, expect, test } from 'vitest';
import { startTestApi } from '@/backend/testing/api';
import { addProducts } from '@/backend/testing/fixtures';
import { setBasketQuantity } from '../basket';
import { networks, onServer, press, shownOn, syncedDevice } from '../basket/testing/baskets';
import {
  deleteSavedBasket,
  loadSavedBasket,
  renameSavedBasket,
  saveBasketAs,
  selectSavedBaskets,
  selectUnsentChange,
  setSavedQuantity,
} from '.';

const api = await startTestApi();
const [oil, cream] = (await addProducts(api.db, [{}, {}])).map(({ id }) => id);
const lines = [{ productId: oil, qty: 3 }];

let customer;
let phone;
let friday;
beforeEach(async () => {
  customer = await api.newCustomer();
  friday = (await customer.post('/baskets/saved', { name: 'Friday', lines })).body.id;
  phone = await syncedDevice(api, customer, ['basket', 'savedBaskets']);
});

const saved = async () => (await customer.get('/baskets/saved')).body.items;

async function syncAfterLostReply(part) {
  phone.network = networks.losingReplies;
  expect(await phone.sync(part)).toBe(false);
  await phone.launch();
  phone.network = networks.working;
  await phone.sync(part);
}

test('a merge replayed after a lost reply sums once', async () => {
  phone.dispatch(setBasketQuantity(oil, 2));
  await phone.sync('basket');
  phone.dispatch(loadSavedBasket(friday, 'sum'));
  await syncAfterLostReply('basket');
  expect([shownOn(phone), await onServer(customer)]).toEqual([{ [oil]: 5 }, { [oil]: 5 }]);
});

test('a save and a deletion replayed after lost replies each happen once', async () => {
  phone.dispatch(saveBasketAs('Weekend', lines));
  await syncAfterLostReply('savedBaskets');
  phone.dispatch(deleteSavedBasket(friday));
  await syncAfterLostReply('savedBaskets');
  expect(await saved()).toMatchObject([{ name: 'Weekend' }]);
  expect(phone.state().savedBaskets.unsent).toEqual({});
});

test('a rename here keeps the lines that another device changed', async () => {
  phone.dispatch(renameSavedBasket(friday, 'Fish day'));
  await customer.patch(`/baskets/saved/${friday}`, { lines: [{ productId: cream, qty: 1 }] });
  await phone.sync('savedBaskets');
  expect(selectSavedBaskets(phone.state())).toMatchObject([
    { name: 'Fish day', lines: [{ productId: cream, qty: 1 }] },
  ]);
});

test('Undo brings back a basket that the server has already deleted', async () => {
  phone.dispatch(deleteSavedBasket(friday));
  await phone.sync('savedBaskets');
  press('Undo');
  await phone.sync('savedBaskets');
  expect(await saved()).toMatchObject([{ id: friday, name: 'Friday', lines }]);
});

test.each([
  ['editing it brings it back', () => setSavedQuantity(friday, cream, 1), 1],
  ['loading it does not', () => loadSavedBasket(friday, 'sum'), 0],
])('when another device has deleted a basket, %s', async (_name, action, count) => {
  await customer.delete(`/baskets/saved/${friday}`);
  phone.dispatch(action());
  await phone.sync('savedBaskets');
  expect([(await saved()).length, selectSavedBaskets(phone.state()).length]).toEqual([count, count]);
});

test('a refused save stays on the device with its reason, and goes up once there is room', async () => {
  phone.dispatch(saveBasketAs('Late', lines));
  for (let count = 2; count <= 10; count++)
    await customer.post('/baskets/saved', { name: `Other ${count}`, lines });
  await phone.sync('savedBaskets');
  await phone.launch();
  const late = selectSavedBaskets(phone.state()).find(({ name }) => name === 'Late');
  expect(selectUnsentChange(phone.state(), late.id).refusal.code).toBe('limit_reached');

  phone.dispatch(deleteSavedBasket(friday));
  await phone.sync('savedBaskets');
  expect((await saved()).map(({ name }) => name)).toContain('Late');
});
