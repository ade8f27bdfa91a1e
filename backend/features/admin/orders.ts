import { and, desc, eq, lt } from 'drizzle-orm';
import { isPaid, nextStatuses } from '@/domain/orderStatus';
import type { OperatorOrder, OperatorOrderQuery } from '@/domain/wire/adminOrders';
import type { Database } from '../../db/database';
import { customers } from '../../db/schema/customers';
import { orders } from '../../db/schema/orders';
import { found } from '../../errors';
import { readOrders } from '../orders/read';
import { slotIsOn } from './orderFilters';
import { pageOf } from '../../http/paging';

const selectBuyers = (db: Database) =>
  db
    .select({
      orderId: orders.id,
      number: orders.number,
      contact: orders.contact,
      customer: { id: customers.id, businessName: customers.businessName, phone: customers.phone },
    })
    .from(orders)
    .innerJoin(customers, eq(customers.id, orders.customerId));

async function withDetail(
  db: Database,
  buyers: Awaited<ReturnType<typeof selectBuyers>>,
): Promise<OperatorOrder[]> {
  const details = await readOrders(
    db,
    buyers.map(({ orderId }) => orderId),
  );
  return details.map((order, index) => {
    const { customer, contact } = found(buyers[index], 'order');
    const moves = nextStatuses(order.status, order.fulfilment);
    return {
      ...order,
      customer: { ...customer, ...contact },
      nextStatuses: moves.filter((status) => isPaid(order.status) || status === 'cancelled'),
    };
  });
}

export const readOrder = async (db: Database, id: string) =>
  found((await withDetail(db, await selectBuyers(db).where(eq(orders.id, id))))[0], 'order');

export async function listOrders(db: Database, query: OperatorOrderQuery) {
  const { branchId, day, status, number, limit, cursor } = query;
  const buyers = await selectBuyers(db)
    .where(
      and(
        branchId ? eq(orders.branchId, branchId) : undefined,
        day ? slotIsOn(day) : undefined,
        status ? eq(orders.status, status) : undefined,
        number === undefined ? undefined : eq(orders.number, number),
        cursor ? lt(orders.number, cursor) : undefined,
      ),
    )
    .orderBy(desc(orders.number))
    .limit(limit + 1);
  const { items, nextCursor } = pageOf(buyers, limit, (last) => last.number);
  return { items: await withDetail(db, items), nextCursor };
}
