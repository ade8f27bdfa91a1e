import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { products } from '../../db/schema/catalogue';
import { startTestApi } from '../../testing/api';
import { addProducts } from '../../testing/fixtures';
import { readChanges } from './changes';
import { nextCatalogueVersion } from './version';

const { db } = await startTestApi();

test('a reader that keeps up with racing writers misses none of them', async () => {
  const range = await addProducts(
    db,
    Array.from({ length: 40 }, () => ({})),
  );
  const prices = new Map();
  let { cursor } = await readChanges(db, undefined);
  async function read() {
    const changes = await readChanges(db, cursor);
    for (const { id, unitPricePence } of changes.products) prices.set(id, unitPricePence);
    cursor = changes.cursor;
  }

  let writing = true;
  const writers = Promise.all(
    range.map(({ id }, position) =>
      db.transaction(async (tx) => {
        const version = await nextCatalogueVersion(tx);
        // Uneven work, so that without the lock a later version would commit before an earlier one.
        for (let step = 0; step <= position % 5; step++) {
          await tx.update(products).set({ unitPricePence: 777, version }).where(eq(products.id, id));
        }
      }),
    ),
  ).finally(() => (writing = false));
  while (writing) await read();
  await writers;
  await read();

  expect(prices).toEqual(new Map(range.map(({ id }) => [id, 777])));
});
