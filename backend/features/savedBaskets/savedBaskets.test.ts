import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { startTestApi } from '../../testing/api';
import { addProducts } from '../../testing/fixtures';
import { basketChange } from '../basket/testing/basketChange';

const api = await startTestApi();
const lines = (await addProducts(api.db, [{}, {}, {}])).map(({ id }, index) => ({
  productId: id,
  qty: index + 1,
}));

let customer;
beforeEach(async () => {
  customer = await api.newCustomer();
});

const save = (name, more = {}) => customer.post('/baskets/saved', { name, lines, ...more });
const list = async () => (await customer.get('/baskets/saved')).body.items;

test('saving copies the active basket, and later edits leave the copy alone', async () => {
  await customer.put('/basket', basketChange(lines, api.clock.now()));
  expect((await customer.post('/baskets/saved', { name: ' Friday ' })).status).toBe(201);
  await customer.put('/basket', basketChange([{ ...lines[0], qty: 0 }], Date.parse('2100-01-01')));
  expect(await list()).toMatchObject([{ name: 'Friday', lines, lastUsedAt: null }]);
  expect((await customer.get('/basket')).body.lines).toHaveLength(2);
});

test('a repeated name is refused whatever its case, and the refusal says which basket has it', async () => {
  const { id } = (await save('Café')).body;
  expect(await save('CAFÉ')).toMatchObject({ status: 409, body: { code: 'name_taken', details: { id } } });
  const other = (await save('Weekend')).body;
  expect((await customer.patch(`/baskets/saved/${other.id}`, { name: 'café' })).status).toBe(409);
  expect((await customer.patch(`/baskets/saved/${id}`, { name: 'CAFÉ' })).body.name).toBe('CAFÉ');
});

test('the eleventh is refused, while repeating the tenth or deleting one works', async () => {
  const ids = Array.from({ length: 10 }, () => randomUUID());
  for (const id of ids) await save(id, { id });
  expect((await save('Eleventh')).body.code).toBe('limit_reached');
  expect((await save(ids[9], { id: ids[9] })).status).toBe(201);
  await customer.delete(`/baskets/saved/${ids[0]}`);
  await save('Eleventh');
  expect(await list()).toHaveLength(10);
});

test('a change touches only the fields that it names, and the last use never goes back or ahead', async () => {
  const path = `/baskets/saved/${(await save('Friday')).body.id}`;
  await customer.patch(path, { lines: [lines[2], lines[0]] });
  await customer.patch(path, { lastUsedAt: '2100-01-01T00:00:00Z' });
  await customer.patch(path, { lastUsedAt: '2020-01-01T00:00:00Z' });
  expect(await list()).toMatchObject([
    { name: 'Friday', lines: [lines[2], lines[0]], lastUsedAt: api.clock.now().toISOString() },
  ]);
});

test.each(['周五', 'الجمعة', '👨‍🍳 Friday 🍕', '🍕'.repeat(40), "'; drop table baskets; <b>"])(
  'the name %s is kept',
  async (name) => {
    expect((await save(name)).body.name).toBe(name);
  },
);

test.each([
  [{ name: '   ' }, 'Enter a name'],
  [{ name: '\u200b' }, 'Enter a name'],
  [{ name: 'x'.repeat(41) }, '40 characters or fewer'],
  [{ name: 'x'.repeat(5000) }, '40 characters or fewer'],
  [{ name: 'a\0' }, 'cannot be stored'],
  [{ lines: [] }, 'empty basket'],
  [{ lines: undefined }, 'empty basket'],
  [{ lines: [lines[0], lines[0]] }, 'each product once'],
  [{ lines: [{ productId: randomUUID(), qty: 1 }] }, 'not in the catalogue'],
])('bad input %# is refused with its cause, and nothing is saved', async (fields, message) => {
  expect(await save('Friday', fields)).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining(message) },
  });
  expect(await list()).toEqual([]);
});

test("another customer's basket is not found, in the path or in the body", async () => {
  const { id } = (await save('Friday')).body;
  const other = await api.newCustomer();
  const replies = [
    await other.patch(`/baskets/saved/${id}`, { name: 'Mine' }),
    await other.delete(`/baskets/saved/${id}`),
    await other.post('/baskets/saved', { id, name: 'Mine', lines }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
  expect(await list()).toMatchObject([{ name: 'Friday', lines }]);
});
