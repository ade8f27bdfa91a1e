import { createSelector } from '@reduxjs/toolkit';
import { unavailableReason } from '@/domain/availability';
import { forgottenHabits } from '@/domain/basketSlips';
import { selectProductLookup } from '../catalogue/selectors';
import { selectUsualOrder } from '../prediction';
import type { RootState } from '../types';
import { selectBasketProductIds, selectSkippedLines } from './selectors';

const MOST_REMINDERS = 2;

/** Habits that can be ordered, and that the customer has neither added nor decided against. */
export const selectReminders = createSelector(
  [
    selectUsualOrder,
    selectBasketProductIds,
    selectSkippedLines,
    (state: RootState) => state.basket.passedOver,
    selectProductLookup,
  ],
  ({ lines }, inBasket, skipped, passedOver, productOf) => {
    const considered = new Set([...inBasket, ...skipped.map((line) => line.productId), ...passedOver]);
    return forgottenHabits(lines, (id) => considered.has(id))
      .flatMap(({ productId, qty }) => {
        const product = productOf(productId);
        return product && !unavailableReason(product) ? { productId, qty, name: product.name } : [];
      })
      .slice(0, MOST_REMINDERS);
  },
);
