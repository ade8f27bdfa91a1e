import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '@/domain/londonTime';
import { answerChallenge } from '../../stand-ins/processor/testing/shopper';
import { operateOrder } from '../orders/operate';
import { openShop } from '../orders/testing/shop';

const shop = await openShop();
const minutes = (count) => count * MINUTE_MS;
const confirming = { status: 'placed', payment: { state: 'confirming' } };

/** A buyer whose charge met `fault`. */
async function interrupted(fault, waitMs = 0) {
  const buyer = await shop.newBuyer();
  const [order, choice] = [await buyer.place(), await buyer.newCard('visa', { save: true })];
  shop.clock.advance(waitMs);
  shop.spoil('charge', fault);
  expect((await buyer.charge(order, choice)).body).toMatchObject(confirming);
  shop.standIn.misbehave();
  return { buyer, order, choice };
}

describe('placed and not charged', () => {
  it('expires at 30 minutes and releases its place once', async () => {
    const buyer = await shop.newBuyer();
    await (await shop.newBuyer({ slot: buyer.slot })).buy();
    const order = await buyer.place();
    await shop.later(minutes(30) - 1);
    expect((await buyer.stored(order)).status).toBe('placed');
    await shop.later(1);
    expect((await buyer.stored(order)).status).toBe('cancelled');
    await buyer.cancel(order);
    await shop.later(minutes(1));
    expect(await shop.booked(buyer.slot)).toBe(1);
  });

  it('cannot be paid once its time is up, and reads as cancelled, before any job has run', async () => {
    const buyer = await shop.newBuyer();
    const order = await buyer.place();
    shop.clock.advance(minutes(30));
    expect((await buyer.charge(order, await buyer.savedCard())).body.code).toBe('order_cancelled');
    expect((await buyer.get(`/orders/${order.id}`)).body.status).toBe('cancelled');
  });
});

describe('committed and never sent', () => {
  it('does not take "not found" for an answer, and fails only on a confirmed void', async () => {
    const { buyer, order } = await interrupted('lose_request');
    await shop.later(30_000);
    expect(await buyer.stored(order)).toMatchObject(confirming);

    shop.spoil('voidCharge', 'lose_reply');
    await shop.later(minutes(45));
    expect(await buyer.stored(order)).toMatchObject(confirming);

    shop.standIn.misbehave();
    await shop.later(minutes(1));
    const failureReason = 'The payment did not go through. Nothing was charged.';
    expect(await buyer.stored(order)).toMatchObject({ status: 'payment_failed', payment: { failureReason } });
  });

  it('is sent when the device repeats its key', async () => {
    const { buyer, order, choice } = await interrupted('fail');
    expect((await buyer.charge(order, choice)).body.status).toBe('paid');
    expect(shop.chargesOf(order)).toEqual(['succeeded']);
  });

  it('takes nothing when the charge arrives after its void and a retry', async () => {
    const buyer = await shop.newBuyer();
    const [order, choice, held] = [await buyer.place(), await buyer.savedCard(), shop.holdCharge()];
    const slow = buyer.charge(order, choice);
    await held.arrived;
    await shop.later(minutes(1));
    await buyer.retry(order, await buyer.savedCard());
    held.release();
    expect((await slow).body).toMatchObject({ status: 'paid', payment: { state: 'paid' } });
    expect(shop.chargesOf(order)).toEqual(['succeeded']);
  });
});

describe('charged and not recorded', () => {
  it.each([
    ['the job', () => shop.later(10_000)],
    ['reading the order', ({ buyer, order }) => buyer.get(`/orders/${order.id}`)],
    ['a repeat of the key', ({ buyer, order, choice }) => buyer.charge(order, choice)],
  ])('is settled by %s', async (_how, settle) => {
    const { buyer, order, choice } = await interrupted('lose_reply');
    await settle({ buyer, order, choice });
    expect((await buyer.stored(order)).status).toBe('paid');
    expect(shop.chargesOf(order)).toEqual(['succeeded']);
    expect(await buyer.basket()).toEqual([]);
    expect(await buyer.cards()).toHaveLength(1);
  });

  it('pays the order on a success at minute 31, because an attempt in flight defers expiry', async () => {
    const { buyer, order } = await interrupted('lose_reply', minutes(29));
    shop.standIn.misbehave(() => 'fail');
    await shop.later(minutes(2));
    expect((await buyer.get(`/orders/${order.id}`)).body).toMatchObject(confirming);

    shop.standIn.misbehave();
    await shop.later(10_000);
    expect((await buyer.stored(order)).status).toBe('paid');
    expect(await shop.booked(buyer.slot)).toBe(1);
  });

  it('refunds money that turns up after a cancellation, and keeps no card', async () => {
    const { buyer, order } = await interrupted('lose_reply');
    shop.standIn.misbehave(() => 'fail');
    expect((await buyer.cancel(order)).body.status).toBe('cancelled');
    expect(await shop.booked(buyer.slot)).toBe(0);

    shop.spoil('refund', 'lose_reply');
    await shop.later(minutes(1));
    expect((await buyer.stored(order)).payment.state).toBe('refunding');
    shop.standIn.misbehave();
    await shop.later(minutes(1));
    expect(await buyer.stored(order)).toMatchObject({ status: 'cancelled', payment: { state: 'refunded' } });
    expect(shop.chargesOf(order)).toEqual(['refunded']);
    expect([await buyer.cards(), shop.cardsAtProcessor(buyer)]).toEqual([[], []]);
    expect(await buyer.basket()).toHaveLength(1);
  });
});

