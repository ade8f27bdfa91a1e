import type { OrderStatus } from '@/domain/wire/orders';
import type { Payment } from '@/domain/wire/payments';
import type { ChargeAnswer } from '../../adapters/processorProtocol';

export type AttemptState = Exclude<Payment['state'], 'none'>;

export const isOpen = (state: AttemptState) => state === 'confirming' || state === 'action_required';

/** What an answer from the processor makes of an attempt. Answers may repeat, and arrive late or out of order. */
export function stateAfter(
  state: AttemptState,
  answer: ChargeAnswer['status'],
  order: OrderStatus,
): AttemptState {
  if (answer === 'refunded') return state === 'paid' ? state : 'refunded';
  if (!isOpen(state)) return answer === 'succeeded' && state === 'failed' ? 'refunding' : state;
  switch (answer) {
    case 'succeeded':
      return order === 'placed' ? 'paid' : 'refunding';
    case 'pending':
      return 'confirming';
    case 'action_required':
      return 'action_required';
    case 'declined':
    case 'voided':
      return 'failed';
  }
}
