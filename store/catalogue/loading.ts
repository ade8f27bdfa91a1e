import type { PublishedRow } from '@/domain/wire/catalogue';
import { nextTask } from '../nextTask';
import type { AppThunk } from '../types';
import type { CatalogueCache } from './cache';
import { indexSlice } from './searchIndex';
import { selectShelves } from './selectors';
import { detailsReceived, feedAdvanced, productsReceived } from './slice';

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
