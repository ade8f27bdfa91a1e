import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { expect, onTestFinished, test } from 'vitest';
import { seedDemo } from '../demo/seed';
import { MIGRATIONS_DIR } from '../paths';
import { startStandIn } from '../stand-ins/processor';
import { everythingStored } from '../testing/fixtures';
import { movableClock } from '../testing/server';
import { openPglite } from './pglite';

const JOURNAL = 'meta/_journal.json';
const journal = JSON.parse(readFileSync(join(MIGRATIONS_DIR, JOURNAL), 'utf8'));

const ownRows = async (db) =>
  (await everythingStored(db))
    .split('\n')
    .filter((line) => line.startsWith('public.'))
    .sort();

test('what the first release stored is all there after every later migration', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'larder-upgrade-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const [migrationsFolder, dataDir] = [join(folder, 'migrations'), join(folder, 'database')];
  cpSync(MIGRATIONS_DIR, migrationsFolder, { recursive: true });
  writeFileSync(join(migrationsFolder, JOURNAL), JSON.stringify({ entries: journal.entries.slice(0, 1) }));

  const released = drizzle(await PGlite.create({ dataDir }), { casing: 'snake_case' });
  await migrate(released, { migrationsFolder });
  const standIn = await startStandIn();
  await seedDemo({ db: released, now: movableClock().now }, standIn).finally(standIn.close);
  const stored = await ownRows(released);
  await released.$client.close();

  const upgraded = await openPglite({ dataDir });
  const applied = await upgraded.client.query('select from drizzle.__drizzle_migrations');
  const kept = await ownRows(upgraded.db);
  await upgraded.close();
  expect(applied.rows).toHaveLength(journal.entries.length);
  expect(stored.length).toBeGreaterThan(1000);
  expect(kept).toEqual(stored);
});
