import { createSelector } from '@reduxjs/toolkit';
import { MAX_LOOKUP } from '@/domain/wire/catalogue';
import { lookUpProducts } from '@/services/api/catalogue';
import { selectFavourites } from '../favourites/selectors';
import { selectOrders } from '../orders/selectors';
import { selectProductIdsInBaskets } from '../savedBaskets/selectors';
import type { AppThunk, RootState } from '../types';
import { loadStoredDetails } from './loading';
import { selectProduct } from './selectors';
import { hasCurrentDetail, receiveInFull } from './thunks';

const RECENTLY_VIEWED = 50;
/** At about 400 bytes each, these fit beside the range within Android's storage. */
const MOST_DETAILS = 1500;

const selectDetailedIds = createSelector([selectFavourites, selectOrders], (favourites, orders) => {
  const lines = [...favourites, ...orders.flatMap((order) => order.lines)];
  return [...new Set(lines.map(({ productId }) => productId))];
});

/** Every product that a screen shows without the customer looking for it, the most pressing first. */
export const selectNeededIds = createSelector(
  [
    selectProductIdsInBaskets,
    selectDetailedIds,
    (state: RootState) => state.catalogue.promotions,
    (state: RootState) => state.prediction.peerIds,
    (state: RootState) => state.prediction.bestSellerIds,
  ],
  (inBaskets, detailed, promotions, peers, bestSellers) => {
    const promoted = promotions.map(({ productId }) => productId);
    return [...new Set([...inBaskets, ...detailed, ...peers, ...bestSellers, ...promoted])];
  },
);

/** Fetches the rows that screens need, and the detail of favourite and ordered products, ahead of the range. */
export const fetchOwnProducts: AppThunk<Promise<void>> = async (dispatch, getState, { http }) => {
  await dispatch(loadStoredDetails);
  const state = getState();
  const missing = selectNeededIds(state).filter((id) => !selectProduct(state, id));
  const outdated = selectDetailedIds(state)
    .slice(0, MOST_DETAILS)
    .filter((id) => !hasCurrentDetail(state, id));
  const ids = [...new Set([...missing, ...outdated])];
  while (ids.length > 0) dispatch(receiveInFull(await lookUpProducts(http, ids.splice(0, MAX_LOOKUP))));
};

/** Stores those rows and details apart from the range, and lets go of any that are no longer wanted. */
export const storeOwnProducts: AppThunk<Promise<void>> = async (dispatch, getState, { catalogueCache }) => {
  await dispatch(loadStoredDetails);
  const state = getState();
  const { details } = state.catalogue;
  const recent = Object.values(details)
    .filter(({ viewedAt }) => viewedAt)
    .sort((a, b) => (b.viewedAt ?? 0) - (a.viewedAt ?? 0))
    .slice(0, RECENTLY_VIEWED);
  const own = selectDetailedIds(state)
    .slice(0, MOST_DETAILS)
    .flatMap((id) => details[id] ?? []);
  await catalogueCache.saveOwnRows(selectNeededIds(state).flatMap((id) => selectProduct(state, id) ?? []));
  await catalogueCache.saveDetails([...new Set([...recent, ...own])]);
};
