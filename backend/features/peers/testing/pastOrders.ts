import { DAY_MS, HOUR_MS } from '@/domain/londonTime';
import { orderEvents, orderLines, orders } from '../../../db/schema/orders';

/** A completed order collected the next day, unless `fields` say otherwise. Each line is a zero-rated product and a quantity. */
export async function addPastOrder(db, { customerId, branchId, createdAt, ...fields }, lines) {
  const totalPence = lines.reduce((sum, [product, qty]) => sum + qty * product.unitPricePence, 0);
  const slotStart = new Date(createdAt.getTime() + DAY_MS);
  const [order] = await db
    .insert(orders)
    .values({
      customerId,
      branchId,
      createdAt,
      status: 'completed',
      fulfilment: 'collect',
      slotStart,
      slotEnd: new Date(slotStart.getTime() + 2 * HOUR_MS),
      lineCount: lines.length,
      subtotalPence: totalPence,
      discountPence: 0,
      vatPence: 0,
      deliveryPence: 0,
      totalPence,
      ...fields,
    })
    .returning();
  await db.insert(orderEvents).values({ orderId: order.id, status: order.status, at: createdAt });
  await db.insert(orderLines).values(
    lines.map(([{ id, name, sku, packSize, unitPricePence }, qty], position) => ({
      orderId: order.id,
      position,
      productId: id,
      nameSnapshot: name,
      sku,
      packSize,
      qty,
      listPricePence: unitPricePence,
      unitPricePence,
      vatRate: 0,
      vatPence: 0,
    })),
  );
  return order;
}
