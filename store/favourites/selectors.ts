import { createSelector } from '@reduxjs/toolkit';
import { applyFavouriteEdits } from '@/domain/favourites';
import type { RootState } from '../types';

/** In shelf order, with the edits that are still waiting played on top. */
export const selectFavourites = createSelector(
  [(state: RootState) => state.favourites.confirmed, (state: RootState) => state.favourites.queue],
  (confirmed, queue) => (queue.length > 0 ? applyFavouriteEdits(confirmed, queue).items : confirmed),
);

export const selectFavouritesById = createSelector(
  [selectFavourites],
  (favourites) => new Map(favourites.map((favourite) => [favourite.productId, favourite])),
);

export const selectIsFavourite = (state: RootState, productId: string) =>
  selectFavouritesById(state).has(productId);

export function selectFavouritesStatus(state: RootState): 'loading' | 'ready' | 'error' {
  if (state.favourites.loaded) return 'ready';
  return state.connection.offline ? 'error' : 'loading';
}
