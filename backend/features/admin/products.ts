import { isDeepStrictEqual } from 'node:util';
import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import type { NewProduct, ProductChange, ProductQuery } from '@/domain/wire/adminCatalogue';
import type { Product } from '@/domain/wire/catalogue';
import { onlyRow, type Database } from '../../db/database';
import { categories, nutrientPanels, products } from '../../db/schema/catalogue';
import { badRequest, conflict, found, notFound } from '../../errors';
import { pageOf } from '../../http/paging';
import { publish } from './publish';

const selectProducts = (db: Database) =>
  db
    .select({ ...getTableColumns(products), nutrients: nutrientPanels.nutrients })
    .from(products)
    .leftJoin(nutrientPanels, eq(nutrientPanels.id, products.nutrientRef));

export const readProduct = async (db: Database, id: string): Promise<Product> =>
  found((await selectProducts(db).where(eq(products.id, id)))[0], 'product');

export async function listProducts(db: Database, { sku, q, categoryId, limit, cursor }: ProductQuery) {
  const searched = sql`lower(concat_ws(' ', ${products.name}, ${products.sku}, ${products.gtin}))`;
  const rows = await selectProducts(db)
    .where(
      and(
        sku ? eq(products.sku, sku) : undefined,
        q ? sql`strpos(${searched}, lower(${q})) > 0` : undefined,
        categoryId ? eq(products.categoryId, categoryId) : undefined,
        cursor ? gt(products.sku, cursor) : undefined,
      ),
    )
    .orderBy(products.sku)
    .limit(limit + 1);
  return pageOf(rows, limit, (last) => last.sku);
}

/** Checks what the fields refer to, and turns a nutrient panel into a reference to it. */
async function toColumns<Fields extends ProductChange>(tx: Database, { nutrients, ...fields }: Fields) {
  const { sku, categoryId, nutrientRef } = fields;
  if (sku && (await tx.$count(products, eq(products.sku, sku)))) {
    throw conflict('sku_taken', `Another product has the SKU "${sku}"`);
  }
  if (categoryId && !(await tx.$count(categories, eq(categories.id, categoryId)))) throw notFound('category');
  if (nutrientRef && !(await tx.$count(nutrientPanels, eq(nutrientPanels.id, nutrientRef)))) {
    throw notFound('nutrient panel');
  }
  if (nutrients === undefined) return fields;
  if (nutrientRef !== undefined) throw badRequest('invalid', 'Give nutrients or nutrientRef, not both');
  // Other products may share the old panel, so it is left as it is.
  const panel = nutrients && onlyRow(await tx.insert(nutrientPanels).values({ nutrients }).returning());
  return { ...fields, nutrientRef: panel?.id ?? null };
}

export const addProduct = (db: Database, fields: NewProduct) =>
  publish(db, async (tx, version) => {
    const columns = await toColumns(tx, fields);
    const { id } = onlyRow(
      await tx
        .insert(products)
        .values({ ...columns, version })
        .returning(),
    );
    return readProduct(tx, id);
  });

/** Also gives what the changed fields were before. A change that alters nothing is not sent to devices. */
export const changeProduct = (db: Database, id: string, decide: (current: Product) => ProductChange) =>
  publish(db, async (tx, version) => {
    const current = await readProduct(tx, id);
    const change = decide(current);
    const altered = (Object.keys(change) as (keyof ProductChange)[]).filter(
      (field) => !isDeepStrictEqual(change[field], current[field]),
    );
    const alteredIn = (source: ProductChange | Product): ProductChange =>
      Object.fromEntries(altered.map((field) => [field, source[field]]));
    if (altered.length > 0) {
      const columns = await toColumns(tx, alteredIn(change));
      await tx
        .update(products)
        .set({ ...columns, version })
        .where(eq(products.id, id));
    }
    return { product: await readProduct(tx, id), was: alteredIn(current) };
  });
