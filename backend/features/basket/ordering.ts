import { bestPromotion, type LineToPrice, type PromotionTerms } from '@/domain/pricing';
import type { ProductRow } from '@/domain/wire/catalogue';
import type { ProductQuantity } from '@/domain/wire/common';
import { statement, type Database } from '../../db/database';

export type LineToOrder = ProductQuantity &
  LineToPrice &
  Pick<ProductRow, 'name' | 'sku' | 'packSize' | 'stockState' | 'active'>;

const selectLinesToOrder = statement<
  Omit<LineToOrder, 'unitPricePence'> & { promotions: PromotionTerms[] | null }
>(
  'basket_lines_to_order',
  `with lines as (
     select product_id, qty, position from basket_lines
     where basket_id = (select id from baskets where customer_id = $1 and is_active) and qty > 0
   ), offers as materialized (
     select product_id,
       json_agg(json_build_object('promoPricePence', promo_price_pence, 'startsAt', starts_at, 'endsAt', ends_at)) as promotions
     from promotions join lines using (product_id) where ends_at > $2 group by product_id
   )
   select product_id as "productId", qty, p.name, p.sku, p.pack_size as "packSize", promotions,
     p.unit_price_pence as "listPricePence", p.vat_rate as "vatRate", p.stock_state as "stockState", p.active
   from lines join products p on p.id = product_id left join offers using (product_id)
   order by position, product_id`,
);

/** The active basket in the customer's order, at this moment's prices. Unavailable lines are included. */
export async function readLinesToOrder(db: Database, customerId: string, now: Date): Promise<LineToOrder[]> {
  const rows = await selectLinesToOrder(db, customerId, now.toISOString());
  return rows.map(({ promotions, ...line }) => ({
    ...line,
    unitPricePence:
      bestPromotion(line.listPricePence, promotions ?? [], now.getTime())?.promoPricePence ??
      line.listPricePence,
  }));
}

// The basket's row is locked before its lines, as in every other write to them.
const subtractOrdered = statement(
  'basket_subtract_ordered',
  `with basket as (
     update baskets
     set version = version + 1,
       updated_at = greatest(updated_at, to_timestamp($3::bigint / 1000.0)) + interval '1 millisecond'
     where customer_id = $1 and is_active
     returning id
   )
   update basket_lines l
   set qty = greatest(l.qty - ordered.qty, 0), left_over = l.qty > ordered.qty, ordered_qty = ordered.qty,
     ordered_at = greatest(l.added_at, $3), added_at = greatest(l.added_at, $3) + 1,
     updated_at = greatest(l.updated_at, $3) + 1, device_id = null
   from json_to_recordset($2::text::json) as ordered("productId" uuid, qty int)
   where l.basket_id = (select id from basket) and l.product_id = ordered."productId"`,
);

/**
 * Takes a paid order's quantities out of the active basket, keeping any excess. Call it once, in the
 * transaction that marks the order paid. Edits made before `placedAt` can no longer change those lines.
 */
export async function removeOrderedLines(
  db: Database,
  customerId: string,
  lines: readonly ProductQuantity[],
  placedAt: Date,
): Promise<void> {
  await subtractOrdered(db, customerId, JSON.stringify(lines, ['productId', 'qty']), placedAt.getTime());
}
