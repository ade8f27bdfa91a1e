import type { Storage } from 'redux-persist';
import { packRows, unpackRows } from '@/domain/packedRows';
import type { PackedRows, PublishedRow } from '@/domain/wire/catalogue';
import { SHELF_COUNT } from '../shelves';
import type { ProductDetail } from '../slice';

/** A collection stored under several keys, so that no entry is large and a change rewrites little. */
export interface Chunked<Item> {
  keys: string[];
  encode: (items: Item[]) => string;
  decode: (text: string) => Item[];
}

// Raise the number when a format changes: the app then downloads the range afresh.
const PREFIX = 'larder.catalogue1';
const keysOf = (name: string, count: number) =>
  Array.from({ length: count }, (_, place) => `${PREFIX}.${name}.${place}`);

const asPackedRows = {
  encode: (rows: PublishedRow[]) => JSON.stringify(packRows(rows)),
  decode: (text: string) => unpackRows(JSON.parse(text) as PackedRows),
};

export const PROGRESS_KEY = `${PREFIX}.progress`;
export const RANGE: Chunked<PublishedRow> = { keys: keysOf('range', SHELF_COUNT), ...asPackedRows };
export const OWN_ROWS: Chunked<PublishedRow> = { keys: keysOf('own', 16), ...asPackedRows };
export const DETAILS: Chunked<ProductDetail> = {
  keys: keysOf('details', 64),
  encode: JSON.stringify,
  decode: JSON.parse,
};

/** Undefined for an entry that is missing or damaged, since the server can supply it again. */
export async function readEntry<Value>(storage: Storage, key: string, decode: (text: string) => Value) {
  try {
    const text: string | null | undefined = await storage.getItem(key);
    return text ? decode(text) : undefined;
  } catch {
    return undefined;
  }
}

export async function readAll<Item>(storage: Storage, { keys, decode }: Chunked<Item>): Promise<Item[]> {
  const chunks = await Promise.all(keys.map((key) => readEntry(storage, key, decode)));
  return chunks.flatMap((items) => items ?? []);
}
