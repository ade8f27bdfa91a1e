import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '@/domain/londonTime';
import { TEST_CARDS } from '../../stand-ins/processor/testCards';
import { answerChallenge } from '../../stand-ins/processor/testing/shopper';
import { basketChange } from '../basket/testing/basketChange';
import { openShop } from '../orders/testing/shop';

const shop = await openShop();
const statuses = (order) => order.events.map(({ status }) => status);

describe('paying', () => {
  it('pays with a saved card, which becomes the last used', async () => {
    const buyer = await shop.newBuyer();
    await buyer.savedCard('visa', { id: '00000000-0000-4000-8000-000000000000' });
    const order = await buyer.buy('mastercard');
    expect(order).toMatchObject({
      status: 'paid',
      paymentRef: shop.standIn.ledger().at(-1).answer.id,
      payment: { state: 'paid', card: { brand: 'Mastercard', last4: '4444' }, payBy: null },
    });
    expect(statuses(order)).toEqual(['placed', 'paid']);
    expect((await buyer.cards()).map(({ last4 }) => last4)).toEqual(['4444', '4242']);
  });

  it('says why a card was declined, keeps the slot and the basket, and takes another card', async () => {
    const buyer = await shop.newBuyer();
    const { body: failed } = await buyer.charge(
      await buyer.place(),
      await buyer.newCard('declined', { save: true }),
    );
    expect(failed).toMatchObject({
      status: 'payment_failed',
      payment: { failureReason: 'Your bank declined this card.' },
    });
    expect(await buyer.cards()).toEqual([]);
    expect(await buyer.basket()).toHaveLength(1);
    expect(await shop.booked(buyer.slot)).toBe(1);

    const { body: paid } = await buyer.retry(failed, await buyer.newCard());
    expect(statuses(paid)).toEqual(['placed', 'payment_failed', 'placed', 'paid']);
    expect(shop.chargesOf(paid)).toEqual(['declined', 'succeeded']);
  });

  it.each([
    ['approve', 'paid', 1],
    ['refuse', 'payment_failed', 0],
  ])('takes the outcome of 3-D Secure from the processor alone: %s', async (answer, status, cards) => {
    const buyer = await shop.newBuyer();
    const { body: order } = await buyer.charge(
      await buyer.place(),
      await buyer.newCard('secure', { save: true }),
    );
    const waiting = {
      status: 'placed',
      payment: { state: 'action_required', actionUrl: order.payment.actionUrl },
    };
    expect((await buyer.get(`/orders/${order.id}`)).body).toMatchObject(waiting);
    expect(await buyer.cards()).toEqual([]);

    await answerChallenge(order.payment.actionUrl, answer);
    expect((await buyer.get(`/orders/${order.id}`)).body).toMatchObject({
      status,
      payment: { actionUrl: null },
    });
    expect(await buyer.cards()).toHaveLength(cards);
  });

  it('takes the ordered lines out of the basket for good, and keeps what was added since', async () => {
    const buyer = await shop.newBuyer({ lines: [{ qty: 2 }, { qty: 3 }, { qty: 0 }] });
    const [ordered, raised, extra] = buyer.products.map(({ id }) => id);
    const lateReplay = basketChange([{ productId: ordered, qty: 2 }], shop.clock.now());
    shop.clock.advance(1000);
    const order = await buyer.place();
    shop.clock.advance(1000);
    await buyer.edit([
      { productId: raised, qty: 5 },
      { productId: extra, qty: 1 },
    ]);
    await buyer.charge(order, await buyer.savedCard());
    await buyer.put('/basket', lateReplay);
    expect(await buyer.basket()).toMatchObject([
      { productId: raised, qty: 2 },
      { productId: extra, qty: 1 },
    ]);
  });
});

