import { t } from '@/constants/translations';
import { unavailableReason } from '@/domain/availability';
import { planBatch, type BatchLine, type BatchMode } from '@/domain/basketBatch';
import type { PriceBook } from '@/domain/basketQuote';
import type { ProductQuantity } from '@/domain/wire/common';
import { randomUUID } from '@/services/device/ids';
import type { AppThunk, RootState } from '../types';
import { selectPrice, selectProduct } from '../catalogue/selectors';
import { selectBasketLine, selectBasketLines, selectBasketQuantity, selectPriceBook } from './selectors';
import { linesEdited, type LineEdit } from './slice';

export const nameOf = (state: RootState, productId: string) =>
  selectProduct(state, productId)?.name ?? t('basket.unknownProduct');

/** A product that this device has not heard of yet is let through, and the server decides. */
export const planWith = (
  book: PriceBook,
  basket: readonly ProductQuantity[],
  batch: readonly BatchLine[],
  mode: BatchMode,
) =>
  planBatch(basket, batch, mode, (productId) => {
    const product = book.product(productId);
    return product && unavailableReason(product);
  });

export const planFor = (state: RootState, batch: readonly BatchLine[], mode: BatchMode) =>
  planWith(selectPriceBook(state), selectBasketLines(state), batch, mode);

export const editLines =
  (edits: LineEdit[]): AppThunk =>
  (dispatch, getState, { now }) => {
    if (edits.length === 0) return;
    dispatch(linesEdited({ edits, now: now(), deviceId: getState().basket.deviceId || randomUUID() }));
  };

/** Sets the quantities, and returns a function that takes the change back. */
export const setQuantities =
  (changes: readonly ProductQuantity[]): AppThunk<() => void> =>
  (dispatch, getState) => {
    const before = getState();
    dispatch(
      editLines(
        changes.map(({ productId, qty }) =>
          selectBasketLine(before, productId)
            ? { productId, qty }
            : { productId, qty, seenPricePence: selectPrice(before, productId)?.unitPricePence ?? null },
        ),
      ),
    );
    return () => {
      const state = getState();
      // A line that has changed again since, here or on another device, keeps its newer quantity.
      const untouched = changes.filter(
        ({ productId, qty }) => selectBasketQuantity(state, productId) === qty,
      );
      dispatch(
        editLines(
          untouched.map(({ productId }) => ({ productId, qty: 0, ...selectBasketLine(before, productId) })),
        ),
      );
    };
  };
