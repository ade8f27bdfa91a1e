import { randomUUID } from 'node:crypto';
import { PAYMENT_WINDOW_MS } from '@/domain/orderStatus';
import { prefixCovers } from '@/domain/postcodes';
import { lineVatPence } from '@/domain/pricing';
import { bookingWindow } from '@/domain/slots';
import type { PostalAddress } from '@/domain/wire/account';
import type { NewOrder } from '@/domain/wire/orders';
import type { Context } from '../../context';
import { onlyRow, statement } from '../../db/database';
import { badRequest, notFound } from '../../errors';
import { lockCustomer } from '../account/customers';
import { readLinesToOrder } from '../basket/ordering';
import { readOwnOrder } from './read';
import { refuse } from './refusals';
import { requestHash } from './requestHash';
import { priceAsReviewed } from './review';

interface Circumstances {
  earlier: { id: string; hash: string } | null;
  unpaidId: string | null;
  address: PostalAddress | null;
  /** Of the slot's branch. Null when there is no such slot. */
  prefixes: string[] | null;
}

const selectCircumstances = statement<Circumstances>(
  'order_circumstances',
  `select
     (select json_build_object('id', id, 'hash', request_hash) from orders
      where customer_id = $1 and idempotency_key = $2) as earlier,
     (select id from orders where customer_id = $1 and status in ('placed', 'payment_failed')) as "unpaidId",
     (select to_json(address) from (
        select label, line1, line2, town, postcode from addresses where customer_id = $1 and id = $3) address) as address,
     (select b.delivery_postcode_prefixes from slots s join branches b on b.id = s.branch_id where s.id = $4) as prefixes`,
);

const insertOrder = statement(
  'insert_order',
  `with placed as (
     insert into orders (id, customer_id, status, fulfilment, branch_id, slot_id, slot_start, slot_end, address_id, address,
       line_count, subtotal_pence, discount_pence, vat_pence, delivery_pence, total_pence, pay_by, idempotency_key,
       request_hash, created_at)
     select o.id, o."customerId", 'placed', s.fulfilment, s.branch_id, s.id, s.starts_at, s.ends_at, o."addressId", o.address,
       o."lineCount", o."subtotalPence", o."discountPence", o."vatPence", o."deliveryPence", o."totalPence", o."payBy",
       o."idempotencyKey", o.hash, $4
     from slots s, json_to_record($2::text::json) as o(id uuid, "customerId" uuid, "addressId" uuid, address jsonb,
       "lineCount" int, "subtotalPence" bigint, "discountPence" bigint, "vatPence" bigint, "deliveryPence" bigint,
       "totalPence" bigint, "payBy" timestamptz, "idempotencyKey" uuid, hash text)
     where s.id = $1
     returning id
   ), lines as (
     insert into order_lines (order_id, position, product_id, name_snapshot, sku, pack_size, qty, list_price_pence,
       unit_price_pence, vat_rate, vat_pence)
     select placed.id, l.* from placed, json_to_recordset($3::text::json) as l(position int, "productId" uuid, name text,
       sku text, "packSize" text, qty int, "listPricePence" int, "unitPricePence" int, "vatRate" float8, "vatPence" bigint)
   )
   insert into order_events (order_id, status, at) select id, 'placed', $4 from placed`,
);

// Given back by `moveOrder`, when the order is cancelled.
const holdPlace = statement(
  'hold_slot',
  `update slots set booked = booked + 1
   where id = $1 and fulfilment = $2 and starts_at >= $3 and starts_at < $4 and withdrawn_at is null and booked < capacity
   returning id`,
);

/** Checks the order, takes its snapshot and holds its slot, all or nothing. A repeated key finds the first order. */
export function placeOrder(context: Context, customerId: string, request: NewOrder) {
  const { idempotencyKey, fulfilment, slotId } = request;
  const addressId = fulfilment === 'deliver' ? request.addressId : null;
  if (addressId === undefined) throw badRequest('invalid', 'addressId: Choose an address to deliver to');
  const hash = requestHash(request);

  return context.db.transaction(async (tx) => {
    const now = context.now();
    const [, circumstances, basket] = await Promise.all([
      lockCustomer(tx, customerId),
      selectCircumstances(tx, customerId, idempotencyKey, addressId, slotId),
      readLinesToOrder(tx, customerId, now),
    ]);
    const { earlier, unpaidId, address, prefixes } = onlyRow(circumstances);
    if (earlier) {
      if (earlier.hash !== hash) throw refuse('key_reused');
      return { order: await readOwnOrder(tx, customerId, earlier.id), repeated: true };
    }
    if (addressId && !address) throw notFound('address');
    if (unpaidId) throw refuse('unpaid_order', { orderId: unpaidId });
    if (!prefixes) throw refuse('slot_unavailable');
    if (address && !prefixes.some((prefix) => prefixCovers(prefix, address.postcode)))
      throw refuse('no_delivery');

    const totals = priceAsReviewed(basket, request);
    const lines = basket.map((line, position) => ({ ...line, position, vatPence: lineVatPence(line) }));
    const payBy = new Date(now.getTime() + PAYMENT_WINDOW_MS);
    const row = {
      ...totals,
      id: randomUUID(),
      customerId,
      addressId,
      address,
      lineCount: lines.length,
      payBy,
      idempotencyKey,
      hash,
    };
    const { from, until } = bookingWindow(now.getTime());
    const [, order, held] = await Promise.all([
      insertOrder(tx, slotId, JSON.stringify(row), JSON.stringify(lines), now),
      readOwnOrder(tx, customerId, row.id),
      // Last, because everyone who wants this slot waits from here until the commit.
      holdPlace(tx, slotId, fulfilment, new Date(from), new Date(until)),
    ]);
    if (held.length === 0) throw refuse('slot_unavailable');
    return { order, repeated: false };
  });
}
