import { ProductIndex } from '@/domain/search';
import type { PublishedRow } from '@/domain/wire/catalogue';
import { emptyShelves, type Shelf } from './shelves';

const index = new ProductIndex<PublishedRow>();
let indexed: readonly Shelf[] = emptyShelves();

/**
 * The search index, brought level with these shelves. It costs only what has changed since the last
 * call, so calling it after each batch of rows builds the index in slices.
 */
export function indexOfShelves(shelves: readonly Shelf[]): ProductIndex<PublishedRow> {
  shelves.forEach((shelf, place) => {
    const before = indexed[place] ?? {};
    if (shelf === before) return;
    for (const id in before) if (!shelf[id]) index.remove(id);
    for (const row of Object.values(shelf)) if (row !== before[row.id]) index.put(row);
  });
  indexed = shelves;
  return index;
}
