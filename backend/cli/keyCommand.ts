import { formatLondon } from '@/domain/londonTime';
import type { Database } from '../db/database';
import { Refusal } from '../errors';
import { createOperatorKey, listOperatorKeys, revokeOperatorKey } from '../features/admin/keys';
import { connect } from '../serve/connect';
import { databaseSchema, readEnvironment } from '../serve/environment';
import { CommandFailure } from './failure';

async function withDatabase<Result>(work: (db: Database) => Promise<Result>): Promise<Result> {
  const { db, close } = await connect(readEnvironment(databaseSchema).DATABASE_URL);
  try {
    return await work(db);
  } catch (error) {
    throw error instanceof Refusal ? new CommandFailure(`${error.message}.`) : error;
  } finally {
    await close();
  }
}

/** The key alone goes to standard output, so that a script can capture it. */
export async function createKey(name: string): Promise<void> {
  console.log(await withDatabase((db) => createOperatorKey(db, name)));
  console.error('Keep this key safe. It cannot be shown again.');
}

export async function revokeKey(name: string): Promise<void> {
  if (!(await withDatabase((db) => revokeOperatorKey(db, name)))) {
    throw new CommandFailure(`No key named "${name}" is in use. \`larder key list\` shows them.`);
  }
  console.log(`Revoked "${name}".`);
}

export async function listKeys(): Promise<void> {
  const keys = await withDatabase(listOperatorKeys);
  const when = (instant: Date) => formatLondon(instant, 'd MMM yyyy HH:mm');
  for (const { name, createdAt, revokedAt } of keys) {
    console.log(`${name}\tmade ${when(createdAt)}\t${revokedAt ? `revoked ${when(revokedAt)}` : 'in use'}`);
  }
  if (keys.length === 0) console.log('There are no keys yet. `larder key create NAME` makes one.');
}
