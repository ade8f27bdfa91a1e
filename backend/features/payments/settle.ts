import { MINUTE_MS } from '@/domain/londonTime';
import type { OrderStatus } from '@/domain/wire/orders';
import type { Context } from '../../context';
import { onlyRow, statement } from '../../db/database';
import { dueRowsJob } from '../../jobs/dueRows';
import { isOpen, type AttemptState } from './attemptStates';
import { recordAnswer } from './record';
import { waitBriefly } from './waitBriefly';

/** The wait before a job asks the processor about an attempt, and between its questions. */
export const ASK_AFTER_MS = 10_000;
const VOID_UNANSWERED_AFTER_MS = MINUTE_MS;
const VOID_CHALLENGE_AFTER_MS = 10 * MINUTE_MS;

interface Outstanding {
  orderId: string;
  orderStatus: OrderStatus;
  state: AttemptState;
  challenged: boolean;
  createdAt: string;
}

const selectAttempt = statement<Outstanding>(
  'attempt_to_settle',
  `select a.order_id as "orderId", o.status as "orderStatus", a.state, a.action_url is not null as challenged,
     a.created_at as "createdAt"
   from payment_attempts a join orders o on o.id = a.order_id where a.id = $1`,
);

async function askProcessor({ processor, now }: Context, id: string, attempt: Outstanding) {
  // A void is also a question: where the charge got there first, the answer is its success.
  if (attempt.orderStatus === 'cancelled') return processor.voidCharge(id);
  const answer = await processor.findCharge(id);
  if (answer && answer.status !== 'pending' && answer.status !== 'action_required') return answer;
  const challenged = attempt.challenged || answer?.status === 'action_required';
  const patienceMs = challenged ? VOID_CHALLENGE_AFTER_MS : VOID_UNANSWERED_AFTER_MS;
  return now().getTime() - Date.parse(attempt.createdAt) >= patienceMs ? processor.voidCharge(id) : answer;
}

/** Takes an attempt as far towards its end as the processor allows: asks, voids what is overdue, refunds what is owed. */
async function settleAttempt(context: Context, id: string): Promise<void> {
  const attempt = onlyRow(await selectAttempt(context.db, id));
  let { state } = attempt;
  if (isOpen(state)) {
    const answer = await askProcessor(context, id, attempt);
    if (answer) state = await recordAnswer(context, attempt.orderId, id, answer);
  }
  if (state === 'refunding')
    await recordAnswer(context, attempt.orderId, id, await context.processor.refund(id));
}

const selectOutstanding = statement<{ id: string }>(
  'outstanding_attempts',
  'select id from payment_attempts where order_id = $1 and due_at is not null',
);

/** Does now, for one order, what the job would do in a few seconds. */
export async function settleSoon(context: Context, orderId: string): Promise<void> {
  const attempts = await selectOutstanding(context.db, orderId);
  await waitBriefly(context, Promise.all(attempts.map(({ id }) => settleAttempt(context, id))));
}

export const settlePaymentsJob = dueRowsJob({
  name: 'settle-payments',
  everySeconds: 2,
  table: 'payment_attempts',
  retryMs: ASK_AFTER_MS,
  work: settleAttempt,
});
