import { MINUTE_MS } from './londonTime';
import type { Fulfilment } from './wire/branches';
import type { OrderStatus } from './wire/orders';

/** How long an unpaid order keeps its slot: from placing, and once more from its first failed payment. */
export const PAYMENT_WINDOW_MS = 30 * MINUTE_MS;

export const UNPAID_STATUSES = ['placed', 'payment_failed'] as const;
export const PAID_STATUSES = ['paid', 'picking', 'ready', 'out_for_delivery', 'completed'] as const;

/** Every move an order can make. A retry takes it back to `placed` while the new attempt is open. */
const MOVES: Record<OrderStatus, readonly OrderStatus[]> = {
  placed: ['paid', 'payment_failed', 'cancelled'],
  payment_failed: ['placed', 'cancelled'],
  paid: ['picking', 'ready', 'out_for_delivery', 'cancelled'],
  picking: ['ready', 'out_for_delivery', 'cancelled'],
  ready: ['completed', 'cancelled'],
  out_for_delivery: ['completed', 'cancelled'],
  completed: [],
  cancelled: [],
};

const ONLY_FOR: Partial<Record<OrderStatus, Fulfilment>> = { ready: 'collect', out_for_delivery: 'deliver' };

export const nextStatuses = (from: OrderStatus, fulfilment: Fulfilment) =>
  MOVES[from].filter((to) => (ONLY_FOR[to] ?? fulfilment) === fulfilment);

/** Paid for and not cancelled. */
export const isPaid = (status: OrderStatus) => PAID_STATUSES.some((paid) => paid === status);

/** Holding a slot and waiting for its payment. */
export const isUnpaid = (status: OrderStatus) => UNPAID_STATUSES.some((unpaid) => unpaid === status);

export const isClosed = (status: OrderStatus) => MOVES[status].length === 0;
