import { PAID_STATUSES } from '@/domain/orderStatus';
import { HISTORY_DEPTH } from '@/domain/prediction/history';
import { ProductIndex } from '@/domain/search';
import type { Searchable } from '@/domain/search/ProductIndex';
import { statement, type Database } from '../../db/database';
import { readChanges } from './changes';
import { readProducts } from './products';

const selectOwnIds = statement<{ id: string }>(
  'own_product_ids',
  `select product_id as id from favourites where customer_id = $1
   union
   select product_id from order_lines where order_id = any (array(
     select id from orders where customer_id = $1 and status = any ($2::text[])
     order by created_at desc limit ${HISTORY_DEPTH}))`,
);

/** Searches an index in memory, which is built on first use and follows the changes feed as a device does. */
export function createSuggester(db: Database) {
  let index = new ProductIndex<Searchable>();
  let cursor: string | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  async function catchUp() {
    for (let more = true; more;) {
      const changes = await readChanges(db, cursor);
      if (changes.reset) index = new ProductIndex();
      for (const { id, sku, name, active } of changes.products) index.put({ id, sku, name, active });
      ({ cursor, more } = changes);
    }
  }

  return async (customerId: string, query: string, limit: number) => {
    queue = queue.then(catchUp, catchUp);
    const [own] = await Promise.all([selectOwnIds(db, customerId, PAID_STATUSES), queue]);
    const { products } = index.search(
      query,
      own.map(({ id }) => id),
      { limit },
    );
    return readProducts(
      db,
      products.map(({ id }) => id),
    );
  };
}
