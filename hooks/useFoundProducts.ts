import { useEffect, useMemo, useState } from 'react';
import { isSearchable } from '@/domain/search';
import { fetchSuggestions, selectCatalogueStatus } from '@/store/catalogue';
import { findProducts, selectFilterTest, type RangeFilters } from '@/store/catalogue/finding';
import { selectShelves } from '@/store/catalogue/selectors';
import { selectOwnProductIds } from '@/store/prediction';
import { useAppDispatch, useAppSelector } from './useStore';

const FIRST_PAGE = 40;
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
  const found = useMemo(
    () =>
      shelves ? findProducts(shelves, { query, ownIds, accept, limit }) : { products: [], total: 0, query },
    [shelves, query, ownIds, accept, limit],
  );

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
