import { DAY_MS, formatLondon, londonTimeOfDay, MINUTE_MS } from '@/domain/londonTime';
import { formatPence } from '@/domain/money';
import type { Order, OrderStatus, OrderSummary } from '@/domain/wire/orders';
import type { Context } from '../../context';
import { onlyRow, statement } from '../../db/database';
import { dueRowsJob } from '../../jobs/dueRows';

type News = Pick<
  OrderSummary,
  'id' | 'number' | 'status' | 'fulfilment' | 'slotStart' | 'slotEnd' | 'totalPence' | 'paymentRef'
> & {
  payBy: string | null;
  branchName: string;
  event: Order['events'][number];
  /** Null when the customer wants no e-mail, or has deleted the account. */
  to: string | null;
};

const selectNews = statement<{ news: News }>(
  'order_news',
  `select to_json(news) as news from (
     select o.id, o.number::text, o.status, o.fulfilment, o.slot_start as "slotStart", o.slot_end as "slotEnd",
       o.total_pence as "totalPence", o.payment_ref as "paymentRef", o.pay_by as "payBy", b.name as "branchName",
       json_build_object('status', e.status, 'at', e.at) as event,
       case when c.notifications_enabled then c.auth_subject end as to
     from order_events e join orders o on o.id = e.order_id join customers c on c.id = o.customer_id
       join branches b on b.id = o.branch_id
     where e.id = $1) news`,
);

const markSent = statement('order_news_sent', 'update order_events set due_at = null where id = $1');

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

function whatNext({ event: { status }, branchName, ...order }: News): string {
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
  const { news: order } = onlyRow(await selectNews(db, eventId));
  const { event, to } = order;
  const overtaken = event.status === 'payment_failed' && order.status !== 'payment_failed';
  const stale = overtaken || now().getTime() - Date.parse(event.at) > DAY_MS;

  if (to && !stale) {
    const subject = `Order ${order.number} ${HEADLINES[event.status]}`;
    const text = [
      `${subject}.`,
      whatNext(order),
      new URL(`/order/${order.id}`, settings.publicUrl).href,
      'You can turn these messages off in Larder, under More.',
    ].join('\n\n');
    await mailer.send({ to, subject, text });
  }
  await markSent(db, eventId);
}

export const statusMailJob = dueRowsJob({
  name: 'send-status-mail',
  everySeconds: 5,
  table: 'order_events',
  retryMs: 2 * MINUTE_MS,
  work: mailEvent,
});
