import { randomBytes } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { operatorKeys } from '../../db/schema/operators';
import { badRequest, conflict } from '../../errors';
import { tokenHash } from '../auth/sessions';

const KEY_NAME = /^[\p{L}\p{N}][\p{L}\p{N} ._'-]{0,59}$/u;
const live = isNull(operatorKeys.revokedAt);

/** Returns the key itself, which is not stored and cannot be shown again. */
export async function createOperatorKey(db: Database, name: string, now = new Date()): Promise<string> {
  if (!KEY_NAME.test(name)) {
    throw badRequest('invalid', 'Name the key with up to 60 letters, digits, spaces, dots and dashes');
  }
  const key = `larder_${randomBytes(32).toString('base64url')}`;
  const made = await db
    .insert(operatorKeys)
    .values({ name, hash: tokenHash(key), createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (made.length === 0) {
    throw conflict('name_taken', `A key named "${name}" is in use. Revoke it or choose another name`);
  }
  return key;
}

/** False when no key of that name is in use. */
export async function revokeOperatorKey(db: Database, name: string, now = new Date()): Promise<boolean> {
  const revoked = await db
    .update(operatorKeys)
    .set({ revokedAt: now })
    .where(and(eq(operatorKeys.name, name), live))
    .returning();
  return revoked.length > 0;
}

export function listOperatorKeys(db: Database) {
  const { name, createdAt, revokedAt } = operatorKeys;
  return db.select({ name, createdAt, revokedAt }).from(operatorKeys).orderBy(createdAt);
}

export async function liveKeyId(db: Database, key: string): Promise<string | undefined> {
  const [row] = await db
    .select({ id: operatorKeys.id })
    .from(operatorKeys)
    .where(and(eq(operatorKeys.hash, tokenHash(key)), live));
  return row?.id;
}
