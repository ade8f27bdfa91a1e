import { unavailableReason } from '@/domain/availability';
import { mergeEdits, type KeptLine } from '@/domain/basketMerge';
import type { Basket, BasketChange, ChangedBasket } from '@/domain/wire/basket';
import type { ProductRow } from '@/domain/wire/catalogue';
import { onlyRow, statement, type Database } from '../../db/database';
import type { DeviceProgress } from '../../db/schema/baskets';

const DEVICES_REMEMBERED = 30;

interface Stored {
  version: number;
  updatedAt: number;
  devices: DeviceProgress[];
  lines: KeptLine[];
  products: Pick<ProductRow, 'id' | 'active' | 'stockState'>[];
}

const selectStored = statement<Stored>(
  'basket_read',
  `select coalesce(b.version, 0) as version, coalesce(b.devices, '[]') as devices,
     coalesce(extract(epoch from b.updated_at) * 1000, 0)::float8 as "updatedAt",
     (select coalesce(json_agg(line), '[]') from (
        select product_id as "productId", qty, position, seen_price_pence as "seenPricePence",
          added_at as "addedAt", updated_at as "updatedAt", device_id as "deviceId",
          ordered_at as "orderedAt", ordered_qty as "orderedQty", left_over as "leftOver"
        from basket_lines where basket_id = b.id and (qty > 0 or product_id in (select unnest($2::uuid[])))
      ) line) as lines,
     (select coalesce(json_agg(product), '[]') from (
        select id, active, stock_state as "stockState" from products where id = any($2::uuid[])
      ) product) as products
   from (select) always left join baskets b on b.customer_id = $1 and b.is_active`,
);

/** Returns no row, and writes nothing, when the basket is no longer at the version that was read. */
const writeMerged = statement(
  'basket_write',
  `with basket as (
     insert into baskets (customer_id, is_active, updated_at, devices) values ($1, true, $3, $4::text::jsonb)
     on conflict (customer_id) where is_active do update
       set version = baskets.version + 1, updated_at = excluded.updated_at, devices = excluded.devices
       where baskets.version = $2
     returning id
   ), written as (
     insert into basket_lines (basket_id, product_id, qty, position, seen_price_pence, added_at, updated_at, device_id, left_over)
     select basket.id, line.* from basket, json_to_recordset($5::text::json) as line("productId" uuid, qty int,
       position int, "seenPricePence" int, "addedAt" bigint, "updatedAt" bigint, "deviceId" uuid, "leftOver" boolean)
     on conflict (basket_id, product_id) do update
       set qty = excluded.qty, position = excluded.position, seen_price_pence = excluded.seen_price_pence,
         added_at = excluded.added_at, updated_at = excluded.updated_at, device_id = excluded.device_id,
         left_over = excluded.left_over
   )
   select id from basket`,
);

function toBasket(lines: KeptLine[], updatedAt: number): Basket {
  return {
    updatedAt: new Date(updatedAt).toISOString(),
    lines: lines
      .filter((line) => line.qty > 0)
      .sort((a, b) => a.position - b.position || (a.productId < b.productId ? -1 : 1))
      .map(({ productId, qty, addedAt, position, seenPricePence, leftOver }) => ({
        productId,
        qty,
        addedAt: new Date(addedAt).toISOString(),
        position,
        seenPricePence,
        leftOver,
      })),
  };
}

export async function readBasket(db: Database, customerId: string): Promise<Basket> {
  const { lines, updatedAt } = onlyRow(await selectStored(db, customerId, []));
  return toBasket(lines, updatedAt);
}

/** Reads, merges and writes without holding a lock, and starts again if another request got in between. */
export async function changeBasket(
  db: Database,
  customerId: string,
  change: BasketChange,
  now: Date,
): Promise<ChangedBasket> {
  const editedIds = change.edits.map((edit) => edit.productId);
  const sentSeq = Math.max(0, ...change.edits.map((edit) => edit.seq));

  for (;;) {
    const stored = onlyRow(await selectStored(db, customerId, editedIds));
    const lastSeq = stored.devices.find(([id]) => id === change.deviceId)?.[1] ?? 0;
    const products = new Map(stored.products.map((product) => [product.id, product]));
    const { lines, changed, refused } = mergeEdits({
      lines: stored.lines,
      lastSeq,
      change,
      now: now.getTime(),
      cannotAdd(productId) {
        const product = products.get(productId);
        return product ? unavailableReason(product) : 'unknown_product';
      },
    });
    const updatedAt = Math.max(stored.updatedAt, ...changed.map((line) => line.updatedAt));
    const reply = { ...toBasket(lines, updatedAt), refused };
    if (sentSeq <= lastSeq) return reply;

    const others = stored.devices.filter(([id]) => id !== change.deviceId);
    const devices = [[change.deviceId, sentSeq], ...others].slice(0, DEVICES_REMEMBERED);
    const written = await writeMerged(
      db,
      customerId,
      stored.version,
      reply.updatedAt,
      JSON.stringify(devices),
      JSON.stringify(changed),
    );
    if (written.length > 0) return reply;
  }
}
