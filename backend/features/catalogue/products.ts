import { z } from 'zod';
import { idSchema, optionalText, type List } from '@/domain/wire/common';
import type { ProductsQuery, PublishedProduct, PublishedRow } from '@/domain/wire/catalogue';
import { statement, type Database } from '../../db/database';
import { pageOf } from '../../http/paging';
import { decodeCursor, encodeCursor } from './cursor';

export const ROW_COLUMNS = `
  p.id, p.version::float8 as version, p.sku, p.name, p.category_id as "categoryId", p.pack_size as "packSize",
  p.unit_price_pence as "unitPricePence", p.vat_rate as "vatRate", p.stock_state as "stockState",
  p.storage, p.allergens, p.image_urls as "imageUrls", p.active`;

export const BEFORE_EVERY_ID = '00000000-0000-0000-0000-000000000000';

const selectByIds = statement<PublishedProduct>(
  'products_by_id',
  `select ${ROW_COLUMNS}, p.ingredients, p.gtin, p.nutrient_ref as "nutrientRef", n.nutrients
   from unnest($1::uuid[]) with ordinality as wanted (id, position)
   join products p using (id)
   left join nutrient_panels n on n.id = p.nutrient_ref
   order by wanted.position`,
);

/** In the order asked for. Inactive products are included, as old orders and baskets still name them. */
export const readProducts = (db: Database, ids: string[]) => selectByIds(db, ids);

/** Each mix of filters has its own statement, so that PostgreSQL can keep a good plan for it. */
function listStatement({ categoryId, onPromotion, inStock }: ProductsQuery) {
  // The array makes PostgreSQL start from the few promotions, where it would otherwise walk the range by name.
  const promoted = `and p.id = any (array(select product_id from promotions where $4 < ends_at)) and exists (
    select from promotions o
    where o.product_id = p.id and o.starts_at <= $4 and $4 < o.ends_at and o.promo_price_pence < p.unit_price_pence)`;
  const page = (condition: string) => `
    select ${ROW_COLUMNS} from products p
    where p.active and (lower(p.name), p.id) > (lower($1), $2::uuid) ${condition}
      ${inStock ? "and p.stock_state <> 'out'" : ''} ${onPromotion ? promoted : ''}
    order by lower(p.name), p.id limit $3`;
  // One short index scan for each category, whether they hold ten products or a hundred thousand.
  const withinCategory = `
    with recursive subtree as (
      select $${onPromotion ? 5 : 4}::uuid as id
      union select c.id from categories c join subtree on c.parent_id = subtree.id)
    select page.* from subtree, lateral (${page('and p.category_id = subtree.id')}) page
    order by lower(page.name), page.id limit $3`;
  const name = `products_page_${[categoryId, onPromotion, inStock].map((used) => (used ? 1 : 0)).join('')}`;
  return statement<PublishedRow>(name, categoryId ? withinCategory : page(''));
}

const placeSchema = z.tuple([optionalText('cursor', 1000), idSchema]);

export async function listProducts(
  db: Database,
  now: Date,
  query: ProductsQuery,
): Promise<List<PublishedRow>> {
  const { categoryId, onPromotion, limit, cursor } = query;
  const after = cursor ? decodeCursor(placeSchema, cursor) : ['', BEFORE_EVERY_ID];
  const filters = [onPromotion && now.toISOString(), categoryId].filter(Boolean);
  const rows = await listStatement(query)(db, ...after, limit + 1, ...filters);
  return pageOf(rows, limit, (last) => encodeCursor([last.name, last.id]));
}
