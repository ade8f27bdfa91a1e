import { isPaid } from '@/domain/orderStatus';
import type { OrderStatus } from '@/domain/wire/orders';
import type { Payment } from '@/domain/wire/payments';
import type { AttemptState } from './attemptStates';

export interface LatestAttempt extends Pick<Payment, 'card' | 'actionUrl'> {
  state: AttemptState;
  failureCode: string | null;
}

// The processor's decline codes, and `abandoned` and `voided`, which are ours.
const REASONS = new Map([
  ['insufficient_funds', 'There is not enough money available on this card.'],
  ['expired_card', 'This card has expired.'],
  ['card_unavailable', 'This card can no longer be used. Enter it again or choose another.'],
  ['authentication_failed', 'The payment was not approved with your bank.'],
  ['abandoned', 'The check with your bank was not finished. Nothing was charged.'],
  ['voided', 'The payment did not go through. Nothing was charged.'],
]);
const DECLINED = 'Your bank declined this card.';

/** An order's payment as its customer sees it. */
export function describePayment(status: OrderStatus, attempt: LatestAttempt | null): Omit<Payment, 'payBy'> {
  if (!attempt)
    return { state: isPaid(status) ? 'paid' : 'none', card: null, actionUrl: null, failureReason: null };
  // Nobody is sent to their bank for an order that is already cancelled.
  const state = attempt.state === 'action_required' && status === 'cancelled' ? 'confirming' : attempt.state;
  return {
    state,
    card: attempt.card,
    actionUrl: state === 'action_required' ? attempt.actionUrl : null,
    failureReason: state === 'failed' ? (REASONS.get(attempt.failureCode ?? '') ?? DECLINED) : null,
  };
}
