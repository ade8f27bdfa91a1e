import { useEffect, useState } from 'react';
import { searchOrders } from '@/domain/checkout/searchOrders';
import type { Order, OrderLine, OrderSummary } from '@/domain/wire/orders';
import { selectOrders, selectOrdersComplete, useOrderPagesInfiniteQuery } from '@/store/orders';
import { useAppSelector } from './useStore';

export interface ListedOrder {
  order: Order | OrderSummary;
  /** The lines to name on its card. Older orders come without any. */
  lines: OrderLine[];
}

const TYPING_PAUSE_MS = 300;

/** The orders on the device at once, followed by older ones from the server when the list needs them. */
export function useOrderList(query: string) {
  const recent = useAppSelector(selectOrders);
  const complete = useAppSelector(selectOrdersComplete);
  const [reachedEnd, setReachedEnd] = useState(false);
  const [settledQuery, setSettledQuery] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setSettledQuery(query), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const typing = settledQuery !== query;
  const wanted = !complete && (reachedEnd || query !== '');
  const pages = useOrderPagesInfiniteQuery(settledQuery, { skip: !wanted || typing });

  const held = query ? searchOrders(recent, query) : recent.map((order) => ({ order, lines: order.lines }));
  const shown = new Set(held.map(({ order }) => order.id));
  const older = (pages.currentData?.pages ?? [])
    .flatMap(({ items }) => items)
    .filter(({ id }) => !shown.has(id))
    .map((order) => ({ order, lines: [] }));

  return {
    orders: [...held, ...older] as ListedOrder[],
    loadingMore: wanted && (typing || pages.isFetching),
    moreFailed: pages.isError,
    loadMore() {
      setReachedEnd(true);
      if (pages.isFetching) return;
      if (pages.hasNextPage && !pages.isUninitialized) void pages.fetchNextPage();
      else if (pages.isError) void pages.refetch();
    },
  };
}
