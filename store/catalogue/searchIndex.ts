import { ProductIndex } from '@/domain/search';
import type { PublishedRow } from '@/domain/wire/catalogue';
import { emptyShelves, type Shelf } from './shelves';

const ROWS_PER_SLICE = 300;

const index = new ProductIndex<PublishedRow>();
const indexed = emptyShelves();

/** Indexes some of what has changed on the shelves, and says whether there may be more to do. */
export function indexSlice(shelves: readonly Shelf[]): boolean {
  let rowsPut = 0;
  for (const [place, shelf] of shelves.entries()) {
    const before = indexed[place] ?? {};
    if (shelf === before) continue;
    if (rowsPut >= ROWS_PER_SLICE) return true;
    for (const id in before) if (!shelf[id]) index.remove(id);
    const changed = Object.values(shelf).filter((row) => row !== before[row.id]);
    for (const row of changed) index.put(row);
    rowsPut += changed.length;
    indexed[place] = shelf;
  }
  return false;
}

/** The search index, level with these shelves. Syncing keeps it so, which leaves little or nothing to do here. */
export function indexOfShelves(shelves: readonly Shelf[]): ProductIndex<PublishedRow> {
  while (indexSlice(shelves));
  return index;
}