describe('3-D Secure left open', () => {
  it('is voided at 10 minutes, after which approving takes nothing', async () => {
    const buyer = await shop.newBuyer();
    const order = await buyer.buy('secure');
    await shop.later(minutes(10) - 10_000);
    expect((await buyer.stored(order)).payment.state).toBe('action_required');
    await shop.later(10_000);
    await answerChallenge(order.payment.actionUrl);
    const failureReason = 'The check with your bank was not finished. Nothing was charged.';
    expect(await buyer.stored(order)).toMatchObject({ status: 'payment_failed', payment: { failureReason } });
    expect(shop.chargesOf(order)).toEqual(['voided']);
  });

  it('is voided by cancelling', async () => {
    const buyer = await shop.newBuyer();
    const order = await buyer.buy('secure');
    expect((await buyer.cancel(order)).body).toMatchObject({
      status: 'cancelled',
      payment: { actionUrl: null },
    });
    expect(shop.chargesOf(order)).toEqual(['voided']);
  });
});

describe('the 30 minutes', () => {
  it('run from the first failure and never extend', async () => {
    const buyer = await shop.newBuyer();
    const order = await buyer.place();
    shop.clock.advance(minutes(20));
    const { payBy } = (await buyer.charge(order, await buyer.savedCard('declined'))).body.payment;
    expect(Date.parse(payBy)).toBe(shop.clock.now().getTime() + minutes(30));

    await shop.later(minutes(29));
    expect((await buyer.retry(order, await buyer.savedCard('declined'))).body.payment.payBy).toBe(payBy);
    await shop.later(minutes(1));
    expect((await buyer.stored(order)).status).toBe('cancelled');
    expect(await shop.booked(buyer.slot)).toBe(0);
  });

  it.each([
    ['approve', 'paid', 1],
    ['refuse', 'cancelled', 0],
  ])('wait for a retry that ends at minute 31: %s gives %s', async (answer, status, booked) => {
    const buyer = await shop.newBuyer();
    const order = await buyer.buy('declined');
    await shop.later(minutes(29));
    const { payment } = (await buyer.retry(order, await buyer.savedCard('secure'))).body;
    await shop.later(minutes(2));
    await answerChallenge(payment.actionUrl, answer);
    expect((await buyer.get(`/orders/${order.id}`)).body.status).toBe(status);
    expect(await shop.booked(buyer.slot)).toBe(booked);
  });
});

it('ends with one charge for a paid order and none for any other, whatever happens in between', async () => {
  const steps = {
    visa: async (buyer, order) => buyer.retry(order, await buyer.savedCard()),
    declined: async (buyer, order) => buyer.retry(order, await buyer.savedCard('declined')),
    secure: async (buyer, order) => buyer.retry(order, await buyer.savedCard('secure')),
    async approve(buyer, order) {
      const { actionUrl } = (await buyer.stored(order)).payment;
      if (actionUrl) await answerChallenge(actionUrl);
    },
    read: (buyer, order) => buyer.get(`/orders/${order.id}`),
    cancel: (buyer, order) => buyer.cancel(order),
    operatorCancels: (_buyer, order) => operateOrder(shop.context, order.id, 'cancelled'),
    wait: () => shop.later(minutes(8)),
  };
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(steps), 'visa', 'secure', 'wait'),
    fc.constantFrom(undefined, 'fail', 'lose_request', 'lose_reply'),
  );
  const property = fc.asyncProperty(fc.array(step, { minLength: 2, maxLength: 6 }), async (story) => {
    const buyer = await shop.newBuyer();
    const order = await buyer.place();
    for (const [name, fault] of story) {
      shop.standIn.misbehave(() => fault);
      await steps[name](buyer, order);
    }
    shop.standIn.misbehave();
    await shop.later(minutes(31));
    await shop.later(minutes(31));

    const { status } = await buyer.stored(order);
    const kept = status === 'paid' ? 1 : 0;
    expect(['paid', 'cancelled']).toContain(status);
    expect(shop.chargesOf(order).filter((charge) => charge === 'succeeded')).toHaveLength(kept);
    expect(shop.chargesOf(order)).not.toContain('action_required');
    expect(await shop.booked(buyer.slot)).toBe(kept);
  });
  await fc.assert(property, { seed: 5, numRuns: 25 });
});
