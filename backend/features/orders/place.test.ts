import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { MAX_PRICE_PENCE } from '@/domain/limits';
import { HOUR_MS } from '@/domain/londonTime';
import { slots } from '../../db/schema/branches';
import { addAddress, addPromotion, changeProduct } from '../../testing/fixtures';
import { openShop } from './testing/shop';

const shop = await openShop();

async function buyerOfBasketA(secondOffer = {}) {
  const lines = [
    { qty: 10, unitPricePence: 2000 },
    { qty: 4, unitPricePence: 1500, vatRate: 0.2 },
  ];
  const buyer = await shop.newBuyer({ lines, fulfilment: 'deliver' });
  await addPromotion(shop.db, buyer.products[0].id, 1800);
  await addPromotion(shop.db, buyer.products[1].id, 1299, secondOffer);
  return buyer;
}

async function expectRefusal(buyer, request, code, details = undefined) {
  const { status, body } = await buyer.post('/orders', request);
  expect({ status, code: body.code, details: body.details }).toEqual({ status: 409, code, details });
  expect((await buyer.get('/orders')).body.items).toEqual([]);
  expect(await shop.booked(buyer.slot)).toBe(0);
}

describe('totals', () => {
  it('places an order with its totals, slot and address, and leaves the basket alone', async () => {
    const buyer = await buyerOfBasketA();
    const order = await buyer.place();
    expect(order).toMatchObject({
      status: 'placed',
      subtotalPence: 26000,
      discountPence: 2804,
      vatPence: 1039,
      deliveryPence: 0,
      totalPence: 24235,
      branchId: buyer.slot.branchId,
      slotStart: '2027-01-07T06:00:00.000Z',
      address: { line1: '12 Market Row' },
      events: [{ status: 'placed', at: order.createdAt }],
      payment: { state: 'none' },
    });
    expect(await shop.booked(buyer.slot)).toBe(1);
    expect(await buyer.basket()).toHaveLength(2);
  });

  it.each([
    [15000, 15999],
    [24999, 25998],
    [25000, 25000],
  ])('delivers %i of zero-rated goods for %i', async (unitPricePence, totalPence) => {
    const buyer = await shop.newBuyer({ lines: [{ qty: 1, unitPricePence }], fulfilment: 'deliver' });
    expect(await buyer.place()).toMatchObject({ totalPence, vatPence: 0 });
  });

  it('refuses to deliver 14999', async () => {
    const buyer = await shop.newBuyer({ lines: [{ qty: 1, unitPricePence: 14999 }], fulfilment: 'deliver' });
    await expectRefusal(buyer, await buyer.review(), 'below_delivery_minimum', { shortPence: 1 });
  });

  it('rounds VAT on each whole line', async () => {
    const lines = [
      { qty: 3, unitPricePence: 333, vatRate: 0.2 },
      { qty: 36, unitPricePence: 166, vatRate: 0.2 },
      { qty: 1, unitPricePence: 1010, vatRate: 0.05 },
    ];
    const order = await (await shop.newBuyer({ lines })).place();
    expect(order.lines.map(({ vatPence }) => vatPence)).toEqual([200, 1195, 51]);
  });

  it('takes 500 lines and a total past 2³¹, and charges exactly that', async () => {
    const lines = Array(500).fill({ qty: 999, unitPricePence: MAX_PRICE_PENCE, vatRate: 0.2 });
    const order = await (await shop.newBuyer({ lines })).buy();
    expect(order).toMatchObject({ status: 'paid', lineCount: 500, totalPence: 5_994_000_000_000 });
    expect(shop.standIn.ledger().at(-1).request.amountPence).toBe(5_994_000_000_000);
  });

  it('keeps its snapshot when the catalogue and the address change, and a retry charges the frozen total', async () => {
    const buyer = await buyerOfBasketA();
    const failed = await buyer.buy('declined');
    const { id, name, sku, packSize } = buyer.products[1];
    await changeProduct(shop.db, id, {
      name: 'New',
      sku: 'N1',
      packSize: 'Each',
      unitPricePence: 1,
      vatRate: 0,
    });
    await buyer.delete(`/addresses/${buyer.address.id}`);

    const { body: paid } = await buyer.retry(failed, await buyer.savedCard());
    expect(paid.address.line1).toBe('12 Market Row');
    expect(paid.lines[1]).toEqual({
      ...{ productId: id, nameSnapshot: name, sku, packSize, qty: 4 },
      ...{ listPricePence: 1500, unitPricePence: 1299, vatRate: 0.2, vatPence: 1039 },
    });
    expect(shop.standIn.ledger().at(-1).request.amountPence).toBe(24235);
  });
});

