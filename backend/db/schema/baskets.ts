import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { MAX_QUANTITY } from '../../../domain/limits';
import { productRef } from './catalogue';
import { instant, randomId } from './columns';
import { customerRef } from './customers';

export type DeviceProgress = [deviceId: string, lastSeq: number];

/** A customer's one active basket, and their saved ones. */
export const baskets = pgTable(
  'baskets',
  {
    id: randomId(),
    customerId: customerRef(),
    name: text(),
    /** The name as it is compared. */
    nameKey: text(),
    isActive: boolean().notNull(),
    updatedAt: instant().notNull(),
    lastUsedAt: instant(),
    /** Advances with every change to the active basket, so that a merge can tell it was overtaken. */
    version: integer().notNull().default(1),
    /** Most recent first. */
    devices: jsonb().$type<DeviceProgress[]>().notNull().default([]),
  },
  (table) => [
    uniqueIndex('one_active_basket')
      .on(table.customerId)
      .where(sql`is_active`),
    uniqueIndex('one_basket_per_name').on(table.customerId, table.nameKey),
  ],
);

/** Milliseconds since 1970. Stamps order edits, and may run a little ahead of the clock to do so. */
const stamp = () => bigint({ mode: 'number' });

/** A saved basket's lines use only the quantity and the position. `KeptLine` explains the rest. */
export const basketLines = pgTable(
  'basket_lines',
  {
    basketId: uuid()
      .notNull()
      .references(() => baskets.id, { onDelete: 'cascade' }),
    productId: productRef(),
    qty: integer().notNull(),
    position: integer().notNull().default(0),
    seenPricePence: integer(),
    addedAt: stamp().notNull().default(0),
    updatedAt: stamp().notNull().default(0),
    deviceId: uuid(),
    orderedAt: stamp(),
    orderedQty: integer().notNull().default(0),
    leftOver: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.basketId, table.productId] }),
    check('basket_line_qty', sql.raw(`qty between 0 and ${MAX_QUANTITY}`)),
  ],
);
