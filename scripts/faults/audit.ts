import { sql } from 'drizzle-orm';
import { statement, type Database } from '@/backend/db/database';
import { slots } from '@/backend/db/schema/branches';
import { orders } from '@/backend/db/schema/orders';
import { paymentAttempts, savedCards } from '@/backend/db/schema/payments';
import type { StandIn } from '@/backend/stand-ins/processor';
import { TEST_CARDS } from '@/backend/stand-ins/processor/testCards';
import { isPaid, isUnpaid } from '@/domain/orderStatus';
import type { Order } from '@/domain/wire/orders';

const CARD_NUMBERS = new RegExp(
  Object.values(TEST_CARDS)
    .map(({ number }) => number.replaceAll(' ', '(?:[ +-]|%20)?'))
    .join('|'),
  'g',
);

export const countCardNumbers = (text: string) => text.match(CARD_NUMBERS)?.length ?? 0;

export const outstandingWork = statement(
  'outstanding_work',
  `select id::text from payment_attempts where due_at is not null union all select id from card_removals`,
);

/** Brings every deadline that is still running a minute closer, so that half an hour passes in seconds. */
export async function skipAMinute(db: Database) {
  const shift = (table: string, columns: string[]) =>
    db.execute(
      sql.raw(`update ${table} set ${columns.map((column) => `${column} = ${column} - interval '1 minute'`).join()}
        where id in (select id from ${table} where ${columns[0]} is not null for no key update skip locked)`),
    );
  await shift('orders', ['pay_by']);
  await shift('payment_attempts', ['due_at', 'created_at']);
  await shift('card_removals', ['due_at']);
}

/** Compares our records with the processor's ledger and with what customers were told. Every fault should be 0. */
export async function audit(db: Database, standIn: StandIn, told: Order[]) {
  const stored = await db.select().from(orders);
  const places = await db.select().from(slots);
  const attempts = await db.select().from(paymentAttempts);
  const ourCards = new Set((await db.select().from(savedCards)).map((card) => card.processorCardId));
  const theirCards = standIn.savedCards().map(({ id }) => id);
  const ledger = standIn.ledger();

  const count = <Item>(items: Item[], test: (item: Item) => unknown) => items.filter(test).length;
  const withStatus = (status: string) => ledger.filter(({ answer }) => answer.status === status);
  const taken = withStatus('succeeded');
  const takenFor = (number: number) => taken.filter(({ request }) => request?.reference === String(number));
  const paid = stored.filter(({ status }) => isPaid(status));
  const paidRefs = new Map(paid.map((order) => [order.paymentRef, order.totalPence]));
  const held = (slotStart: Date) =>
    count(stored, (order) => order.status !== 'cancelled' && +order.slotStart === +slotStart);
  const statusOf = new Map(stored.map(({ id, status }) => [id, status]));

  const totals = {
    orders: stored.length,
    paid: paid.length,
    cancelled: count(stored, ({ status }) => status === 'cancelled'),
    'charges kept': taken.length,
    'charges declined': withStatus('declined').length,
    'charges voided': withStatus('voided').length,
    'charges refunded': withStatus('refunded').length,
  };
  const faults = {
    'double charges': count(stored, ({ number }) => takenFor(number).length > 1),
    'charges with no paid order of that amount, and no refund': count(
      taken,
      ({ answer, request }) => !('id' in answer) || paidRefs.get(answer.id) !== request?.amountPence,
    ),
    'paid orders with no charge': count(paid, ({ number }) => takenFor(number).length === 0),
    'orders that nobody meant to place': stored.length - new Set(told.map(({ id }) => id)).size,
    'orders that differ from what the customer was told': count(
      told,
      ({ id, status }) => statusOf.get(id) !== status,
    ),
    'overbooked slots': count(places, (slot) => held(slot.startsAt) > slot.capacity),
    'leaked slots': count(places, (slot) => held(slot.startsAt) !== slot.booked),
    'stuck orders': count(stored, ({ status }) => isUnpaid(status)),
    'stuck payments':
      count(attempts, ({ state }) => !['paid', 'failed', 'refunded'].includes(state)) +
      withStatus('action_required').length,
    'cards that only one side holds':
      ourCards.size + theirCards.length - 2 * count(theirCards, (id) => ourCards.has(id)),
  };
  return { totals, faults };
}
