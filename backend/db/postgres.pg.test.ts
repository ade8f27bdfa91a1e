import { expect, test } from 'vitest';
import { startTestApi } from '../testing/api';
import { statement } from './database';
import { categories } from './schema/catalogue';

const { db } = await startTestApi();
const add = statement('add', 'insert into categories (name) values ($1)');
const count = statement('count', 'select count(*) from categories where name = $1');
const hangUp = statement('hang_up', 'select pg_terminate_backend(pg_backend_pid())');

test('statements sent together run in the order written', async () => {
  const [before, , after] = await db.transaction((tx) =>
    Promise.all([count(tx, 'In turn'), add(tx, 'In turn'), count(tx, 'In turn')]),
  );
  expect([before, after]).toEqual([[{ count: 0 }], [{ count: 1 }]]);
});

test('one failure among them undoes those before it and after it', async () => {
  const work = db.transaction((tx) => Promise.all([add(tx, 'Undone'), add(tx, null), add(tx, 'Undone')]));
  await expect(work).rejects.toMatchObject({ cause: { code: '23502' } });
  expect(await count(db, 'Undone')).toEqual([{ count: 0 }]);
});

test('losing more connections than the pool holds leaves it working', async () => {
  const stored = await db.$count(categories);
  for (let lost = 0; lost < 12; lost++) {
    await expect(db.transaction((tx) => Promise.all([add(tx, 'Lost'), hangUp(tx)]))).rejects.toThrow();
  }
  expect(await db.$count(categories)).toBe(stored);
});
