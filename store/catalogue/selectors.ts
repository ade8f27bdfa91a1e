import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { bestPromotion } from '@/domain/pricing';
import type { Promotion, PublishedRow } from '@/domain/wire/catalogue';
import { sameItems } from './sameItems';
import { findOnShelves } from './shelves';
import type { CatalogueState } from './slice';

interface State {
  catalogue: CatalogueState;
}

interface Price {
  listPricePence: number;
  unitPricePence: number;
  /** Present while a promotion sets the price. */
  endsAt?: string;
}

// The default memoiser would remember a result for every state of the shelves.
const latestOnly = { memoize: lruMemoize, argsMemoize: lruMemoize };

export const selectShelves = (state: State) => state.catalogue.shelves;
export const selectCategories = (state: State) => state.catalogue.categories;

/** Undefined until the product has reached this device. Discontinued products stay, as `active: false`. */
export const selectProduct = (state: State, id: string) => findOnShelves(state.catalogue.shelves, id);

export const selectProductDetail = (state: State, id: string) => state.catalogue.details[id];

/** For selectors over many products. It changes whenever any product does. */
export const selectProductLookup = createSelector(
  [selectShelves],
  (shelves) => (id: string) => findOnShelves(shelves, id),
  latestOnly,
);

/** The lowest live promotion of each product, whether or not it beats the list price. */
const selectLowestPromotions = createSelector(
  [(state: State) => state.catalogue.promotions, (state: State) => state.catalogue.pricedAt],
  (promotions, now) => {
    const lowest = new Map<string, Promotion>();
    for (const promotion of promotions) {
      const toBeat = lowest.get(promotion.productId)?.promoPricePence ?? Infinity;
      if (bestPromotion(toBeat, [promotion], now)) lowest.set(promotion.productId, promotion);
    }
    return lowest;
  },
  latestOnly,
);

const prices = new WeakMap<PublishedRow, Price>();

function priceOf(product: PublishedRow | undefined, lowest: Map<string, Promotion>): Price | undefined {
  if (!product) return undefined;
  const listPricePence = product.unitPricePence;
  const promotion = lowest.get(product.id);
  const unitPricePence = Math.min(listPricePence, promotion?.promoPricePence ?? Infinity);
  const endsAt = unitPricePence < listPricePence ? promotion?.endsAt : undefined;
  const known = prices.get(product);
  if (known?.unitPricePence === unitPricePence && known.endsAt === endsAt) return known;
  const price = { listPricePence, unitPricePence, endsAt };
  prices.set(product, price);
  return price;
}

/** The same object for as long as the price is the same. */
export const selectPrice = (state: State, id: string) =>
  priceOf(selectProduct(state, id), selectLowestPromotions(state));

export const selectPriceLookup = createSelector(
  [selectProductLookup, selectLowestPromotions],
  (productOf, lowest) => (id: string) => priceOf(productOf(id), lowest),
  latestOnly,
);

/** The promotion that sets each active product's price now, soonest to end first. */
export const selectLivePromotions = createSelector(
  [selectProductLookup, selectLowestPromotions],
  (productOf, lowest) =>
    [...lowest.values()]
      .filter(({ productId, promoPricePence }) => {
        const product = productOf(productId);
        return product?.active && promoPricePence < product.unitPricePence;
      })
      .sort((a, b) => Date.parse(a.endsAt) - Date.parse(b.endsAt)),
  { ...latestOnly, memoizeOptions: { resultEqualityCheck: sameItems } },
);

/** Whether the whole range is here. A customer's own products arrive well before it is. */
export function selectCatalogueStatus({ catalogue }: State): 'loading' | 'ready' | 'error' {
  if (catalogue.complete) return 'ready';
  return catalogue.failed ? 'error' : 'loading';
}
