import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { subtreeOf } from '@/domain/categoryTree';
import { isSearchable } from '@/domain/search';
import { alternativesTo } from '@/domain/search/alternatives';
import type { PublishedRow } from '@/domain/wire/catalogue';
import { indexOfShelves } from './searchIndex';
import { selectCategories, selectLivePromotions } from './selectors';
import type { Shelf } from './shelves';

export interface RangeFilters {
  categoryId: string | null;
  onPromotion: boolean;
  inStock: boolean;
}

export const NO_FILTERS: RangeFilters = { categoryId: null, onPromotion: false, inStock: false };

export const isFiltered = ({ categoryId, onPromotion, inStock }: RangeFilters) =>
  categoryId !== null || onPromotion || inStock;

/** A test of whether a product passes the filters, or undefined when there are none. */
export const selectFilterTest = createSelector(
  [selectCategories, selectLivePromotions, (_: unknown, filters: RangeFilters) => filters],
  (categories, promotions, filters) => {
    if (!isFiltered(filters)) return undefined;
    const within = filters.categoryId === null ? undefined : subtreeOf(categories, filters.categoryId);
    const promoted = filters.onPromotion ? new Set(promotions.map(({ productId }) => productId)) : undefined;
    return (product: PublishedRow) =>
      (!within || within.has(product.categoryId)) &&
      (!promoted || promoted.has(product.id)) &&
      (!filters.inStock || product.stockState !== 'out');
  },
);

interface Wanted {
  query: string;
  ownIds: readonly string[];
  limit: number;
  accept?: (product: PublishedRow) => boolean;
}

/** Matches for the query, or the range by name while the query is too short. */
export function findProducts(shelves: readonly Shelf[], { query, ownIds, ...selection }: Wanted) {
  const index = indexOfShelves(shelves);
  return isSearchable(query) ? index.search(query, ownIds, selection) : index.list(selection);
}

export const FIRST_PAGE = 40;

/** The same, remembered for as long as the shelves and the customer's own products stay as they are. */
export const recallProducts = weakMapMemoize(
  (
    shelves: readonly Shelf[],
    ownIds: readonly string[],
    accept: Wanted['accept'],
    limit: number,
    query: string,
  ) => findProducts(shelves, { query, ownIds, accept, limit }),
);

const ALTERNATIVES_SHOWN = 6;

export const findAlternatives = (shelves: readonly Shelf[], wanted: PublishedRow) =>
  alternativesTo(indexOfShelves(shelves), wanted, ALTERNATIVES_SHOWN);
