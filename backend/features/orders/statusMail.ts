import { eq } from 'drizzle-orm';
import { DAY_MS, formatLondon, londonTimeOfDay, MINUTE_MS } from '@/domain/londonTime';
import { formatPence } from '@/domain/money';
import type { OrderStatus } from '@/domain/wire/orders';
import type { Context } from '../../context';
import { onlyRow } from '../../db/database';
import { branches } from '../../db/schema/branches';
import { customers } from '../../db/schema/customers';
import { orderEvents, orders } from '../../db/schema/orders';
import { dueRowsJob } from '../../jobs/dueRows';

type OrderRow = typeof orders.$inferSelect;

const HEADLINES: Record<OrderStatus, string> = {
  placed: 'is placed',
  paid: 'is confirmed',
  picking: 'is being picked',
  ready: 'is ready to collect',
  out_for_delivery: 'is out for delivery',
  completed: 'is complete',
  cancelled: 'is cancelled',
  payment_failed: 'could not be paid',
};

function whatNext(status: OrderStatus, order: OrderRow, branchName: string): string {
  const total = formatPence(order.totalPence);
  if (status === 'cancelled') {
    return order.paymentRef
      ? `We are refunding ${total} to your card.`
      : 'Its slot is released. Anything taken from your card for it will be refunded.';
  }
  if (status === 'payment_failed' && order.payBy) {
    return `Pay ${total} with another card by ${londonTimeOfDay(order.payBy)} to keep your slot.`;
  }
  const how = order.fulfilment === 'collect' ? 'Collection' : 'Delivery';
  const when = `${formatLondon(order.slotStart, 'EEEE d MMMM, HH:mm')}–${londonTimeOfDay(order.slotEnd)}`;
  return `${how} from ${branchName}: ${when}\nTotal paid: ${total}`;
}

async function mailEvent({ db, now, mailer, settings }: Context, eventId: number) {
  const { event, order, to, wanted, branchName } = onlyRow(
    await db
      .select({
        event: orderEvents,
        order: orders,
        to: customers.authSubject,
        wanted: customers.notificationsEnabled,
        branchName: branches.name,
      })
      .from(orderEvents)
      .innerJoin(orders, eq(orders.id, orderEvents.orderId))
      .innerJoin(customers, eq(customers.id, orders.customerId))
      .innerJoin(branches, eq(branches.id, orders.branchId))
      .where(eq(orderEvents.id, eventId)),
  );
  const overtaken = event.status === 'payment_failed' && order.status !== 'payment_failed';
  const stale = overtaken || now().getTime() - event.at.getTime() > DAY_MS;

  if (to && wanted && !stale) {
    const subject = `Order ${order.number} ${HEADLINES[event.status]}`;
    const text = [
      `${subject}.`,
      whatNext(event.status, order, branchName),
      new URL(`/order/${order.id}`, settings.publicUrl).href,
      'You can turn these messages off in Larder, under More.',
    ].join('\n\n');
    await mailer.send({ to, subject, text });
  }
  await db.update(orderEvents).set({ dueAt: null }).where(eq(orderEvents.id, eventId));
}

export const statusMailJob = dueRowsJob({
  name: 'send-status-mail',
  everySeconds: 5,
  table: 'order_events',
  retryMs: 2 * MINUTE_MS,
  work: mailEvent,
});
