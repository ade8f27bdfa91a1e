import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { quoteLines, type PriceBook } from '@/domain/basketQuote';
import type { Fulfilment } from '@/domain/wire/branches';
import type { ProductQuantity } from '@/domain/wire/common';
import type { RootState } from '../types';
import { selectPriceLookup, selectProductLookup } from '../catalogue/selectors';
import { selectAssumedFulfilment } from '../orders/selectors';

const selectHeldLines = (state: RootState) => state.basket.lines;

export const selectBasketLine = (state: RootState, productId: string) => state.basket.lines[productId];

export const selectBasketQuantity = (state: RootState, productId: string) =>
  state.basket.lines[productId]?.qty ?? 0;

/** In the order in which they were added. */
export const selectBasketLines = createSelector([selectHeldLines], (lines) =>
  Object.entries(lines)
    .sort(([aId, a], [bId, b]) => a.position - b.position || (aId < bId ? -1 : 1))
    .map(([productId, { qty }]) => ({ productId, qty })),
);

/** Stays the same array while only quantities change. */
export const selectBasketProductIds = createSelector(
  [selectBasketLines],
  (lines) => lines.map((line) => line.productId),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

export const selectPriceBook = createSelector(
  [selectProductLookup, selectPriceLookup],
  (product, price): PriceBook => ({ product, price }),
);

const rememberedQuote = weakMapMemoize(quoteLines);

/** Today's prices for any lines: for the given fulfilment, or else the one that the customer last chose. */
export const quoteFor = (state: RootState, lines: readonly ProductQuantity[], fulfilment?: Fulfilment) =>
  rememberedQuote(lines, selectPriceBook(state), fulfilment ?? selectAssumedFulfilment(state));

export const selectBasketQuote = (state: RootState, fulfilment?: Fulfilment) =>
  quoteFor(state, selectBasketLines(state), fulfilment);

export const selectUnavailableIds = (state: RootState) =>
  selectBasketQuote(state).unavailable.map((line) => line.productId);

export const selectPriceChanges = createSelector(
  [selectHeldLines, (state: RootState) => selectBasketQuote(state).lines],
  (held, priced) =>
    priced.flatMap(({ productId, unitPricePence: nowPence }) => {
      const wasPence = held[productId]?.seenPricePence ?? nowPence;
      return wasPence === nowPence ? [] : [{ productId, wasPence, nowPence }];
    }),
);

export const selectSkippedLines = (state: RootState) => state.basket.skipped;

/** False until this device has seen the server's basket once. */
export const selectBasketKnown = (state: RootState) => state.basket.serverStamp !== null;

export const selectUnsentEditCount = createSelector(
  [(state: RootState) => state.basket.unsent],
  (unsent) => Object.keys(unsent).length,
);

export const selectBasketWaiting = (state: RootState) => selectUnsentEditCount(state) > 0;
