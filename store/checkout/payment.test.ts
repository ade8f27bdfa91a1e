import fc from 'fast-check';
import { expect, it } from 'vitest';
import { savedCards } from '@/backend/db/schema/payments';
import { startTestApi } from '@/backend/testing/api';
import { addBranch, addProduct, changeProduct } from '@/backend/testing/fixtures';
import { MINUTE_MS } from '@/domain/londonTime';
import { addToBasket, selectBasketLines, selectBasketQuote } from '../basket';
import { selectCards } from '../cards';
import { selectUnpaidOrder } from '../orders';
import { syncNow } from '../sync';
import { createTestDevice } from '../testing/device';
import {
  choicesMade,
  openCheckout,
  payForBasket,
  payForOrder,
  paymentAbandoned,
  selectChoices,
  selectFollowedOrderId,
  selectPaying,
  selectRefusal,
} from '.';

const api = await startTestApi();
const branch = await addBranch(api.context);

/** A device on Review, with £20 of one product in a basket that it has not sent yet. */
async function atReview(cardName = 'visa') {
  const customer = await api.newCustomer();
  const product = await addProduct(api.db);
  const saved = api.standIn.saveTestCard(customer.id, cardName);
  await api.db.insert(savedCards).values({ customerId: customer.id, lastUsedAt: api.clock.now(), ...saved });
  const device = await createTestDevice(api).signIn(customer);
  await device.dispatch(syncNow('catalogue', 'cards', 'orders', 'basket'));
  device.dispatch(addToBasket(product.id, 2));
  const slot = (await customer.get(`/slots?branchId=${branch.id}&fulfilment=collect`)).body.items.at(-1);
  const [card] = selectCards(device.state());
  const chargesBefore = api.standIn.ledger().length;
  return {
    device,
    product,
    slot,
    card,
    pay: () =>
      device.dispatch(payForBasket({ slot, card, quote: selectBasketQuote(device.state(), 'collect') })),
    statuses: async () => (await customer.get('/orders')).body.items.map(({ status }) => status),
    charges: () =>
      api.standIn
        .ledger()
        .slice(chargesBefore)
        .map(({ answer }) => answer.status),
  };
}

const losingRepliesTo =
  (path) =>
  async (deliver, { url, method }) => {
    const reply = await deliver();
    return url === path && method === 'post' ? undefined : reply;
  };

async function relaunchOnline(device) {
  device.network = (deliver) => deliver();
  await device.launch();
  await device.sync('checkout');
}

it('sends the basket first, and stores each key and the order before they are used', async () => {
  const { device, pay, statuses } = await atReview();
  const writes = [];
  device.network = (deliver, { method, url, data }) => {
    if (method === 'get') return deliver();
    const { idempotencyKey, orderId } = JSON.parse(data);
    const stored = device.stored.get('larder.checkout');
    writes.push([url, ...[idempotencyKey, orderId].filter(Boolean).map((id) => stored.includes(id))]);
    return deliver();
  };
  await pay();
  expect(writes).toEqual([['/basket'], ['/orders', true], ['/payments/charge', true, true]]);
  expect(await statuses()).toEqual(['paid']);
  await expect.poll(() => selectBasketLines(device.state())).toEqual([]);
});

it('ends in one order and one charge, whatever is lost and whenever the app relaunches', async () => {
  const mishaps = fc.array(
    fc.record({ request: fc.constantFrom('sent', 'lost', 'unanswered', 'twice'), relaunch: fc.boolean() }),
    { maxLength: 8 },
  );
  const property = fc.asyncProperty(mishaps, async (script) => {
    const { device, pay, statuses, charges } = await atReview();
    let next = 0;
    device.network = async (deliver) => {
      const fate = script[next++]?.request;
      if (fate === 'lost') return undefined;
      if (fate === 'twice') await deliver();
      const reply = await deliver();
      return fate === 'unanswered' ? undefined : reply;
    };
    await Promise.all([pay(), pay()]);
    while (selectPaying(device.state())) {
      if (script[next - 1]?.relaunch) await device.launch();
      await device.sync('checkout');
    }
    expect(await statuses()).toEqual(['paid']);
    expect(charges()).toEqual(['succeeded']);
    expect(selectFollowedOrderId(device.state())).toBeDefined();
  });
  await fc.assert(property, { seed: 5, numRuns: 25 });
});

it('does not order or charge on a tap that is more than half an hour old', async () => {
  const { device, pay, statuses } = await atReview();
  device.network = () => undefined;
  await pay();
  api.clock.advance(31 * MINUTE_MS);
  await relaunchOnline(device);
  expect(await statuses()).toEqual([]);
  expect(selectRefusal(device.state())).toMatch(/Nothing was charged/);
  expect(selectBasketLines(device.state())).toHaveLength(1);
});

it('still finds out about an old charge that went through', async () => {
  const { device, pay, charges } = await atReview();
  device.network = losingRepliesTo('/payments/charge');
  await pay();
  api.clock.advance(31 * MINUTE_MS);
  await relaunchOnline(device);
  expect(selectUnpaidOrder(device.state())).toBeUndefined();
  expect(selectFollowedOrderId(device.state())).toBeDefined();
  expect(charges()).toEqual(['succeeded']);
});

it('charges nothing when the customer stops while the order is on its way', async () => {
  const { device, pay, charges } = await atReview();
  device.network = (deliver, { url }) => {
    if (url === '/orders') device.dispatch(paymentAbandoned());
    return deliver();
  };
  await pay();
  expect(charges()).toEqual([]);
  expect(selectUnpaidOrder(device.state()).payment.state).toBe('none');
});

it('takes a new key for each retry, and leaves the basket alone until one pays', async () => {
  const { device, pay, card, charges } = await atReview('declined');
  await pay();
  await device.dispatch(payForOrder(selectUnpaidOrder(device.state()), card));
  await device.sync('basket');
  expect(charges()).toEqual(['declined', 'declined']);
  expect(selectBasketLines(device.state())).toHaveLength(1);
});

it('says that the total has changed when only VAT has', async () => {
  const { device, pay, product, statuses } = await atReview();
  await changeProduct(api.db, product.id, { vatRate: 0.2 });
  await pay();
  expect(selectRefusal(device.state())).toMatch(/total has changed/);
  expect(selectBasketQuote(device.state()).totals.totalPence).toBe(2400);
  await pay();
  expect(await statuses()).toEqual(['paid']);
});

it('keeps choices for a quick return to checkout, and not until the next day', async () => {
  const { device, slot } = await atReview();
  device.dispatch(openCheckout());
  device.dispatch(choicesMade({ slot }));
  await device.dispatch(syncNow('basket', 'catalogue'));
  api.clock.advance(10 * MINUTE_MS);
  device.dispatch(openCheckout());
  expect(selectChoices(device.state()).slot).toEqual(slot);
  await device.dispatch(syncNow('basket', 'catalogue'));
  api.clock.advance(61 * MINUTE_MS);
  device.dispatch(openCheckout());
  expect(selectChoices(device.state()).slot).toBeUndefined();
  await device.dispatch(syncNow('basket', 'catalogue'));
});
