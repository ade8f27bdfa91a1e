import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { CardFace } from '../../../domain/wire/payments';
import { instant, randomId } from './columns';
import { customerRef } from './customers';
import { orderRef } from './orders';

export const savedCards = pgTable(
  'saved_cards',
  {
    id: randomId(),
    customerId: customerRef(),
    processorCardId: text().notNull(),
    fingerprint: text().notNull(),
    brand: text().notNull(),
    last4: text().notNull(),
    expMonth: integer().notNull(),
    expYear: integer().notNull(),
    lastUsedAt: instant().notNull(),
  },
  (table) => [unique('card_saved_once').on(table.customerId, table.fingerprint)],
);

/** Cards that we have forgotten and the processor may still hold. */
export const cardRemovals = pgTable('card_removals', { id: text().primaryKey(), dueAt: instant().notNull() });

const ATTEMPT_STATES = ['confirming', 'action_required', 'failed', 'paid', 'refunding', 'refunded'] as const;

export const paymentAttempts = pgTable(
  'payment_attempts',
  {
    /** Also the charge's key at the processor. */
    id: randomId(),
    orderId: orderRef(),
    customerId: customerRef(),
    /** 1 for an order's first attempt. */
    position: integer().notNull(),
    state: text({ enum: ATTEMPT_STATES }).notNull(),
    idempotencyKey: uuid(),
    requestHash: text(),
    /** The processor's id of the set-up or saved card. */
    source: text(),
    card: jsonb().$type<CardFace>(),
    actionUrl: text(),
    failureCode: text(),
    createdAt: instant().notNull(),
    /** When a job next asks the processor about it. Null when nothing is outstanding. */
    dueAt: instant(),
  },
  (table) => [
    unique('attempts_in_turn').on(table.orderId, table.position),
    unique('one_attempt_per_key').on(table.customerId, table.idempotencyKey),
    uniqueIndex('one_live_attempt')
      .on(table.orderId)
      .where(sql`state in ('confirming', 'action_required', 'paid')`),
    index()
      .on(table.dueAt)
      .where(sql`due_at is not null`),
  ],
);
