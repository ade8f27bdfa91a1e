import type { z } from 'zod';
import type { List } from '@/domain/wire/common';
import type { Order, orderQuerySchema, OrderSummary } from '@/domain/wire/orders';
import { statement, type Database } from '../../db/database';
import { found } from '../../errors';
import { pageOf } from '../../http/paging';
import { describePayment, type LatestAttempt } from '../payments/describe';

const iso = (column: string) => `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const SUMMARY = `o.id, o.number::text, o.status, o.fulfilment, o.branch_id as "branchId", o.address_id as "addressId",
  ${iso('o.slot_start')} as "slotStart", ${iso('o.slot_end')} as "slotEnd", o.line_count as "lineCount",
  o.subtotal_pence as "subtotalPence", o.discount_pence as "discountPence", o.vat_pence as "vatPence",
  o.delivery_pence as "deliveryPence", o.total_pence as "totalPence", o.payment_ref as "paymentRef",
  ${iso('o.created_at')} as "createdAt"`;

const FULL = `${SUMMARY}, o.address, ${iso('o.pay_by')} as "payBy",
  (select coalesce(json_agg(line), '[]') from (
     select product_id as "productId", name_snapshot as "nameSnapshot", sku, pack_size as "packSize", qty,
       list_price_pence as "listPricePence", unit_price_pence as "unitPricePence", vat_rate as "vatRate",
       vat_pence as "vatPence"
     from order_lines where order_id = o.id order by position) line) as lines,
  (select coalesce(json_agg(event), '[]') from (
     select status, ${iso('at')} as at from order_events where order_id = o.id order by id) event) as events,
  (select to_json(attempt) from (
     select state, card, action_url as "actionUrl", failure_code as "failureCode"
     from payment_attempts where order_id = o.id order by position desc limit 1) attempt) as attempt`;

type FullRow = Omit<Order, 'payment'> & { payBy: string | null; attempt: LatestAttempt | null };

const toOrder = ({ payBy, attempt, ...order }: FullRow): Order => ({
  ...order,
  payment: { ...describePayment(order.status, attempt), payBy },
});

const selectOwn = statement<FullRow>(
  'read_order',
  `select ${FULL} from orders o where o.id = $1 and o.customer_id = $2`,
);

export async function readOwnOrder(db: Database, customerId: string, orderId: string): Promise<Order> {
  const [row] = await selectOwn(db, orderId, customerId);
  return toOrder(found(row, 'order'));
}

const selectMany = statement<FullRow>(
  'read_orders',
  `select ${FULL} from unnest($1::uuid[]) with ordinality as wanted(id, place) join orders o using (id) order by place`,
);

/** Any customer's orders, in the order asked for. */
export async function readOrders(db: Database, ids: string[]): Promise<Order[]> {
  return (await selectMany(db, ids)).map(toOrder);
}

const pageSql = (filter: string) =>
  `select ${SUMMARY} from orders o
   where o.customer_id = $1 and (o.created_at, o.number) < ($2::timestamptz, $3::bigint) ${filter}
   order by o.created_at desc, o.number desc limit $4`;

const withoutAccents = (text: string) =>
  `regexp_replace(normalize(${text}, NFD), '[\\u0300-\\u036f]', '', 'g')`;

const selectPage = statement<OrderSummary>('list_orders', pageSql(''));

const selectMatches = statement<OrderSummary>(
  'search_orders',
  pageSql(`and (select true from order_lines l where l.order_id = o.id
     and ${withoutAccents(`concat_ws(' ', '#' || o.number, l.name_snapshot, l.sku)`)}
       ilike all (array(select ${withoutAccents('pattern')} from unnest($5::text[]) pattern)) limit 1)`),
);

const containing = (word: string) => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

/** Newest first. A search finds orders with a line that holds every word, whatever its case or accents. */
export async function listOrders(
  db: Database,
  customerId: string,
  { limit, cursor, q, detail }: z.infer<typeof orderQuerySchema>,
): Promise<List<OrderSummary | Order>> {
  const [beforeMs, beforeNumber = 0] = cursor?.split('-').map(Number) ?? [];
  const page = [
    customerId,
    beforeMs === undefined ? 'infinity' : new Date(beforeMs).toISOString(),
    beforeNumber,
    limit + 1,
  ];
  const rows = await (q
    ? selectMatches(db, ...page, q.split(/\s+/).map(containing))
    : selectPage(db, ...page));

  const summaries = pageOf(rows, limit, (last) => `${Date.parse(last.createdAt)}-${last.number}`);
  if (detail === 'summary') return summaries;
  const ids = summaries.items.map(({ id }) => id);
  return { ...summaries, items: await readOrders(db, ids) };
}
