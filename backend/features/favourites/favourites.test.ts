import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { MAX_FAVOURITES } from '@/domain/limits';
import { DAY_MS, MINUTE_MS } from '@/domain/londonTime';
import { favourites } from '../../db/schema/favourites';
import { startTestApi } from '../../testing/api';
import { addProducts } from '../../testing/fixtures';

const api = await startTestApi();
const range = await addProducts(api.db, Array(MAX_FAVOURITES + 10).fill({}));
const [oil, chips, salt] = range;

const at = (offsetMs = 0) => new Date(api.clock.now().getTime() + offsetMs).toISOString();
const add = ({ id }, defaultQty = 1, offsetMs = 0) => ({
  kind: 'add',
  productId: id,
  defaultQty,
  at: at(offsetMs),
});
const quantity = (...args) => ({ ...add(...args), kind: 'quantity' });
const edit = (customer, edits) => customer.patch('/favourites', { edits });
const stored = async (customer) =>
  (await customer.get('/favourites')).body.items.map(({ productId, defaultQty }) => [productId, defaultQty]);

test('keeps favourites in shelf order with their quantities, and replies with what it keeps', async () => {
  const customer = await api.newCustomer();
  await edit(customer, [add(oil, 2), add(chips, 4), add(salt)]);
  const reply = await edit(customer, [
    { kind: 'move', productId: salt.id, before: oil.id },
    { kind: 'remove', productId: oil.id, at: at() },
    quantity(chips, 6),
  ]);
  expect(await stored(customer)).toEqual([
    [salt.id, 1],
    [chips.id, 6],
  ]);
  expect(reply.body).toEqual({ ...(await customer.get('/favourites')).body, refused: [] });
});

test("one customer's edits never touch another's list", async () => {
  const [one, other] = [await api.newCustomer(), await api.newCustomer()];
  await edit(one, [add(oil, 2)]);
  await edit(other, [add(chips), { kind: 'remove', productId: oil.id, at: at() }]);
  expect(await stored(one)).toEqual([[oil.id, 2]]);
  expect(await stored(other)).toEqual([[chips.id, 1]]);
  expect((await api.clientFor().get('/favourites')).status).toBe(401);
});

test('a clock that is a day fast does not win for a day', async () => {
  const customer = await api.newCustomer();
  await edit(customer, [add(oil), quantity(oil, 3, DAY_MS)]);
  api.clock.advance(MINUTE_MS);
  await edit(customer, [quantity(oil, 5)]);
  expect(await stored(customer)).toEqual([[oil.id, 5]]);
});

test('an unknown product is reported, and the other edits are kept', async () => {
  const customer = await api.newCustomer();
  const id = randomUUID();
  const { body } = await edit(customer, [add({ id }), add(oil)]);
  expect(body.refused).toEqual([{ productId: id, reason: 'unknown_product' }]);
  expect(await stored(customer)).toEqual([[oil.id, 1]]);
});

test.each([0, 1000, 1.5])('a quantity of %d is refused by name', async (defaultQty) => {
  const { status, body } = await edit(await api.newCustomer(), [add(oil, defaultQty)]);
  expect(status).toBe(400);
  expect(JSON.stringify(body)).toContain('defaultQty');
});

test('the limit holds when devices add at once', async () => {
  const customer = await api.newCustomer();
  const adds = range.map((product) => add(product));
  expect((await edit(customer, adds)).status).toBe(400);

  await edit(customer, adds.slice(0, MAX_FAVOURITES - 2));
  const replies = await Promise.all(adds.slice(-10).map((one) => edit(customer, [one])));
  const reasons = replies.flatMap(({ body }) => body.refused.map(({ reason }) => reason));
  expect(reasons).toEqual(Array(8).fill('limit_reached'));
  expect(await stored(customer)).toHaveLength(MAX_FAVOURITES);
});

test('deleting the account deletes its favourites', async () => {
  const customer = await api.newCustomer();
  await edit(customer, [add(oil)]);
  const rows = () => api.db.$count(favourites, eq(favourites.customerId, customer.id));
  expect(await rows()).toBe(1);
  await customer.delete('/me');
  expect(await rows()).toBe(0);
});
