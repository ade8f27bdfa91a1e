import { date, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { BUSINESS_TYPES } from '../../../domain/wire/account';

/** The latest snapshot of best sellers. A group too small to be anonymous has no rows. */
export const peerPurchaseStats = pgTable(
  'peer_purchase_stats',
  {
    /** Null for all businesses together. */
    businessType: text({ enum: BUSINESS_TYPES }),
    productId: uuid().notNull(),
    orderCount: integer().notNull(),
    periodEnd: date().notNull(),
  },
  (table) => [unique().on(table.businessType, table.productId).nullsNotDistinct()],
);
