import { eq, inArray } from 'drizzle-orm';
import { isClosed, isPaid, isUnpaid } from '@/domain/orderStatus';
import type { OrderStatus } from '@/domain/wire/orders';
import type { Context } from '../../context';
import { onlyRow, type Database } from '../../db/database';
import { customers } from '../../db/schema/customers';
import { orders } from '../../db/schema/orders';
import { cancelOrder } from './cancel';
import { clearDeliveryDetails, lockOrder } from './move';

/** Orders stay for the accounts. One that is paid and open keeps its delivery details until it closes. */
export async function forgetOrders(tx: Database, customerId: string, context: Context): Promise<void> {
  const all = await tx
    .update(orders)
    .set({ idempotencyKey: null, requestHash: null })
    .where(eq(orders.customerId, customerId))
    .returning({ id: orders.id, status: orders.status });
  const idsWhere = (test: (status: OrderStatus) => boolean) =>
    all.filter(({ status }) => test(status)).map(({ id }) => id);

  for (const id of idsWhere(isUnpaid)) await cancelOrder(tx, await lockOrder(tx, id), context.now());
  await clearDeliveryDetails(tx, idsWhere(isClosed));

  const contact = onlyRow(
    await tx
      .select({ businessName: customers.businessName, phone: customers.phone })
      .from(customers)
      .where(eq(customers.id, customerId)),
  );
  const stillToHandOver = idsWhere((status) => isPaid(status) && !isClosed(status));
  await tx.update(orders).set({ contact }).where(inArray(orders.id, stillToHandOver));
}
