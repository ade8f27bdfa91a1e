import { isClosed, isUnpaid, nextStatuses } from '@/domain/orderStatus';
import type { Fulfilment } from '@/domain/wire/branches';
import type { OrderStatus } from '@/domain/wire/orders';
import { statement, type Database } from '../../db/database';
import { conflict, found } from '../../errors';

export interface LockedOrder {
  id: string;
  number: number;
  customerId: string;
  status: OrderStatus;
  fulfilment: Fulfilment;
  slotId: string | null;
  totalPence: number;
  paymentRef: string | null;
  payBy: string | null;
  createdAt: string;
  notify: boolean;
  accountDeleted: boolean;
}

const selectForChange = statement<LockedOrder>(
  'lock_order',
  `select o.id, o.number, o.customer_id as "customerId", o.status, o.fulfilment, o.slot_id as "slotId",
     o.total_pence as "totalPence", o.payment_ref as "paymentRef", o.pay_by as "payBy", o.created_at as "createdAt",
     c.notifications_enabled as notify, c.deletion_requested_at is not null as "accountDeleted"
   from customers c join orders o on o.customer_id = c.id
   where o.id = $1 and c.id = coalesce($2, c.id)
   for no key update of c, o`,
);

/**
 * Starts every change to an order or its payments. The customer's row is locked first, as in placing and in
 * account deletion, so these take turns and cannot deadlock. With `customerId`, anyone else's order is not found.
 */
export async function lockOrder(tx: Database, orderId: string, customerId?: string): Promise<LockedOrder> {
  const [order] = await selectForChange(tx, orderId, customerId ?? null);
  return found(order, 'order');
}

export const isOverdue = ({ status, payBy }: Pick<LockedOrder, 'status' | 'payBy'>, now: Date) =>
  isUnpaid(status) && payBy !== null && Date.parse(payBy) <= now.getTime();

const writeMove = statement(
  'move_order',
  `with event as (insert into order_events (order_id, status, at, due_at) values ($1, $2, $3, $4))
   update orders set status = $2, slot_id = $5, pay_by = $6, payment_ref = $7 where id = $1`,
);

const releasePlace = statement('release_slot', 'update slots set booked = booked - 1 where id = $1');

export const clearDeliveryDetails = statement(
  'clear_delivery_details',
  'update orders set address = null, address_id = null, contact = null where id = any($1)',
);

const spoken = (status: OrderStatus) => status.replaceAll('_', ' ');

/** The only way that an order's status changes. */
export async function moveOrder(
  tx: Database,
  order: LockedOrder,
  status: OrderStatus,
  now: Date,
  changes: Partial<Pick<LockedOrder, 'payBy' | 'paymentRef'>> = {},
): Promise<LockedOrder> {
  const allowed = nextStatuses(order.status, order.fulfilment);
  if (!allowed.includes(status)) {
    const message = `Order ${order.number} cannot go from ${spoken(order.status)} to ${spoken(status)}`;
    throw conflict('bad_move', message, { allowed });
  }

  const moved = { ...order, ...changes, status };
  if (!isUnpaid(status)) moved.payBy = null;
  if (status === 'cancelled') {
    await releasePlace(tx, order.slotId);
    moved.slotId = null;
  }
  const mailAt = order.notify && !order.accountDeleted && status !== 'placed' ? now : null;
  await writeMove(tx, order.id, status, now, mailAt, moved.slotId, moved.payBy, moved.paymentRef);
  if (order.accountDeleted && isClosed(status)) await clearDeliveryDetails(tx, [order.id]);
  return moved;
}
