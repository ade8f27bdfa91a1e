import type { Storage } from 'redux-persist';
import { sameItems } from '../sameItems';
import { shelfOf } from '../shelves';
import { readEntry, type Chunked } from './chunks';

/** Gives a function that makes the stored collection equal to a list, writing only the chunks that differ. */
export function createMirror<Item extends { id: string }>(storage: Storage, { keys, encode }: Chunked<Item>) {
  const mirrored = new Map<string, Item[]>();
  let queue = Promise.resolve();

  async function mirror(items: Item[]) {
    const chunks = keys.map((): Item[] => []);
    for (const item of items) chunks[shelfOf(item.id) % keys.length]?.push(item);
    for (const [place, key] of keys.entries()) {
      const chunk = chunks[place]?.sort((a, b) => (a.id < b.id ? -1 : 1)) ?? [];
      const before = mirrored.get(key);
      if (before && sameItems(before, chunk)) continue;
      const stored = await readEntry(storage, key, String);
      const text = chunk.length > 0 ? encode(chunk) : undefined;
      if (text !== stored) await (text ? storage.setItem(key, text) : storage.removeItem(key));
      mirrored.set(key, chunk);
    }
  }

  // A copy that cannot be stored is no loss: the server has it, and the next call tries again.
  return (items: Item[]) => (queue = queue.then(() => mirror(items)).catch(() => undefined));
}
