import type { OrderRefusal } from '@/domain/wire/orders';
import type { PaymentRefusal } from '@/domain/wire/payments';
import { conflict } from '../../errors';

const MESSAGES: Record<OrderRefusal['code'] | PaymentRefusal['code'], string> = {
  slot_unavailable: 'That slot is no longer available. Pick another',
  basket_changed: 'Your basket has changed since you reviewed it. Check it and try again',
  no_delivery: "We don't deliver here yet – collect instead",
  below_delivery_minimum: 'This basket is below the minimum for delivery',
  unpaid_order: 'You have an order that is not paid yet. Pay for it or cancel it first',
  price_changed: 'Prices have changed since you reviewed this order',
  lines_unavailable: 'Some products are no longer available',
  key_reused: 'This idempotency key was already used for a different request',
  payment_in_progress: 'A payment for this order is still being confirmed',
  already_paid: 'This order is already paid',
  order_cancelled: 'This order was cancelled, so it can no longer be paid',
  card_expired: 'That card has expired. Choose another',
  too_many_attempts: 'Too many payments have failed for this order. Cancel it and order again',
};

export const refuse = (code: keyof typeof MESSAGES, details?: OrderRefusal['details']) =>
  conflict(code, MESSAGES[code], details);
