import { sql } from 'drizzle-orm';
import {
  bigint,
  customType,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, randomId } from './columns';

const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (value) => Buffer.from(value),
});

export const operatorKeys = pgTable(
  'operator_keys',
  {
    id: randomId(),
    name: text().notNull(),
    hash: text().notNull().unique(),
    createdAt: instant().notNull(),
    revokedAt: instant(),
  },
  (table) => [
    uniqueIndex('one_live_key_per_name')
      .on(table.name)
      .where(sql`revoked_at is null`),
  ],
);

export const operatorChanges = pgTable('operator_changes', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  keyId: uuid()
    .notNull()
    .references(() => operatorKeys.id),
  at: instant().notNull(),
  method: text().notNull(),
  path: text().notNull(),
  /** JSON, kept as text because jsonb refuses some characters that a request may hold. */
  request: text(),
  /** Null until the reply is sent. */
  status: integer(),
  outcome: jsonb(),
});

export const pictures = pgTable('pictures', {
  /** The SHA-256 of the content, so that an address always shows the same picture. */
  id: text().primaryKey(),
  mediaType: text().notNull(),
  content: bytes().notNull(),
});

/** Parts of a price list that wait to be applied together. They may arrive through different servers. */
export const importBatches = pgTable(
  'import_batches',
  {
    importId: uuid().notNull(),
    position: integer().notNull(),
    rows: jsonb().notNull(),
    receivedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.importId, table.position] })],
);
