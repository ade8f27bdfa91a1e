import { useEffect, useState } from 'react';
import { isSearchable } from '@/domain/search';
import { fetchSuggestions, selectCatalogueStatus } from '@/store/catalogue';
import { FIRST_PAGE, recallProducts, selectFilterTest, type RangeFilters } from '@/store/catalogue/finding';
import { selectShelves } from '@/store/catalogue/selectors';
import { selectOwnProductIds } from '@/store/prediction';
import { useAppDispatch, useAppSelector } from './useStore';

const NOTHING = { products: [], total: 0, query: '' };
const TYPING_PAUSE_MS = 250;

/**
 * The products that a query and filters find on this device, with more on request. Without a query it
 * lists the range, unless `listing` is off.
 */
export function useFoundProducts(typed: string, filters: RangeFilters, listing: boolean) {
  const dispatch = useAppDispatch();
  const query = isSearchable(typed) ? typed : '';
  const shelves = useAppSelector((state) => (query || listing ? selectShelves(state) : undefined));
  const ownIds = useAppSelector(selectOwnProductIds);
  const accept = useAppSelector((state) => selectFilterTest(state, filters));
  const complete = useAppSelector(selectCatalogueStatus) === 'ready';

  const searchKey = JSON.stringify([query, filters]);
  const [extent, setExtent] = useState({ searchKey, limit: FIRST_PAGE });
  const limit = extent.searchKey === searchKey ? extent.limit : FIRST_PAGE;
  const found = shelves ? recallProducts(shelves, ownIds, accept, limit, query) : NOTHING;

  // While the range is still downloading, the server's matches join the shelves ahead of their turn.
  useEffect(() => {
    if (complete || !query) return;
    const timer = setTimeout(() => dispatch(fetchSuggestions(query)), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [complete, dispatch, query]);

  const showMore = () => {
    if (found.total > limit) setExtent({ searchKey, limit: limit * 3 });
  };
  return { ...found, searchKey, showMore };
}