describe('nobody pays an amount that they did not see', () => {
  it('refuses when a promotion has ended', async () => {
    const endsAt = new Date(shop.clock.now().getTime() + HOUR_MS);
    const buyer = await buyerOfBasketA({ endsAt });
    const reviewed = await buyer.review();
    shop.clock.set(endsAt);
    const lines = [{ productId: buyer.products[1].id, wasPence: 1299, nowPence: 1500 }];
    await expectRefusal(buyer, reviewed, 'price_changed', { lines, totalPence: 25200 });
  });

  it('refuses +100 and −100, though the total is the same', async () => {
    const buyer = await shop.newBuyer({ lines: [{ qty: 1 }, { qty: 1 }] });
    const reviewed = await buyer.review();
    const lines = [1100, 900].map((nowPence, at) => ({
      productId: buyer.products[at].id,
      wasPence: 1000,
      nowPence,
    }));
    for (const line of lines) await changeProduct(shop.db, line.productId, { unitPricePence: line.nowPence });
    await expectRefusal(buyer, reviewed, 'price_changed', { lines, totalPence: 2000 });
  });

  it('refuses a change of VAT rate', async () => {
    const buyer = await shop.newBuyer();
    const reviewed = await buyer.review();
    await changeProduct(shop.db, buyer.products[0].id, { vatRate: 0.2 });
    await expectRefusal(buyer, reviewed, 'price_changed', { lines: [], totalPence: 2400 });
  });

  it.each([3, 0])("refuses after another device's edit to %i", async (qty) => {
    const buyer = await shop.newBuyer();
    const reviewed = await buyer.review();
    shop.clock.advance(1000);
    await buyer.edit([{ productId: buyer.products[0].id, qty }]);
    await expectRefusal(buyer, reviewed, 'basket_changed');
  });

  it('refuses a review that repeats one line in place of another', async () => {
    const buyer = await shop.newBuyer({ lines: [{ qty: 1 }, { qty: 1 }] });
    const reviewed = await buyer.review();
    await expectRefusal(
      buyer,
      { ...reviewed, lines: [reviewed.lines[0], reviewed.lines[0]] },
      'basket_changed',
    );
  });

  it('names the lines that are out of stock or discontinued, but not those that are low', async () => {
    const buyer = await shop.newBuyer({ lines: [{ qty: 1 }, { qty: 1 }, { qty: 1, stockState: 'low' }] });
    const [out, gone] = buyer.products;
    await changeProduct(shop.db, out.id, { stockState: 'out' });
    await changeProduct(shop.db, gone.id, { active: false });
    const lines = [
      { productId: out.id, name: out.name, reason: 'out_of_stock' },
      { productId: gone.id, name: gone.name, reason: 'discontinued' },
    ];
    await expectRefusal(buyer, await buyer.review(), 'lines_unavailable', { lines });
  });
});

