import { createSelector } from '@reduxjs/toolkit';
import type { SavedBasket } from '@/domain/wire/savedBaskets';
import { selectBasketProductIds, selectSkippedLines } from '../basket/selectors';
import type { RootState } from '../types';

const selectUnsent = (state: RootState) => state.savedBaskets.unsent;

export const selectSavedBasket = (state: RootState, id: string) => state.savedBaskets.baskets[id];

export const selectSavedQuantity = (state: RootState, id: string, productId: string) =>
  selectSavedBasket(state, id)?.lines.find((line) => line.productId === productId)?.qty ?? 0;

export const selectUnsentChange = (state: RootState, id: string) => state.savedBaskets.unsent[id];

export const selectSavedBasketsKnown = (state: RootState) => state.savedBaskets.known;

const lastTouched = (basket: SavedBasket) => Date.parse(basket.lastUsedAt ?? basket.updatedAt);

/** The most recently used first. */
export const selectSavedBaskets = createSelector(
  [(state: RootState) => state.savedBaskets.baskets],
  (baskets) =>
    Object.values(baskets).sort((a, b) => lastTouched(b) - lastTouched(a) || (a.name < b.name ? -1 : 1)),
);

/** Those that take one of the customer's places: all but the new ones that the server refused. */
export const selectPlacedBaskets = createSelector([selectSavedBaskets, selectUnsent], (baskets, unsent) =>
  baskets.filter(({ id }) => !(unsent[id]?.kind === 'create' && unsent[id].refusal)),
);

/** Deletions go first, since they make room. */
export const selectChangesToSend = createSelector([selectUnsent], (unsent) =>
  Object.entries(unsent)
    .map(([id, change]) => ({ id, ...change }))
    .filter((change) => !change.refusal)
    .sort((a, b) => Number(b.kind === 'delete') - Number(a.kind === 'delete')),
);

/** Every product that the active basket, its skipped lines or a saved basket has to show. */
export const selectProductIdsInBaskets = createSelector(
  [selectBasketProductIds, selectSkippedLines, selectSavedBaskets],
  (active, skipped, saved) => [
    ...active,
    ...[...skipped, ...saved.flatMap((basket) => basket.lines)].map((line) => line.productId),
  ],
);
