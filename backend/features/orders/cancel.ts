import { isPaid } from '@/domain/orderStatus';
import type { Context, Job } from '../../context';
import { statement, type Database } from '../../db/database';
import { settleSoon } from '../payments/settle';
import { isOverdue, lockOrder, moveOrder, type LockedOrder } from './move';
import { refuse } from './refusals';

const reverseAttempt = statement(
  'reverse_attempt',
  `update payment_attempts set due_at = $2, state = case state when 'paid' then 'refunding' else state end
   where order_id = $1 and state in ('confirming', 'action_required', 'paid')`,
);

/** Frees the slot, and leaves the payment due to be voided or refunded, so the processor need not be up. */
export async function cancelOrder(tx: Database, order: LockedOrder, now: Date): Promise<void> {
  await moveOrder(tx, order, 'cancelled', now);
  await reverseAttempt(tx, order.id, now);
}

export async function giveUpOrder(context: Context, customerId: string, orderId: string): Promise<void> {
  await context.db.transaction(async (tx) => {
    const order = await lockOrder(tx, orderId, customerId);
    if (isPaid(order.status)) throw refuse('already_paid');
    if (order.status !== 'cancelled') await cancelOrder(tx, order, context.now());
  });
  await settleSoon(context, orderId);
}

const selectOverdue = statement<{ id: string }>(
  'overdue_orders',
  `select id from orders o
   where status in ('placed', 'payment_failed') and pay_by <= $1 and customer_id = coalesce($2, customer_id)
     and not exists (select from payment_attempts where order_id = o.id and state in ('confirming', 'action_required'))
   order by pay_by limit 500`,
);

const selectOpenAttempt = statement(
  'open_attempt',
  `select id from payment_attempts where order_id = $1 and state in ('confirming', 'action_required')`,
);

/** Cancels unpaid orders whose time is up, except while a payment is in flight. */
export async function expireOrders({ db, now }: Context, customerId?: string): Promise<void> {
  for (const { id } of await selectOverdue(db, now(), customerId ?? null)) {
    await db.transaction(async (tx) => {
      const order = await lockOrder(tx, id);
      const inFlight = (await selectOpenAttempt(tx, id)).length > 0;
      if (isOverdue(order, now()) && !inFlight) await cancelOrder(tx, order, now());
    });
  }
}

export const expireOrdersJob: Job = { name: 'expire-orders', everySeconds: 5, run: expireOrders };
