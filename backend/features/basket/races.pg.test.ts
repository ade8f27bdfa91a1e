import { expect, test } from 'vitest';
import { startTestApi } from '../../testing/api';
import { addProducts } from '../../testing/fixtures';
import { removeOrderedLines } from './ordering';
import { basketChange } from './testing/basketChange';

const api = await startTestApi();
const lines = (await addProducts(api.db, Array(510).fill({}))).map(({ id }) => ({ productId: id, qty: 2 }));
const twenty = lines.slice(0, 20);
const put = (customer, some) => customer.put('/basket', basketChange(some, api.clock.now()));
const countOf = (replies, status) => replies.filter((reply) => reply.status === status).length;

test('twenty saves at once leave exactly ten', async () => {
  const customer = await api.newCustomer();
  const replies = await Promise.all(
    twenty.map((line, index) => customer.post('/baskets/saved', { name: `Basket ${index}`, lines: [line] })),
  );
  expect([countOf(replies, 201), countOf(replies, 409)]).toEqual([10, 10]);
  expect((await customer.get('/baskets/saved')).body.items).toHaveLength(10);
});

test('twenty saves of one name leave one', async () => {
  const customer = await api.newCustomer();
  const replies = await Promise.all(
    twenty.map((line) => customer.post('/baskets/saved', { name: 'Friday', lines: [line] })),
  );
  expect([countOf(replies, 201), countOf(replies, 409)]).toEqual([1, 19]);
});

test('twenty devices starting a basket at once share one, and lose no line', async () => {
  const customer = await api.newCustomer();
  await Promise.all(twenty.map((line) => put(customer, [line])));
  expect((await customer.get('/basket')).body.lines).toHaveLength(20);
});

test('twenty devices racing for the last ten lines leave 500', async () => {
  const customer = await api.newCustomer();
  await put(customer, lines.slice(20));
  const replies = await Promise.all(twenty.map((line) => put(customer, [line])));
  expect(replies.flatMap(({ body }) => body.refused)).toHaveLength(10);
  expect((await customer.get('/basket')).body.lines).toHaveLength(500);
});

test('edits that race a payment never bring its lines back', async () => {
  const customer = await api.newCustomer();
  const before = api.clock.now().getTime();
  await customer.put('/basket', basketChange(twenty, before - 2000));
  const lower = (line) => customer.put('/basket', basketChange([{ ...line, qty: 1 }], before - 1000));
  const edits = twenty.map(lower);
  await edits[0];
  await Promise.all([...edits, removeOrderedLines(api.db, customer.id, twenty, api.clock.now())]);
  expect((await customer.get('/basket')).body.lines).toEqual([]);
});
