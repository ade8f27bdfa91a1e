import { highlightRanges } from '@/domain/search';
import type { PublishedRow } from '@/domain/wire/catalogue';
import type { AppThunk } from '../types';
import type { CatalogueCache } from './cache';
import { findProducts } from './finding';
import { indexSlice } from './searchIndex';
import { selectShelves } from './selectors';
import { detailsReceived, feedAdvanced, productsReceived } from './slice';

/** Lets taps and paints in between slices of work. */
const nextTask = () => new Promise<void>((resolve) => setTimeout(resolve, 0));

/** Indexes what has just been shelved, in tasks of its own, so that no keystroke has to. */
export const indexShelved: AppThunk<Promise<void>> = async (_dispatch, getState) => {
  do await nextTask();
  while (indexSlice(selectShelves(getState())));
  await nextTask();
};

function oncePerStore<Result>(load: AppThunk<Promise<Result>>): AppThunk<Promise<Result>> {
  const started = new WeakMap<CatalogueCache, Promise<Result>>();
  return (dispatch, _getState, { catalogueCache }) => {
    const loading = started.get(catalogueCache) ?? dispatch(load);
    started.set(catalogueCache, loading);
    return loading;
  };
}

export const loadStoredDetails = oncePerStore(async (dispatch, getState, { catalogueCache }) => {
  const details = await catalogueCache.loadDetails();
  // Without a customer, whatever is stored was the last one's and is about to be wiped.
  if (details.length > 0 && getState().session.customer) dispatch(detailsReceived(details));
});

/** Shelves the stored range. Resolves to its cursor when part of it is missing, so that it cannot be used. */
export const loadStoredRange = oncePerStore(async (dispatch, _getState, { catalogueCache }) => {
  const { intact, ...progress } = await catalogueCache.loadRange(async (rows: PublishedRow[]) => {
    dispatch(productsReceived(rows));
    await dispatch(indexShelved);
  });
  if (intact) dispatch(feedAdvanced(progress));
  return intact ? undefined : progress.cursor;
});

/** A word's start, a slip and two words. */
const PRACTICE_QUERIES = ['ch', 'tomatos', 'olive oi'];

/** The first searches also pay for compiling their code, so they are made while nobody is waiting. */
export const practiseSearching = oncePerStore(async (_dispatch, getState) => {
  const [sample] = Object.values(selectShelves(getState())[0] ?? {});
  const startOfSku = sample ? [sample.sku.slice(0, 2)] : [];
  for (const query of [...PRACTICE_QUERIES, ...startOfSku]) {
    await nextTask();
    const { products } = findProducts(selectShelves(getState()), { query, ownIds: [], limit: 10 });
    for (const { name } of products) highlightRanges(name, query);
  }
});
