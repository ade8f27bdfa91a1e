import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach } from 'vitest';
import { priceLines } from '@/domain/pricing';
import { slots } from '../../../db/schema/branches';
import { savedCards } from '../../../db/schema/payments';
import { TEST_CARDS } from '../../../stand-ins/processor/testCards';
import { enterCard } from '../../../stand-ins/processor/testing/shopper';
import { startTestApi } from '../../../testing/api';
import { addAddress, addBranch, addProducts } from '../../../testing/fixtures';
import { readLinesToOrder } from '../../basket/ordering';
import { basketChange } from '../../basket/testing/basketChange';
import { listOpenSlots } from '../../branches/slots';

/** Call at the top of a test file: the test API, with customers who can shop and pay. */
export async function openShop(options = {}) {
  const api = await startTestApi(options);
  const opening = api.clock.now();
  beforeEach(() => {
    api.clock.set(opening);
    api.standIn.misbehave();
  });

  /** The first open slot of a branch of its own. */
  async function newSlot({ fulfilment = 'collect', ...branchFields } = {}) {
    const branch = await addBranch(api.context, branchFields);
    return (await listOpenSlots(api.db, api.clock.now(), { branchId: branch.id, fulfilment }))[0];
  }

  const booked = async ({ id }) => (await api.db.select().from(slots).where(eq(slots.id, id)))[0].booked;

  /** A customer with an address, a slot in mind and `lines` (a quantity and product fields) in the basket. */
  async function newBuyer({
    lines = [{ qty: 2 }],
    slot: given = undefined,
    fulfilment = 'collect',
    ...fields
  } = {}) {
    const customer = await api.newCustomer(fields);
    const slot = given ?? (await newSlot({ fulfilment }));
    const address = await addAddress(api.db, customer.id);
    const products = await addProducts(
      api.db,
      lines.map(({ qty, ...product }) => product),
    );

    const edit = (edits) => customer.put('/basket', basketChange(edits, api.clock.now()));
    const basket = () => readLinesToOrder(api.db, customer.id, api.clock.now());

    async function fill() {
      api.clock.advance(10);
      await edit(products.map(({ id }, index) => ({ productId: id, qty: lines[index].qty })));
    }
    await fill();

    /** The body of POST /orders for the basket as it stands. */
    async function review(changes = {}) {
      const seen = await basket();
      return {
        idempotencyKey: randomUUID(),
        fulfilment,
        slotId: slot.id,
        addressId: address.id,
        lines: seen.map(({ productId, qty, unitPricePence }) => ({ productId, qty, unitPricePence })),
        totalPence: priceLines(seen, fulfilment).totalPence,
        ...changes,
      };
    }

    async function place() {
      const { status, body } = await customer.post('/orders', await review());
      if (status !== 201) throw new Error(`Placing failed: ${JSON.stringify(body)}`);
      return body;
    }

    async function savedCard(name = 'visa', changes = {}) {
      const card = { ...api.standIn.saveTestCard(customer.id, name), fingerprint: randomUUID(), ...changes };
      const [{ id }] = await api.db
        .insert(savedCards)
        .values({ ...card, customerId: customer.id, lastUsedAt: new Date(0) })
        .returning();
      return { idempotencyKey: randomUUID(), cardId: id };
    }

    async function newCard(name = 'visa', { save = false, expiry = undefined } = {}) {
      const { body: setup } = await customer.post('/payments/setup', {});
      await enterCard(setup.url, TEST_CARDS[name].number, expiry);
      const { body } = await customer.get(`/payments/setup/${setup.id}`);
      return { idempotencyKey: randomUUID(), newCard: body.card.token, save };
    }

    const charge = (order, choice) => customer.post('/payments/charge', { orderId: order.id, ...choice });
    const retry = (order, choice) => customer.post(`/orders/${order.id}/retry`, choice);

    return {
      ...customer,
      ...{ slot, address, products, edit, basket, fill, review, place, savedCard, newCard, charge, retry },
      /** Places the basket and charges a saved test card. */
      buy: async (name = 'visa') => (await charge(await place(), await savedCard(name))).body,
      cancel: (order) => customer.post(`/orders/${order.id}/cancel`),
      cards: async () => (await customer.get('/payments/cards')).body.items,
      /** The order as stored. Unlike GET /orders/:id, this settles nothing. */
      stored: async (order) =>
        (await customer.get('/orders?detail=full')).body.items.find(({ id }) => id === order.id),
    };
  }

  /** What the processor's own ledger says about an order. */
  const chargesOf = (order) =>
    api.standIn
      .ledger()
      .filter(({ request }) => request?.reference === order.number)
      .map(({ answer }) => answer.status);

  const cardsAtProcessor = ({ id }) => api.standIn.savedCards().filter(({ customer }) => customer === id);

  const spoil = (operation, fault) =>
    api.standIn.misbehave((asked) => (asked === operation ? fault : undefined));

  /** Keeps the next charge waiting at the processor's door. */
  function holdCharge() {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    const arrived = new Promise((resolve) => {
      api.standIn.misbehave(() => {
        api.standIn.misbehave();
        resolve();
        return released;
      });
    });
    return { arrived, release };
  }

  async function later(ms) {
    api.clock.advance(ms);
    await api.runJobs('settle-payments', 'expire-orders', 'remove-cards');
  }

  return { ...api, newSlot, newBuyer, booked, chargesOf, cardsAtProcessor, spoil, holdCharge, later };
}
