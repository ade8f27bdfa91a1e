import { and, desc, eq, type SQL } from 'drizzle-orm';
import { MINUTE_MS } from '@/domain/londonTime';
import type { SavedCard } from '@/domain/wire/payments';
import type { KeptCard } from '../../adapters/processorProtocol';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { cardRemovals, savedCards } from '../../db/schema/payments';
import { found } from '../../errors';
import { dueRowsJob } from '../../jobs/dueRows';
import { lockCustomer } from '../account/customers';
import { waitBriefly } from './waitBriefly';

export async function listCards(db: Database, customerId: string): Promise<SavedCard[]> {
  const rows = await db
    .select()
    .from(savedCards)
    .where(eq(savedCards.customerId, customerId))
    .orderBy(desc(savedCards.lastUsedAt), savedCards.id);
  return rows.map(({ id, brand, last4, expMonth, expYear, lastUsedAt }) => ({
    id,
    brand,
    last4,
    expMonth,
    expYear,
    lastUsedAt: lastUsedAt.toISOString(),
  }));
}

export async function queueRemoval(tx: Database, processorCardId: string, now: Date): Promise<void> {
  await tx.insert(cardRemovals).values({ id: processorCardId, dueAt: now }).onConflictDoNothing();
}

/** Forgets a customer's cards, or those that match, and queues their removal at the processor. */
export async function dropCards(tx: Database, customerId: string, now: Date, matching?: SQL) {
  const dropped = await tx
    .delete(savedCards)
    .where(and(eq(savedCards.customerId, customerId), matching))
    .returning();
  for (const { processorCardId } of dropped) await queueRemoval(tx, processorCardId, now);
  return dropped;
}

/** The same card saved again takes the place of the first, whose expiry date may be out of date. */
export async function saveCard(tx: Database, customerId: string, { id, ...card }: KeptCard, now: Date) {
  await dropCards(tx, customerId, now, eq(savedCards.fingerprint, card.fingerprint));
  await tx.insert(savedCards).values({ ...card, customerId, processorCardId: id, lastUsedAt: now });
}

async function removeAtProcessor({ db, processor }: Context, processorCardId: string) {
  await processor.removeCard(processorCardId);
  await db.delete(cardRemovals).where(eq(cardRemovals.id, processorCardId));
}

export async function removeCard(context: Context, customerId: string, cardId: string): Promise<void> {
  const [card] = await context.db.transaction(async (tx) => {
    await lockCustomer(tx, customerId);
    return dropCards(tx, customerId, context.now(), eq(savedCards.id, cardId));
  });
  await waitBriefly(context, removeAtProcessor(context, found(card, 'card').processorCardId));
}

export const removeCardsJob = dueRowsJob({
  name: 'remove-cards',
  everySeconds: 5,
  table: 'card_removals',
  retryMs: MINUTE_MS,
  work: removeAtProcessor,
});
