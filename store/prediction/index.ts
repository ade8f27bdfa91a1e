import { createSelector } from '@reduxjs/toolkit';
import { unavailableReason } from '@/domain/availability';
import { habitsOf, HISTORY_DEPTH, orderingDay, type PastOrder } from '@/domain/prediction/history';
import { rankSuggestions } from '@/domain/prediction/suggestions';
import { usualOrder } from '@/domain/prediction/usualOrder';
import { selectLivePromotions, selectProductLookup } from '../catalogue/selectors';
import { selectFavourites } from '../favourites/selectors';
import { selectPaidOrders } from '../orders/selectors';
import type { RootState } from '../types';

const selectToday = (state: RootState) => state.prediction.today;

const selectHistory = createSelector([selectPaidOrders], (orders): PastOrder[] =>
  orders
    .slice(0, HISTORY_DEPTH)
    .map(({ createdAt, lines }) => ({ day: orderingDay(Date.parse(createdAt)), lines })),
);

const selectHabits = createSelector(
  [selectHistory],
  (history) => new Map(habitsOf(history).map((habit) => [habit.productId, habit])),
);

export const selectUsualOrder = createSelector([selectHistory, selectToday], usualOrder);

const selectUsualQuantities = createSelector(
  [selectHabits, selectUsualOrder],
  (habits, { lines }) =>
    new Map([...habits.values(), ...lines].map((habit) => [habit.productId, habit.usualQty])),
);

/** Today's usual quantity where weekdays differ. Undefined for a product that has not been ordered lately. */
export const selectUsualQuantity = (state: RootState, productId: string) =>
  selectUsualQuantities(state).get(productId);

export const selectLastQuantity = (state: RootState, productId: string) =>
  selectHabits(state).get(productId)?.lastQty;

/** Favourites and ordered products, best first. Being a favourite counts as much as an even chance. */
export const selectOwnProductIds = createSelector([selectHabits, selectFavourites], (habits, favourites) => {
  const scores = new Map(Array.from(habits, ([productId, { chance }]) => [productId, chance]));
  for (const { productId } of favourites) scores.set(productId, (scores.get(productId) ?? 0) + 0.5);
  return [...scores].sort((a, b) => b[1] - a[1]).map(([productId]) => productId);
});

export const selectPeerProductIds = (state: RootState) => state.prediction.peerIds;

const selectPredictedIds = createSelector(
  [selectHistory, selectToday, (state: RootState) => state.prediction.bestSellerIds],
  rankSuggestions,
);

/**
 * Everything worth suggesting that can be ordered, best first. Without history, a customer's favourites lead.
 * The offers come last, for when the wholesaler is too new to have best sellers.
 */
export const selectSuggestedIds = createSelector(
  [selectHistory, selectPredictedIds, selectOwnProductIds, selectLivePromotions, selectProductLookup],
  (history, predicted, own, promotions, productOf) => {
    const personal = history.length > 0 ? [...predicted, ...own] : [...own, ...predicted];
    return [...new Set([...personal, ...promotions.map(({ productId }) => productId)])].filter((id) => {
      const product = productOf(id);
      return product && !unavailableReason(product);
    });
  },
);

/** Live offers, with those on the customer's own products apart, likeliest first. */
export const selectOffers = createSelector(
  [selectLivePromotions, selectOwnProductIds],
  (promotions, ownIds) => {
    const byProduct = new Map(promotions.map((promotion) => [promotion.productId, promotion]));
    const own = new Set(ownIds);
    return {
      own: ownIds.flatMap((productId) => byProduct.get(productId) ?? []),
      others: promotions.filter(({ productId }) => !own.has(productId)),
    };
  },
);

const BANNERS_SHOWN = 6;

/** Offers that can be ordered: those that the operator gave a picture, then the customer's own, then the rest. */
export const selectBannerOffers = createSelector(
  [selectOffers, selectProductLookup],
  ({ own, others }, productOf) =>
    [...own, ...others]
      .filter(({ productId }) => productOf(productId)?.stockState !== 'out')
      .sort((a, b) => Number(b.bannerImage !== null) - Number(a.bannerImage !== null))
      .slice(0, BANNERS_SHOWN),
);
