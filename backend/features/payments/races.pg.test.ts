import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { MINUTE_MS } from '@/domain/londonTime';
import { changeProduct } from '../../testing/fixtures';
import { openShop } from '../orders/testing/shop';

const shop = await openShop();
const times = (count, work) => Promise.all(Array.from({ length: count }, (_, index) => work(index)));
const outcomes = (replies) => replies.map(({ status, body }) => body.code ?? String(status)).sort();

it('gives the last place to one of twenty orders, and nineteen 409s', async () => {
  const slot = await shop.newSlot({ capacity: 1 });
  const buyers = await times(20, () => shop.newBuyer({ slot }));
  const requests = await times(20, (index) => buyers[index].review());
  const replies = await times(20, (index) => buyers[index].post('/orders', requests[index]));
  expect(outcomes(replies)).toEqual(['201', ...Array(19).fill('slot_unavailable')]);
  expect(await shop.booked(slot)).toBe(1);
  expect(shop.standIn.ledger()).toEqual([]);
});

it('gives one order and one charge for ten taps on the same keys', async () => {
  const buyer = await shop.newBuyer();
  const [request, choice] = [await buyer.review(), await buyer.newCard('visa', { save: true })];
  const replies = await times(10, async () =>
    buyer.charge((await buyer.post('/orders', request)).body, choice),
  );
  const [{ body: order }] = replies;
  for (const { body } of replies) expect(body).toMatchObject({ id: order.id, status: 'paid' });
  expect(order.events).toHaveLength(2);
  expect(shop.chargesOf(order)).toEqual(['succeeded']);
  expect(await buyer.cards()).toHaveLength(1);
  expect(await shop.booked(buyer.slot)).toBe(1);
});

it('gives one order and one charge when several devices check out the same basket', async () => {
  const buyer = await shop.newBuyer();
  const [request, { cardId }] = [await buyer.review(), await buyer.savedCard()];
  await times(6, async () => {
    const { body } = await buyer.post('/orders', { ...request, idempotencyKey: randomUUID() });
    const id = body.id ?? body.details?.orderId;
    if (id) await buyer.charge({ id }, { cardId, idempotencyKey: randomUUID() });
  });
  const { items } = (await buyer.get('/orders')).body;
  expect(items).toMatchObject([{ status: 'paid' }]);
  expect(shop.chargesOf(items[0])).toEqual(['succeeded']);
});

it('gives one charge for ten parallel retries', async () => {
  const buyer = await shop.newBuyer();
  const [order, { cardId }] = [await buyer.buy('declined'), await buyer.savedCard()];
  const replies = await times(10, () => buyer.retry(order, { cardId, idempotencyKey: randomUUID() }));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(409)]);
  expect(shop.chargesOf(order)).toEqual(['declined', 'succeeded']);
});

it('releases a place once when jobs, reads and cancellations all find the order overdue', async () => {
  const buyer = await shop.newBuyer();
  await (await shop.newBuyer({ slot: buyer.slot })).buy();
  const order = await buyer.place();
  shop.clock.advance(30 * MINUTE_MS);
  await times(3, () => Promise.all([shop.later(0), buyer.cancel(order), buyer.get(`/orders/${order.id}`)]));
  expect((await buyer.stored(order)).events.map(({ status }) => status)).toEqual(['placed', 'cancelled']);
  expect(await shop.booked(buyer.slot)).toBe(1);
});

it('keeps money only for paid orders when charges race cancellations, deletions, edits and price changes', async () => {
  const slot = await shop.newSlot();
  const rivals = [
    (buyer, order) => buyer.cancel(order),
    (buyer) => buyer.delete('/me'),
    (buyer) => buyer.edit(buyer.products.map(({ id }) => ({ productId: id, qty: 9 })).reverse()),
    (buyer) => changeProduct(shop.db, buyer.products[0].id, { sku: randomUUID(), unitPricePence: 5 }),
  ];
  const orders = await times(16, async (index) => {
    const buyer = await shop.newBuyer({ slot, lines: [{ qty: 1 }, { qty: 2 }] });
    const [order, choice] = [await buyer.place(), await buyer.newCard('visa', { save: true })];
    await Promise.all([buyer.charge(order, choice), rivals[index % rivals.length](buyer, order)]);
    return order;
  });
  await shop.later(MINUTE_MS);

  const { rows } = await shop.db.execute(
    `select number::text from orders where slot_id = '${slot.id}' and status = 'paid'`,
  );
  const charged = orders.filter((order) => shop.chargesOf(order).includes('succeeded'));
  expect(charged.map(({ number }) => number).sort()).toEqual(rows.map(({ number }) => number).sort());
  expect(await shop.booked(slot)).toBe(rows.length);
  expect(shop.logs.filter((line) => line.includes('request failed'))).toEqual([]);
});
