import { getStoredState, type PersistConfig, type PersistedState } from 'redux-persist';
import { storePart } from '../persist';
import { OWN_ROWS, readAll } from './cache/chunks';
import { emptyShelves, shelve } from './shelves';
import { catalogueSlice, type CatalogueState } from './slice';

/** The first paint waits for categories, promotions and the customer's own rows, but not for the range. */
async function restore(config: PersistConfig<CatalogueState>) {
  const [stored, ownRows] = await Promise.all([getStoredState(config), readAll(config.storage, OWN_ROWS)]);
  const shelves = shelve(emptyShelves(), ownRows, () => true);
  return { ...stored, shelves, pricedAt: Date.now() } as unknown as PersistedState;
}

export const cataloguePart = storePart(catalogueSlice.reducer, {
  shared: true,
  persist: { whitelist: ['categories', 'promotions'], getStoredState: restore },
});
