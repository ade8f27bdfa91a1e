import { eq, inArray } from 'drizzle-orm';
import { applyFavouriteEdits } from '@/domain/favourites';
import type { Favourite, FavouriteEdit, FavouritesReply } from '@/domain/wire/favourites';
import { statement, type Database } from '../../db/database';
import { products } from '../../db/schema/catalogue';
import { favourites } from '../../db/schema/favourites';
import { lockCustomer } from '../account/customers';

export async function listFavourites(db: Database, customerId: string): Promise<Favourite[]> {
  const rows = await db
    .select()
    .from(favourites)
    .where(eq(favourites.customerId, customerId))
    .orderBy(favourites.position, favourites.productId);
  return rows.map(({ productId, defaultQty, addedAt, updatedAt }) => ({
    productId,
    defaultQty,
    addedAt: addedAt.toISOString(),
    updatedAt: updatedAt.toISOString(),
  }));
}

/** Makes the stored list equal the given one, writing only the rows that differ. */
const storeList = statement(
  'store_favourites',
  `with wanted as (
     select * from jsonb_to_recordset($2::text::jsonb)
       as item("productId" uuid, "defaultQty" int, position int, "addedAt" timestamptz, "updatedAt" timestamptz)
   ), removed as (
     delete from favourites where customer_id = $1 and product_id not in (select "productId" from wanted)
   )
   insert into favourites (customer_id, product_id, default_qty, position, added_at, updated_at)
   select $1, * from wanted
   on conflict (customer_id, product_id) do update
     set (default_qty, position, added_at, updated_at) =
       (excluded.default_qty, excluded.position, excluded.added_at, excluded.updated_at)
     where favourites is distinct from excluded`,
);

async function unknownAmong(db: Database, productIds: string[]): Promise<Set<string>> {
  const unknown = new Set(productIds);
  if (unknown.size === 0) return unknown;
  const known = await db.select({ id: products.id }).from(products).where(inArray(products.id, productIds));
  for (const { id } of known) unknown.delete(id);
  return unknown;
}

const notAfter = (now: Date, edit: FavouriteEdit): FavouriteEdit =>
  'at' in edit ? { ...edit, at: new Date(Math.min(Date.parse(edit.at), now.getTime())).toISOString() } : edit;

export function editFavourites(
  db: Database,
  customerId: string,
  edits: FavouriteEdit[],
  now: Date,
): Promise<FavouritesReply> {
  return db.transaction(async (tx) => {
    await lockCustomer(tx, customerId);
    const added = edits.filter(({ kind }) => kind === 'add').map(({ productId }) => productId);
    const unknown = await unknownAmong(tx, added);
    const { items, overLimit } = applyFavouriteEdits(
      await listFavourites(tx, customerId),
      edits.filter(({ productId }) => !unknown.has(productId)).map((edit) => notAfter(now, edit)),
    );
    await storeList(tx, customerId, JSON.stringify(items.map((item, position) => ({ ...item, position }))));
    const refused = [
      ...Array.from(unknown, (productId) => ({ productId, reason: 'unknown_product' as const })),
      ...overLimit.map((productId) => ({ productId, reason: 'limit_reached' as const })),
    ];
    return { items, refused };
  });
}
