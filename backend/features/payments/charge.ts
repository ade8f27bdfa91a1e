import type { z } from 'zod';
import { cardExpired } from '@/domain/cards';
import { isPaid } from '@/domain/orderStatus';
import type { Order } from '@/domain/wire/orders';
import type { CardFace, cardChoiceSchema } from '@/domain/wire/payments';
import type { Context } from '../../context';
import { onlyRow, statement, type Database } from '../../db/database';
import { badRequest, notFound } from '../../errors';
import { isOverdue, lockOrder, moveOrder } from '../orders/move';
import { readOwnOrder } from '../orders/read';
import { refuse } from '../orders/refusals';
import { requestHash } from '../orders/requestHash';
import { isOpen, type AttemptState } from './attemptStates';
import { recordAnswer } from './record';
import { ASK_AFTER_MS } from './settle';
import { enteredCard } from './setups';

const MAX_ATTEMPTS = 10;

type Choice = z.output<typeof cardChoiceSchema>;
type Source = CardFace & { source: string };

interface Circumstances {
  earlier: { id: string; hash: string; state: AttemptState; source: string } | null;
  latest: { position: number; state: AttemptState } | null;
  saved: Source | null;
}

const selectCircumstances = statement<Circumstances>(
  'charge_circumstances',
  `select
     (select to_json(a) from (select id, request_hash as hash, state, source from payment_attempts
        where customer_id = $1 and idempotency_key = $3) a) as earlier,
     (select to_json(a) from (select position, state from payment_attempts
        where order_id = $2 order by position desc limit 1) a) as latest,
     (select to_json(c) from (
        select processor_card_id as source, brand, last4, exp_month as "expMonth", exp_year as "expYear"
        from saved_cards where customer_id = $1 and id = $4) c) as saved`,
);

const insertAttempt = statement<{ id: string }>(
  'insert_attempt',
  `insert into payment_attempts
     (order_id, customer_id, position, state, idempotency_key, request_hash, source, card, created_at, due_at)
   values ($1, $2, $3, 'confirming', $4, $5, $6, $7::text::jsonb, $8, $9) returning id`,
);

/** Commits the attempt, or finds the one that this key made. */
function openAttempt(
  { db, now }: Context,
  customerId: string,
  orderId: string,
  choice: Choice,
  entered?: Source,
) {
  const { idempotencyKey, cardId, newCard, save, returnUrl } = choice;
  const hash = requestHash([orderId, cardId, newCard, save, returnUrl]);

  return db.transaction(async (tx) => {
    const [order, { earlier, latest, saved }] = await Promise.all([
      lockOrder(tx, orderId, customerId),
      readCircumstances(tx, customerId, orderId, choice),
    ]);
    if (earlier) {
      if (earlier.hash !== hash) throw refuse('key_reused');
      // The first call may have died before it reached the processor, and the key makes sending again safe.
      return { ...earlier, order, send: earlier.state === 'confirming' && order.status === 'placed' };
    }

    const at = now();
    if (isPaid(order.status)) throw refuse('already_paid');
    if (order.status === 'cancelled') throw refuse('order_cancelled');
    if (latest && isOpen(latest.state)) throw refuse('payment_in_progress');
    if (isOverdue(order, at)) throw refuse('order_cancelled');
    const position = (latest?.position ?? 0) + 1;
    if (position > MAX_ATTEMPTS) throw refuse('too_many_attempts');
    const chosen = saved ?? entered;
    if (!chosen) throw notFound('card');
    const { source, ...card } = chosen;
    if (cardExpired(card, at.getTime())) throw refuse('card_expired');

    if (order.status === 'payment_failed') await moveOrder(tx, order, 'placed', at);
    const dueAt = new Date(at.getTime() + ASK_AFTER_MS);
    const { id } = onlyRow(
      await insertAttempt(
        tx,
        orderId,
        customerId,
        position,
        idempotencyKey,
        hash,
        source,
        JSON.stringify(card),
        at,
        dueAt,
      ),
    );
    return { id, source, order, send: true };
  });
}

async function readCircumstances(db: Database, customerId: string, orderId: string, choice: Choice) {
  return onlyRow(
    await selectCircumstances(db, customerId, orderId, choice.idempotencyKey, choice.cardId ?? null),
  );
}

/** A repeat skips the processor, so it is answered while that is down and after the set-up has lapsed. */
async function newSource(context: Context, customerId: string, orderId: string, choice: Choice) {
  if (!choice.newCard || (await readCircumstances(context.db, customerId, orderId, choice)).earlier)
    return undefined;
  const card = await enteredCard(context, customerId, choice.newCard);
  return card ? { ...card, source: choice.newCard } : undefined;
}

/** Commit, then charge, then record. If it stops anywhere between, the attempt is left for the job to settle. */
export async function chargeOrder(
  context: Context,
  customerId: string,
  orderId: string,
  choice: Choice,
): Promise<Order> {
  if (!choice.cardId === !choice.newCard) throw badRequest('invalid', 'Give either cardId or newCard');
  const entered = await newSource(context, customerId, orderId, choice);
  const { id, source, order, send } = await openAttempt(context, customerId, orderId, choice, entered);

  if (send) {
    const answer = await context.processor
      .charge(id, {
        customer: customerId,
        source,
        amountPence: order.totalPence,
        currency: 'GBP',
        reference: String(order.number),
        save: choice.save && choice.newCard !== undefined,
        returnUrl: choice.returnUrl,
      })
      .catch((err: unknown) => context.log.warn({ err, orderId }, 'the outcome of a charge is unknown'));
    if (answer) await recordAnswer(context, orderId, id, answer);
  }
  return readOwnOrder(context.db, customerId, orderId);
}
