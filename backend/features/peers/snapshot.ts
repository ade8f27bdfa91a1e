import { and, eq, gte, inArray, isNotNull, sql } from 'drizzle-orm';
import { DAY_MS, londonDay } from '@/domain/londonTime';
import { PAID_STATUSES } from '@/domain/orderStatus';
import { POPULAR_PRODUCTS_KEPT, POPULARITY_DAYS } from '@/domain/prediction/suggestions';
import type { Database } from '../../db/database';
import { customers } from '../../db/schema/customers';
import { orders } from '../../db/schema/orders';
import { peerPurchaseStats } from '../../db/schema/peers';

/** Below either of these, a list of best sellers would be somebody's shopping. */
const FEWEST_ORDERS = 20;
const FEWEST_BUSINESSES = 3;

/** Replaces the best sellers of each business type, and of all types together. */
export function refreshPeerStats(db: Database, now: Date): Promise<void> {
  const counted = db
    .select({ id: orders.id, customerId: orders.customerId, businessType: customers.businessType })
    .from(orders)
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .where(
      and(
        inArray(orders.status, PAID_STATUSES),
        gte(orders.createdAt, new Date(now.getTime() - POPULARITY_DAYS * DAY_MS)),
        isNotNull(customers.businessType),
      ),
    );
  return db.transaction(async (tx) => {
    // Two servers take turns, while customers go on reading the previous snapshot.
    await tx.execute(sql`lock table ${peerPurchaseStats} in exclusive mode`);
    await tx.delete(peerPurchaseStats);
    await tx.execute(sql`
      with counted as ${counted},
      anonymous as (
        select business_type from counted group by rollup (business_type)
        having count(*) >= ${FEWEST_ORDERS} and count(distinct customer_id) >= ${FEWEST_BUSINESSES}
      ),
      ranked as (
        select business_type, product_id, count(*) as order_count,
          row_number() over (partition by business_type order by count(*) desc, product_id) as place
        from counted
        join order_lines on order_lines.order_id = counted.id
        join products on products.id = order_lines.product_id and products.active
        group by product_id, rollup (business_type)
      )
      insert into ${peerPurchaseStats} (business_type, product_id, order_count, period_end)
      select ranked.business_type, product_id, order_count, ${londonDay(now)}::date
      from ranked join anonymous on anonymous.business_type is not distinct from ranked.business_type
      where place <= ${POPULAR_PRODUCTS_KEPT}`);
  });
}
