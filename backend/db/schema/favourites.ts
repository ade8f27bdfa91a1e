import { integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { productRef } from './catalogue';
import { instant } from './columns';
import { customerRef } from './customers';

export const favourites = pgTable(
  'favourites',
  {
    customerId: customerRef(),
    productId: productRef(),
    defaultQty: integer().notNull(),
    /** The customer's own shelf order, from 0. */
    position: integer().notNull(),
    addedAt: instant().notNull(),
    /** When it was added, or its quantity was last set. An older edit from another device yields to this. */
    updatedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.customerId, table.productId] })],
);
