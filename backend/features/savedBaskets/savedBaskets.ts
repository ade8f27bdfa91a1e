import { randomUUID } from 'node:crypto';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { MAX_SAVED_BASKETS } from '@/domain/limits';
import type { ProductQuantity } from '@/domain/wire/common';
import {
  basketNameKey,
  type NewSavedBasket,
  type SavedBasket,
  type SavedBasketChange,
} from '@/domain/wire/savedBaskets';
import { onlyRow, type Database } from '../../db/database';
import { basketLines, baskets } from '../../db/schema/baskets';
import { products } from '../../db/schema/catalogue';
import { badRequest, conflict, notFound } from '../../errors';
import { lockCustomer } from '../account/customers';
import { readBasket } from '../basket/activeBasket';

const savedBy = (customerId: string, id?: string) =>
  and(eq(baskets.customerId, customerId), eq(baskets.isActive, false), id ? eq(baskets.id, id) : undefined);

export async function listSavedBaskets(
  db: Database,
  customerId: string,
  id?: string,
): Promise<SavedBasket[]> {
  const rows = await db
    .select({
      id: baskets.id,
      name: sql<string>`${baskets.name}`,
      updatedAt: baskets.updatedAt,
      lastUsedAt: baskets.lastUsedAt,
      lines: sql<
        ProductQuantity[]
      >`json_agg(json_build_object('productId', ${basketLines.productId}, 'qty', ${basketLines.qty}) order by ${basketLines.position})`,
    })
    .from(baskets)
    .innerJoin(basketLines, eq(basketLines.basketId, baskets.id))
    .where(savedBy(customerId, id))
    .groupBy(baskets.id)
    .orderBy(baskets.nameKey);
  return rows.map((row) => ({
    ...row,
    updatedAt: row.updatedAt.toISOString(),
    lastUsedAt: row.lastUsedAt?.toISOString() ?? null,
  }));
}

/** Makes one customer's saves take turns, so that the count and the names hold until the transaction ends. */
async function lockSaved(tx: Database, customerId: string) {
  await lockCustomer(tx, customerId);
  return tx
    .select({ id: baskets.id, name: baskets.name, nameKey: baskets.nameKey })
    .from(baskets)
    .where(savedBy(customerId));
}

type Saved = Awaited<ReturnType<typeof lockSaved>>;

async function lockExisting(tx: Database, customerId: string, id: string): Promise<Saved> {
  const saved = await lockSaved(tx, customerId);
  if (!saved.some((basket) => basket.id === id)) throw notFound('saved basket');
  return saved;
}

function checkNameIsFree(saved: Saved, id: string, name: string) {
  const holder = saved.find((basket) => basket.id !== id && basket.nameKey === basketNameKey(name));
  if (holder)
    throw conflict('name_taken', `You already have a basket called “${holder.name}”`, { id: holder.id });
}

async function replaceLines(tx: Database, basketId: string, lines: ProductQuantity[]) {
  const productIds = lines.map((line) => line.productId);
  if ((await tx.$count(products, inArray(products.id, productIds))) < lines.length) {
    throw badRequest('unknown_product', 'One of the products is not in the catalogue');
  }
  await tx.delete(basketLines).where(eq(basketLines.basketId, basketId));
  await tx
    .insert(basketLines)
    .values(lines.map(({ productId, qty }, position) => ({ basketId, productId, qty, position })));
}

async function applyChange(
  tx: Database,
  customerId: string,
  id: string,
  change: SavedBasketChange,
  now: Date,
) {
  const { name, lines, lastUsedAt } = change;
  if (name || lines) {
    await tx
      .update(baskets)
      .set({ name, nameKey: name && basketNameKey(name), updatedAt: now })
      .where(eq(baskets.id, id));
  }
  if (lastUsedAt) {
    const usedAt = new Date(Math.min(Date.parse(lastUsedAt), now.getTime())).toISOString();
    await tx
      .update(baskets)
      .set({ lastUsedAt: sql`greatest(${baskets.lastUsedAt}, ${usedAt})` })
      .where(eq(baskets.id, id));
  }
  if (lines) await replaceLines(tx, id, lines);
  return onlyRow(await listSavedBaskets(tx, customerId, id));
}

/** Saving again under the same id overwrites, so a request whose reply was lost can be repeated. */
export function saveBasket(
  db: Database,
  customerId: string,
  input: NewSavedBasket,
  now: Date,
): Promise<SavedBasket> {
  const id = input.id ?? randomUUID();
  return db.transaction(async (tx) => {
    const lines = input.lines ?? (await readBasket(tx, customerId)).lines;
    if (lines.length === 0) throw badRequest('empty_basket', 'An empty basket cannot be saved');

    const saved = await lockSaved(tx, customerId);
    checkNameIsFree(saved, id, input.name);
    if (!saved.some((basket) => basket.id === id)) {
      if (saved.length >= MAX_SAVED_BASKETS) {
        throw conflict(
          'limit_reached',
          `All ${MAX_SAVED_BASKETS} saved baskets are taken. Overwrite or delete one`,
        );
      }
      const created = await tx
        .insert(baskets)
        .values({ id, customerId, isActive: false, updatedAt: now })
        .onConflictDoNothing()
        .returning({ id: baskets.id });
      if (created.length === 0) throw notFound('saved basket');
    }
    return applyChange(tx, customerId, id, { ...input, lines }, now);
  });
}

export function changeSavedBasket(
  db: Database,
  customerId: string,
  id: string,
  change: SavedBasketChange,
  now: Date,
): Promise<SavedBasket> {
  return db.transaction(async (tx) => {
    const saved = await lockExisting(tx, customerId, id);
    if (change.name) checkNameIsFree(saved, id, change.name);
    return applyChange(tx, customerId, id, change, now);
  });
}

export function deleteSavedBasket(db: Database, customerId: string, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockExisting(tx, customerId, id);
    await tx.delete(baskets).where(eq(baskets.id, id));
  });
}