describe('repeats', () => {
  it('answers the same key with the order as it stands, even with the processor down', async () => {
    const buyer = await shop.newBuyer();
    const [order, choice] = [await buyer.place(), await buyer.newCard()];
    const { body: paid } = await buyer.charge(order, choice);
    await buyer.fill();
    shop.standIn.misbehave(() => 'fail');
    expect((await buyer.charge(order, choice)).body).toEqual(paid);
    expect((await buyer.retry(order, choice)).body).toEqual(paid);
    expect(shop.chargesOf(order)).toEqual(['succeeded']);
    expect(await buyer.basket()).toHaveLength(1);
  });

  it('does not try a declined key again', async () => {
    const buyer = await shop.newBuyer();
    const [order, choice] = [await buyer.place(), await buyer.savedCard('declined')];
    await buyer.charge(order, choice);
    expect((await buyer.retry(order, choice)).body.status).toBe('payment_failed');
    expect(shop.chargesOf(order)).toEqual(['declined']);
  });

  it('refuses a key with another card or for another order', async () => {
    const buyer = await shop.newBuyer();
    const [order, choice] = [await buyer.place(), await buyer.savedCard('declined')];
    await buyer.charge(order, choice);
    const { cardId } = await buyer.savedCard();
    expect((await buyer.retry(order, { ...choice, cardId })).body.code).toBe('key_reused');
    await buyer.cancel(order);
    expect((await buyer.charge(await buyer.place(), choice)).body.code).toBe('key_reused');
  });
});

describe('refusals', () => {
  it.each([
    ['visa', 'already_paid'],
    ['secure', 'payment_in_progress'],
  ])('after the %s card, a new key is refused as %s', async (card, code) => {
    const buyer = await shop.newBuyer();
    const order = await buyer.buy(card);
    expect(await buyer.retry(order, await buyer.savedCard())).toMatchObject({ status: 409, body: { code } });
    expect(shop.chargesOf(order)).toHaveLength(1);
  });

  it('does not let a customer cancel a paid order, or pay a cancelled one', async () => {
    const buyer = await shop.newBuyer();
    const cancelled = (await buyer.cancel(await buyer.place())).body;
    expect((await buyer.charge(cancelled, await buyer.savedCard())).body.code).toBe('order_cancelled');
    expect((await buyer.cancel(await buyer.buy())).body.code).toBe('already_paid');
  });

  it("refuses last month's card without an attempt, and takes this month's", async () => {
    const buyer = await shop.newBuyer();
    const order = await buyer.place();
    const expired = await buyer.savedCard('visa', { expMonth: 12, expYear: 2026 });
    expect((await buyer.charge(order, expired)).body.code).toBe('card_expired');
    await buyer.charge(order, await buyer.newCard('visa', { expiry: '01/27' }));
    expect(shop.chargesOf(order)).toEqual(['succeeded']);
  });

  it('stops after ten attempts', async () => {
    const buyer = await shop.newBuyer();
    const [order, { cardId }] = [await buyer.place(), await buyer.savedCard('declined')];
    for (let tries = 0; tries < 10; tries++)
      await buyer.retry(order, { cardId, idempotencyKey: randomUUID() });
    expect((await buyer.retry(order, await buyer.savedCard())).body.code).toBe('too_many_attempts');
    expect(shop.chargesOf(order)).toHaveLength(10);
  });

  it('takes exactly one card, and never a card number', async () => {
    const buyer = await shop.newBuyer();
    const order = await buyer.place();
    const number = TEST_CARDS.visa.number.replaceAll(' ', '');
    for (const card of [{}, { cardId: randomUUID(), newCard: 'setup_1' }, { newCard: number }]) {
      const reply = await buyer.charge(order, { idempotencyKey: randomUUID(), ...card });
      expect(reply.status).toBe(400);
      expect(JSON.stringify(reply.body) + shop.logs.join()).not.toContain(number);
    }
  });

  it("sends a browser back only to the app's own scheme", async () => {
    const buyer = await shop.newBuyer();
    const setUp = async (returnUrl) => (await buyer.post('/payments/setup', { returnUrl })).status;
    expect(await setUp('larder://checkout')).toBe(200);
    expect(await setUp('https://example.com/larder://')).toBe(400);
  });

  it('makes no attempt with a set-up that is unfinished or has lapsed, or while the processor is down', async () => {
    const buyer = await shop.newBuyer();
    const lapsed = await buyer.newCard();
    shop.clock.advance(HOUR_MS);
    const order = await buyer.place();
    const { body: unfinished } = await buyer.post('/payments/setup');
    expect((await buyer.get(`/payments/setup/${unfinished.id}`)).body).toEqual({ card: null });
    expect((await buyer.charge(order, { ...lapsed, newCard: unfinished.id })).status).toBe(404);
    expect((await buyer.charge(order, lapsed)).status).toBe(404);

    const choice = await buyer.newCard();
    shop.standIn.misbehave(() => 'fail');
    expect(await buyer.charge(order, choice)).toMatchObject({
      status: 503,
      body: { code: 'processor_unavailable' },
    });
    expect((await buyer.stored(order)).payment.state).toBe('none');
  });

  it("finds nothing of another customer's, in a path or in a body", async () => {
    const [owner, other] = [await shop.newBuyer(), await shop.newBuyer()];
    const [order, card, token] = [await owner.place(), await owner.savedCard(), await owner.newCard()];
    const [otherOrder, otherCard] = [await other.place(), await other.savedCard()];
    const replies = [
      await other.get(`/orders/${order.id}`),
      await other.cancel(order),
      await other.retry(order, otherCard),
      await other.charge(order, otherCard),
      await other.charge(otherOrder, card),
      await other.charge(otherOrder, token),
      await other.get(`/payments/setup/${token.newCard}`),
      await other.delete(`/payments/cards/${card.cardId}`),
    ];
    expect(replies.map(({ status }) => status)).toEqual(Array(8).fill(404));
    expect(await owner.stored(order)).toEqual(order);
    expect((await other.get('/orders')).body.items).toMatchObject([{ id: otherOrder.id, status: 'placed' }]);
  });
});

