import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { BUSINESS_TYPES } from '../../../domain/wire/account';
import { branches } from './branches';
import { instant, randomId } from './columns';

export const customers = pgTable('customers', {
  id: randomId(),
  /** The e-mail address in lower case. Null once the account is deleted. */
  authSubject: text().unique(),
  businessName: text(),
  businessType: text({ enum: BUSINESS_TYPES }),
  postcode: text(),
  phone: text(),
  defaultBranchId: uuid().references(() => branches.id),
  notificationsEnabled: boolean().notNull().default(true),
  createdAt: instant().notNull(),
  deletionRequestedAt: instant(),
});

export const customerRef = () =>
  uuid()
    .notNull()
    .references(() => customers.id);

export const addresses = pgTable(
  'addresses',
  {
    id: randomId(),
    customerId: customerRef(),
    label: text().notNull(),
    line1: text().notNull(),
    line2: text(),
    town: text().notNull(),
    postcode: text().notNull(),
    isDefault: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.customerId),
    uniqueIndex('one_default_address')
      .on(table.customerId)
      .where(sql`is_default`),
  ],
);
