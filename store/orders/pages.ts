import type { List } from '@/domain/wire/common';
import type { OrderSummary } from '@/domain/wire/orders';
import { api } from '../api';

// More than the device keeps, so that the first page already brings older orders.
const PAGE_SIZE = 50;

/** Every order that matches a search (all of them for an empty one), a page at a time. */
export const { useOrderPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    orderPages: build.infiniteQuery<List<OrderSummary>, string, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: ({ nextCursor }) => nextCursor },
      query: ({ queryArg, pageParam }) => ({
        url: '/orders',
        params: { limit: PAGE_SIZE, q: queryArg || undefined, cursor: pageParam || undefined },
      }),
    }),
  }),
});
