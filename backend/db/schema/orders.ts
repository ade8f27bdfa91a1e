import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { PostalAddress } from '../../../domain/wire/account';
import { FULFILMENTS } from '../../../domain/wire/branches';
import { ORDER_STATUSES } from '../../../domain/wire/orders';
import { branchRef, slots } from './branches';
import { instant, randomId } from './columns';
import { customerRef } from './customers';

/** A total can pass 2³¹. */
const pence = () => bigint({ mode: 'number' }).notNull();

export const orders = pgTable(
  'orders',
  {
    id: randomId(),
    number: integer().unique().generatedByDefaultAsIdentity({ startWith: 100_001 }),
    customerId: customerRef(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    fulfilment: text({ enum: FULFILMENTS }).notNull(),
    branchId: branchRef(),
    /** The slot in which the order holds a place. Cancelling gives the place back and clears this. */
    slotId: uuid().references(() => slots.id, { onDelete: 'set null' }),
    slotStart: instant().notNull(),
    slotEnd: instant().notNull(),
    addressId: uuid(),
    address: jsonb().$type<PostalAddress>(),
    /** Whom to hand a paid, open order to, once the account that knew is deleted. */
    contact: jsonb().$type<{ businessName: string | null; phone: string | null }>(),
    lineCount: integer().notNull(),
    subtotalPence: pence(),
    discountPence: pence(),
    vatPence: pence(),
    deliveryPence: pence(),
    totalPence: pence(),
    paymentRef: text(),
    /** When the order is cancelled, if it is still unpaid. */
    payBy: instant(),
    idempotencyKey: uuid(),
    requestHash: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('orders_of_customer').on(table.customerId, table.createdAt, table.number),
    index().on(table.slotStart, table.branchId),
    index().on(table.slotId),
    index('uncompleted_orders')
      .on(table.status, table.number)
      .where(sql`status <> 'completed'`),
    unique('one_order_per_key').on(table.customerId, table.idempotencyKey),
    uniqueIndex('one_unpaid_order')
      .on(table.customerId)
      .where(sql`status in ('placed', 'payment_failed')`),
    check('order_adds_up', sql`total_pence = subtotal_pence - discount_pence + vat_pence + delivery_pence`),
  ],
);

export const orderRef = () =>
  uuid()
    .notNull()
    .references(() => orders.id);

export const orderLines = pgTable(
  'order_lines',
  {
    orderId: orderRef(),
    position: integer().notNull(),
    /** No foreign key: products are never deleted, and its row locks would make ordering wait on imports. */
    productId: uuid().notNull(),
    nameSnapshot: text().notNull(),
    sku: text().notNull(),
    packSize: text().notNull(),
    qty: integer().notNull(),
    listPricePence: integer().notNull(),
    unitPricePence: integer().notNull(),
    vatRate: doublePrecision().notNull(),
    vatPence: pence(),
  },
  (table) => [primaryKey({ columns: [table.orderId, table.position] })],
);

export const orderEvents = pgTable(
  'order_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    orderId: orderRef(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    at: instant().notNull(),
    /** When to try e-mailing the customer about it. Null when there is nothing to send. */
    dueAt: instant(),
  },
  (table) => [
    index().on(table.orderId),
    index()
      .on(table.dueAt)
      .where(sql`due_at is not null`),
  ],
);
