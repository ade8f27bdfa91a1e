import { del, get, set } from 'idb-keyval';

/** IndexedDB, because localStorage holds only 5 MB and blocks the page while it writes. */
export const bulkStorage = { getItem: get, setItem: set, removeItem: del };
