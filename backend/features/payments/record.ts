import { PAYMENT_WINDOW_MS } from '@/domain/orderStatus';
import type { ProductQuantity } from '@/domain/wire/common';
import type { ChargeAnswer } from '../../adapters/processorProtocol';
import type { Context } from '../../context';
import { onlyRow, statement, type Database } from '../../db/database';
import { removeOrderedLines } from '../basket/ordering';
import { isOverdue, lockOrder, moveOrder, type LockedOrder } from '../orders/move';
import { isOpen, stateAfter, type AttemptState } from './attemptStates';
import { queueRemoval, saveCard } from './cards';

interface Attempt {
  state: AttemptState;
  position: number;
  actionUrl: string | null;
  lines: ProductQuantity[];
}

const selectAttempt = statement<Attempt>(
  'attempt_to_record',
  `select state, position, action_url as "actionUrl",
     (select json_agg(line) from (select product_id as "productId", qty from order_lines where order_id = a.order_id) line) as lines
   from payment_attempts a where id = $1`,
);

const updateAttempt = statement(
  'record_attempt',
  `with attempt as (
     update payment_attempts set state = $2, action_url = $3, failure_code = $4,
       due_at = case when $2 in ('paid', 'failed', 'refunded') then null else coalesce(due_at, $5) end
     where id = $1 returning customer_id, source
   )
   update saved_cards c set last_used_at = $5 from attempt
   where $2 = 'paid' and c.customer_id = attempt.customer_id and c.processor_card_id = attempt.source`,
);

function failureCodeOf(answer: ChargeAnswer, attempt: Attempt): string | null {
  if (answer.status === 'declined') return answer.declineCode;
  if (answer.status !== 'voided') return null;
  return attempt.state === 'action_required' ? 'abandoned' : 'voided';
}

/** The first failure starts the customer's time to pay. Later ones never extend it. */
async function failOrder(tx: Database, order: LockedOrder, attempt: Attempt, now: Date) {
  const payBy =
    attempt.position === 1 ? new Date(now.getTime() + PAYMENT_WINDOW_MS).toISOString() : order.payBy;
  const failed = await moveOrder(tx, order, 'payment_failed', now, { payBy });
  if (isOverdue(failed, now)) await moveOrder(tx, failed, 'cancelled', now);
}

/** Writes down the processor's answer and all that follows from it, once, whoever hears it first. */
export function recordAnswer(context: Context, orderId: string, attemptId: string, answer: ChargeAnswer) {
  return context.db.transaction(async (tx): Promise<AttemptState> => {
    const [order, attempt] = await Promise.all([
      lockOrder(tx, orderId),
      selectAttempt(tx, attemptId).then(onlyRow),
    ]);
    const state = stateAfter(attempt.state, answer.status, order.status);
    if (state === attempt.state) return state;

    const now = context.now();
    const actionUrl = answer.status === 'action_required' ? answer.actionUrl : attempt.actionUrl;
    const recording = updateAttempt(
      tx,
      attemptId,
      state,
      isOpen(state) ? actionUrl : null,
      failureCodeOf(answer, attempt),
      now,
    );

    if (answer.status === 'succeeded' && state === 'paid') {
      await Promise.all([
        recording,
        moveOrder(tx, order, 'paid', now, { paymentRef: answer.id }),
        removeOrderedLines(tx, order.customerId, attempt.lines, new Date(order.createdAt)),
      ]);
      if (answer.savedCard) await saveCard(tx, order.customerId, answer.savedCard, now);
      return state;
    }
    await recording;
    // A card kept along with money that never paid an order is not one that we save.
    if ('id' in answer && answer.savedCard && attempt.state !== 'refunding') {
      await queueRemoval(tx, answer.savedCard.id, now);
    }
    if (isOpen(attempt.state) && !isOpen(state) && order.status === 'placed')
      await failOrder(tx, order, attempt, now);
    return state;
  });
}
