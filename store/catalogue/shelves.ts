import type { PublishedRow } from '@/domain/wire/catalogue';

export type Shelf = Readonly<Record<string, PublishedRow>>;

export const SHELF_COUNT = 64;

/**
 * Products are spread over shelves by the start of their random ids. A change copies and stores one
 * shelf, not the range, and the server sends changes in id order, so a page fills few shelves.
 */
export const shelfOf = (id: string) => parseInt(id.slice(0, 2), 16) >> 2;

export const emptyShelves = (): Shelf[] => Array.from({ length: SHELF_COUNT }, () => ({}));

export const findOnShelves = (shelves: readonly Shelf[], id: string) => shelves[shelfOf(id)]?.[id];

/** The shelves with these rows put on them. Whatever does not change keeps its identity. */
export function shelve(
  shelves: readonly Shelf[],
  rows: readonly PublishedRow[],
  replaces: (held: PublishedRow, row: PublishedRow) => boolean,
): readonly Shelf[] {
  const changed = new Map<number, Record<string, PublishedRow>>();
  for (const row of rows) {
    const place = shelfOf(row.id);
    const held = shelves[place]?.[row.id];
    if (held && !replaces(held, row)) continue;
    const shelf = changed.get(place) ?? { ...shelves[place] };
    shelf[row.id] = row;
    changed.set(place, shelf);
  }
  if (changed.size === 0) return shelves;
  // Immer would walk every row of an object that is not frozen already.
  return Object.freeze(shelves.map((shelf, place) => Object.freeze(changed.get(place) ?? shelf)));
}
