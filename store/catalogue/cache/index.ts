import type { Storage } from 'redux-persist';
import type { PublishedRow } from '@/domain/wire/catalogue';
import type { Shelf } from '../shelves';
import { DETAILS, OWN_ROWS, PROGRESS_KEY, RANGE, readAll, readEntry } from './chunks';
import { createMirror } from './createMirror';

interface FeedProgress {
  cursor?: string;
  /** The feed has been read to its end at least once. */
  complete: boolean;
}

interface StoredProgress extends FeedProgress {
  /** The shelves that were stored, by which a missing one is noticed. */
  places: number[];
}

const ROWS_PER_SLICE = 800;
const EVICTED_AT_ONCE = 8;

/** The catalogue's copies on the device. `storage` holds what must not be lost, and `bulk` may be the same place. */
export function createCatalogueCache(storage: Storage, bulk: Storage) {
  let places = new Set<number>();
  /** Once the device has run out of room, the range is not stored again until the next launch. */
  let full = false;

  const expendable = [
    ...[...DETAILS.keys, ...RANGE.keys].map((key) => () => bulk.removeItem(key)),
    ...OWN_ROWS.keys.map((key) => () => storage.removeItem(key)),
  ];
  const latest = new Map<string, string>();
  let evicting: Promise<unknown> = Promise.resolve();

  async function setEssential(key: string): Promise<void> {
    const roomWasMade = evicting;
    try {
      await roomWasMade;
      // A retry must not put an older value back over one written since.
      await storage.setItem(key, latest.get(key));
    } catch (error) {
      if (evicting === roomWasMade) {
        if (expendable.length === 0) throw error;
        full = true;
        evicting = Promise.allSettled(expendable.splice(0, EVICTED_AT_ONCE).map((evict) => evict()));
      }
      await setEssential(key);
    }
  }

  const essentialStorage: Storage = {
    getItem: (key: string) => storage.getItem(key),
    removeItem: (key: string) => storage.removeItem(key),
    setItem(key: string, value: string) {
      latest.set(key, value);
      return setEssential(key);
    },
  };

  const spareStorage: Storage = {
    getItem: (key: string) => bulk.getItem(key),
    removeItem: (key: string) => bulk.removeItem(key),
    async setItem(key: string, value: string) {
      if (full) return;
      try {
        await bulk.setItem(key, value);
      } catch {
        full = true;
      }
    },
  };

  return {
    /** For the basket and the rest: a write that finds no room takes it from the catalogue and tries again. */
    essentialStorage,
    saveOwnRows: createMirror(essentialStorage, OWN_ROWS),
    saveDetails: createMirror(spareStorage, DETAILS),
    loadDetails: () => readAll(bulk, DETAILS),

    /** Hands over the stored range a slice at a time. `intact` is false when some of it has gone. */
    async loadRange(onSlice: (rows: PublishedRow[]) => Promise<void>) {
      const progress = await readEntry<StoredProgress>(bulk, PROGRESS_KEY, JSON.parse);
      let intact = true;
      let slice: PublishedRow[] = [];
      places = new Set(progress?.places);
      for (const [place, key] of RANGE.keys.entries()) {
        if (!places.has(place)) continue;
        const rows = await readEntry(bulk, key, RANGE.decode);
        if (rows) slice = slice.concat(rows);
        else intact = false;
        if (slice.length >= ROWS_PER_SLICE) await onSlice(slice.splice(0));
      }
      await onSlice(slice);
      return { cursor: progress?.cursor, complete: progress?.complete ?? false, intact };
    },

    /** The progress goes last, so that after a crash it never claims more than the shelves hold. */
    async saveRange(shelves: readonly Shelf[], changed: Set<number>, progress: FeedProgress) {
      for (const [place, key] of RANGE.keys.entries()) {
        if (!changed.has(place) || full) continue;
        await spareStorage.setItem(key, RANGE.encode(Object.values(shelves[place] ?? {})));
        places.add(place);
      }
      await spareStorage.setItem(PROGRESS_KEY, JSON.stringify({ ...progress, places: [...places] }));
    },

    async dropRange() {
      places.clear();
      await Promise.allSettled([PROGRESS_KEY, ...RANGE.keys].map((key) => bulk.removeItem(key)));
    },
  };
}

export type CatalogueCache = ReturnType<typeof createCatalogueCache>;
