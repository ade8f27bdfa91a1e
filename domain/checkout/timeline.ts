import { isClosed } from '../orderStatus';
import type { Order, OrderStatus } from '../wire/orders';

interface Milestone {
  status: OrderStatus;
  /** Undefined for what is still to come. */
  at?: string;
}

/** What has happened to an order, then what is left. A failed payment shows only while it is the last word. */
export function orderTimeline({
  status,
  fulfilment,
  events,
}: Pick<Order, 'status' | 'fulfilment' | 'events'>): Milestone[] {
  const handover = fulfilment === 'collect' ? 'ready' : 'out_for_delivery';
  const route: OrderStatus[] = ['placed', 'paid', 'picking', handover, 'completed'];
  const setback = route.includes(status) ? [] : events.slice(-1);
  const passed = route.flatMap((stop) => events.find((event) => event.status === stop) ?? []);
  const ahead = isClosed(status) ? [] : route.slice(route.indexOf(setback.length ? 'placed' : status) + 1);
  return [...passed, ...setback, ...ahead.map((stop) => ({ status: stop }))];
}
