import { sql } from 'drizzle-orm';
import {
  check,
  date,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { FULFILMENTS, type OpeningHours } from '../../../domain/wire/branches';
import { instant, randomId } from './columns';

export const branches = pgTable('branches', {
  id: randomId(),
  name: text().notNull(),
  address: text().notNull(),
  postcode: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  phone: text().notNull(),
  hours: jsonb().$type<OpeningHours[]>().notNull(),
  telesalesHours: jsonb().$type<OpeningHours[]>().notNull(),
  deliveryPostcodePrefixes: text().array().notNull(),
});

export const branchRef = () =>
  uuid()
    .notNull()
    .references(() => branches.id);

export const closures = pgTable(
  'closures',
  { branchId: branchRef(), day: date().notNull(), reason: text().notNull() },
  (table) => [primaryKey({ columns: [table.branchId, table.day] })],
);

export const slotTemplates = pgTable(
  'slot_templates',
  {
    branchId: branchRef(),
    fulfilment: text({ enum: FULFILMENTS }).notNull(),
    weekday: integer().notNull(),
    /** London time, HH:mm. */
    starts: text().notNull(),
    ends: text().notNull(),
    capacity: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.branchId, table.fulfilment, table.weekday, table.starts] })],
);

export const slots = pgTable(
  'slots',
  {
    id: randomId(),
    branchId: branchRef(),
    fulfilment: text({ enum: FULFILMENTS }).notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    capacity: integer().notNull(),
    booked: integer().notNull().default(0),
    /** Set while a closure or a changed template withdraws the slot. Its orders keep their places. */
    withdrawnAt: instant(),
  },
  (table) => [
    unique('one_slot_per_time').on(table.branchId, table.fulfilment, table.startsAt, table.endsAt),
    check('slot_not_overbooked', sql`booked between 0 and capacity`),
  ],
);