describe('saved cards', () => {
  async function payWithNewCard(buyer, options) {
    await buyer.fill();
    await buyer.charge(await buyer.place(), await buyer.newCard('visa', options));
  }

  it('saves a card only with the tick, and once, with its latest expiry date', async () => {
    const buyer = await shop.newBuyer();
    await payWithNewCard(buyer, { save: false });
    expect([await buyer.cards(), shop.cardsAtProcessor(buyer)]).toEqual([[], []]);

    await payWithNewCard(buyer, { save: true, expiry: '08/29' });
    await payWithNewCard(buyer, { save: true, expiry: '08/32' });
    await shop.later(0);
    const face = { brand: 'Visa', last4: '4242', expMonth: 8, expYear: 2032 };
    expect(await buyer.cards()).toEqual([
      { ...face, id: expect.any(String), lastUsedAt: expect.any(String) },
    ]);
    expect(shop.cardsAtProcessor(buyer)).toMatchObject([{ card: { expYear: 2032 } }]);
  });

  it('removes a card here and at the processor', async () => {
    const buyer = await shop.newBuyer();
    expect((await buyer.delete(`/payments/cards/${(await buyer.savedCard()).cardId}`)).status).toBe(204);
    expect([await buyer.cards(), shop.cardsAtProcessor(buyer)]).toEqual([[], []]);
  });

  it('keeps trying a removal until the processor is back', async () => {
    const buyer = await shop.newBuyer();
    shop.spoil('removeCard', 'fail');
    expect((await buyer.delete(`/payments/cards/${(await buyer.savedCard()).cardId}`)).status).toBe(204);
    await shop.later(MINUTE_MS);
    expect(await buyer.cards()).toEqual([]);
    expect(shop.cardsAtProcessor(buyer)).toHaveLength(1);

    shop.standIn.misbehave();
    await shop.later(MINUTE_MS);
    expect(shop.cardsAtProcessor(buyer)).toEqual([]);
  });
});
