import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { STOCK_STATES, type Nutrients } from '../../../domain/wire/catalogue';
import { instant, randomId } from './columns';

/** One row for each change. The stamp tells a version from one of the same number in a restored database. */
export const catalogueVersions = pgTable('catalogue_versions', {
  version: bigint({ mode: 'number' }).primaryKey(),
  stamp: uuid().notNull().defaultRandom(),
});

export const categories = pgTable('categories', {
  id: randomId(),
  name: text().notNull(),
  parentId: uuid().references((): AnyPgColumn => categories.id),
  sort: integer().notNull().default(0),
});

export const nutrientPanels = pgTable('nutrient_panels', {
  id: integer().primaryKey().generatedByDefaultAsIdentity(),
  nutrients: jsonb().$type<Nutrients>().notNull(),
});

export const products = pgTable(
  'products',
  {
    id: randomId(),
    sku: text().notNull().unique(),
    name: text().notNull(),
    categoryId: uuid()
      .notNull()
      .references(() => categories.id),
    packSize: text().notNull(),
    unitPricePence: integer().notNull(),
    vatRate: doublePrecision().notNull(),
    stockState: text({ enum: STOCK_STATES }).notNull().default('in_stock'),
    ingredients: text().notNull().default(''),
    /** Null when never supplied, which differs from none. */
    allergens: text().array(),
    storage: text().notNull().default(''),
    gtin: text(),
    nutrientRef: integer().references(() => nutrientPanels.id),
    imageUrls: text().array().notNull().default([]),
    active: boolean().notNull().default(true),
    /** The catalogue version that last changed this row. */
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    index().on(table.version),
    index('products_listing_index')
      .on(sql`lower(${table.name})`, table.id)
      .where(sql`active`),
    index('products_category_listing_index').on(table.categoryId, sql`lower(${table.name})`, table.id),
  ],
);

export const productRef = () =>
  uuid()
    .notNull()
    .references(() => products.id);

export const promotions = pgTable(
  'promotions',
  {
    id: randomId(),
    productId: productRef(),
    promoPricePence: integer().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    bannerImage: text(),
  },
  (table) => [index().on(table.productId, table.endsAt), index().on(table.endsAt)],
);
