import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, randomId } from './columns';
import { customerRef, customers } from './customers';

export const sessions = pgTable(
  'sessions',
  {
    id: randomId(),
    /** Null once the account is deleted, which tells a device that comes back to wipe itself. */
    customerId: uuid().references(() => customers.id),
    refreshHash: text().notNull().unique(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.customerId)],
);

export const passcodes = pgTable('passcodes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const passkeys = pgTable(
  'passkeys',
  {
    id: randomId(),
    customerId: customerRef(),
    credentialId: text().notNull().unique(),
    publicKey: text().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.customerId)],
);

export const passkeyChallenges = pgTable('passkey_challenges', {
  challenge: text().primaryKey(),
  expiresAt: instant().notNull(),
});

export const allowances = pgTable('allowances', {
  key: text().primaryKey(),
  spent: integer().notNull(),
  expiresAt: instant().notNull(),
});