describe('slots and addresses', () => {
  it("refuses tomorrow's slot picked at 23:59 and placed at 00:01, by London's clocks", async () => {
    shop.clock.set('2027-06-10T22:59:00Z');
    const buyer = await shop.newBuyer();
    expect(buyer.slot.start).toBe('2027-06-11T05:00:00.000Z');
    shop.clock.set('2027-06-10T23:01:00Z');
    await expectRefusal(buyer, await buyer.review(), 'slot_unavailable');
  });

  it('takes a slot 14 days ahead, and not 15', async () => {
    const buyer = await shop.newBuyer();
    const all = await shop.db.select().from(slots).where(eq(slots.branchId, buyer.slot.branchId));
    const on = (day) =>
      buyer.review({
        slotId: all.find((s) => s.fulfilment === 'collect' && s.startsAt.getUTCDate() === day).id,
      });
    await expectRefusal(buyer, await on(21), 'slot_unavailable');
    expect((await buyer.post('/orders', await on(20))).status).toBe(201);
  });

  it.each([
    ['full', { capacity: 0 }],
    ['withdrawn', { withdrawnAt: new Date() }],
    ['for the other kind of fulfilment', { fulfilment: 'deliver', endsAt: new Date(0) }],
  ])('refuses a slot that is %s', async (_kind, change) => {
    const buyer = await shop.newBuyer();
    await shop.db.update(slots).set(change).where(eq(slots.id, buyer.slot.id));
    await expectRefusal(buyer, await buyer.review(), 'slot_unavailable');
  });

  it('refuses a slot that does not exist', async () => {
    const buyer = await shop.newBuyer();
    await expectRefusal(buyer, await buyer.review({ slotId: randomUUID() }), 'slot_unavailable');
  });

  it.each([
    ['E1', 'E1W 2AB', undefined],
    ['E1', 'E14 5AB', 'no_delivery'],
    ['E', 'E14 5AB', undefined],
    ['E', 'EC1A 1BB', 'no_delivery'],
    ['E', 'EN3 4AB', 'no_delivery'],
  ])('a branch that covers %s answers %s with %s', async (prefix, postcode, code) => {
    const slot = await shop.newSlot({ fulfilment: 'deliver', deliveryPostcodePrefixes: [prefix] });
    const buyer = await shop.newBuyer({ slot, fulfilment: 'deliver', lines: [{ qty: 20 }] });
    const address = await addAddress(shop.db, buyer.id, { postcode });
    const { status, body } = await buyer.post('/orders', await buyer.review({ addressId: address.id }));
    expect([status, body.code]).toEqual([code ? 409 : 201, code]);
  });

  it("needs the customer's own address for delivery", async () => {
    const [buyer, other] = [await buyerOfBasketA(), await shop.newBuyer()];
    expect((await buyer.post('/orders', await buyer.review({ addressId: other.address.id }))).status).toBe(
      404,
    );
    expect((await buyer.post('/orders', await buyer.review({ addressId: undefined }))).status).toBe(400);
  });
});

describe('repeats', () => {
  it('gives the same order in its current state for the same key, and refuses the key with another body', async () => {
    const buyer = await shop.newBuyer();
    const request = await buyer.review();
    const { body: order } = await buyer.post('/orders', request);
    await buyer.charge(order, await buyer.savedCard());

    const reordered = Object.fromEntries(Object.entries(request).reverse());
    expect(await buyer.post('/orders', reordered)).toMatchObject({
      status: 200,
      body: { id: order.id, status: 'paid' },
    });
    expect((await buyer.post('/orders', { ...request, totalPence: 1 })).body.code).toBe('key_reused');
    expect(await shop.booked(buyer.slot)).toBe(1);
  });

  it("does not let one customer's key find another's order", async () => {
    const [first, second] = [await shop.newBuyer(), await shop.newBuyer()];
    const idempotencyKey = randomUUID();
    await first.post('/orders', await first.review({ idempotencyKey }));
    expect((await second.post('/orders', await second.review({ idempotencyKey }))).status).toBe(201);
  });

  it('allows one unpaid order, and another once that is cancelled', async () => {
    const buyer = await shop.newBuyer();
    const first = await buyer.place();
    const { body } = await buyer.post('/orders', await buyer.review());
    expect(body).toMatchObject({ code: 'unpaid_order', details: { orderId: first.id } });

    await buyer.cancel(first);
    expect((await buyer.place()).id).not.toBe(first.id);
    expect(await shop.booked(buyer.slot)).toBe(1);
  });
});
