import { beforeEach, expect, test } from 'vitest';
import { DAY_MS } from '@/domain/londonTime';
import { productRowSchema } from '@/domain/wire/catalogue';
import { orderEvents, orderLines, orders } from '../../db/schema/orders';
import { startTestApi } from '../../testing/api';
import { addBranch, addProducts, changeProduct } from '../../testing/fixtures';
import { addPastOrder } from './testing/pastOrders';

const api = await startTestApi();
const branch = await addBranch(api.context);
const range = await addProducts(api.db, Array(13).fill({}));
const [chips, oil] = range;
const businesses = (businessType, count) =>
  Promise.all(Array.from({ length: count }, () => api.newCustomer({ businessType })));
const pubs = await businesses('pub', 3);
const cafes = await businesses('cafe', 3);

/** `count` orders, taken in turn by `buyers`. */
async function order(count, buyers, products = [chips], fields = {}) {
  for (let n = 0; n < count; n++) {
    const customerId = buyers[n % buyers.length].id;
    const placed = { customerId, branchId: branch.id, createdAt: api.clock.now(), ...fields };
    await addPastOrder(
      api.db,
      placed,
      products.map((product) => [product, 1]),
    );
  }
}
const snapshot = () => api.runJobs('snapshot-peer-stats');
const peerIds = async (customer) => (await customer.get('/peer-stats')).body.items.map(({ id }) => id);
const bestSellers = async () => (await pubs[0].get('/best-sellers')).body.items;

beforeEach(async () => {
  for (const table of [orderEvents, orderLines, orders]) await api.db.delete(table);
  await snapshot();
});

test('19 orders hide the list, and the 20th shows it from the next snapshot', async () => {
  await order(19, pubs);
  await snapshot();
  expect(await peerIds(pubs[0])).toEqual([]);
  expect(await bestSellers()).toEqual([]);

  await order(1, pubs);
  expect(await peerIds(pubs[0])).toEqual([]);
  await snapshot();
  expect(await peerIds(pubs[0])).toEqual([chips.id]);
  expect(await bestSellers()).toEqual([chips.id]);
});

test('orders from two businesses stay hidden however many there are', async () => {
  await order(30, pubs.slice(0, 2));
  await snapshot();
  expect(await peerIds(pubs[2])).toEqual([]);
  expect(await bestSellers()).toEqual([]);
});

test.each([
  ['cancelled', { status: 'cancelled' }],
  ['unpaid', { status: 'payment_failed' }],
  ['over 90 days old', { createdAt: new Date(api.clock.now().getTime() - 90 * DAY_MS - 1) }],
])('an order that is %s does not count', async (_, fields) => {
  await order(19, pubs);
  await order(1, pubs, [chips], fields);
  await snapshot();
  expect(await peerIds(pubs[0])).toEqual([]);
});

test("only the caller's own type counts", async () => {
  await order(20, pubs, [chips]);
  await order(21, cafes, [oil]);
  await snapshot();
  expect(await peerIds(pubs[0])).toEqual([chips.id]);
  expect(await peerIds(cafes[0])).toEqual([oil.id]);
  expect(await peerIds(await api.newCustomer({ businessType: 'school' }))).toEqual([]);
  expect(await peerIds(await api.newCustomer({ businessType: null }))).toEqual([]);
  expect(await bestSellers()).toEqual([oil.id, chips.id]);
});

test('the list is hidden again once its orders age out', async () => {
  await order(20, pubs);
  await snapshot();
  api.clock.advance(91 * DAY_MS);
  await snapshot();
  expect(await peerIds(pubs[0])).toEqual([]);
});

test('gives the ten active products in most orders, and nothing but the products', async () => {
  for (let size = 1; size <= range.length; size++) await order(2, pubs.slice(size % 2), range.slice(0, size));
  await Promise.all([snapshot(), snapshot()]);
  await changeProduct(api.db, oil.id, { active: false });

  const { items } = (await pubs[0].get('/peer-stats')).body;
  expect(items.map(({ id }) => id)).toEqual([chips, ...range.slice(2, 11)].map(({ id }) => id));
  expect(Object.keys(items[0]).sort()).toEqual(Object.keys(productRowSchema.shape).sort());
  expect(await bestSellers()).not.toContain(oil.id);
});

test.each(['/peer-stats', '/best-sellers'])('%s needs signing in', async (path) => {
  expect((await api.clientFor().get(path)).status).toBe(401);
});
