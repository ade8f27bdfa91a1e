import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { unavailableReason } from '@/domain/availability';
import { storageGroup } from '@/domain/storage';
import type { ProductRow } from '@/domain/wire/catalogue';
import type { ProductQuantity } from '@/domain/wire/common';
import { addAllToBasket, productsPassedOver } from '../basket';
import { selectProductLookup } from '../catalogue/selectors';
import { selectLastOrder } from '../orders/selectors';
import { selectUsualOrder } from '../prediction';
import type { AppThunk, RootState } from '../types';
import { changeFavourites } from './edits';
import { selectFavourites } from './selectors';
import { sheetRowsCleared, sheetRowsSet, type SheetName } from './sheetsSlice';

/** `qty` is what the row starts at. */
export interface SheetLine extends ProductQuantity {
  orderable: boolean;
}

const isOrderable = (product: ProductRow | undefined) => product !== undefined && !unavailableReason(product);

// A line stays the same object while it says the same, so that one edit redraws one row.
const favouriteLine = weakMapMemoize((product: ProductRow | undefined, productId: string, qty: number) => {
  const { name = '', sku = '', packSize = '', storage = '' } = product ?? {};
  return {
    productId,
    qty,
    orderable: isOrderable(product),
    name,
    sku,
    packSize,
    group: storageGroup(storage),
  };
});
export type FavouriteLine = ReturnType<typeof favouriteLine>;

export const selectFavouriteLines = createSelector(
  [selectFavourites, selectProductLookup],
  (favourites, productOf) =>
    favourites.map(({ productId, defaultQty }) => favouriteLine(productOf(productId), productId, defaultQty)),
);

export const selectUsualLines = createSelector(
  [selectUsualOrder, selectProductLookup],
  ({ lines }, productOf) =>
    lines.map((line) => ({ ...line, orderable: isOrderable(productOf(line.productId)) })),
);

/** What is set on a sheet is for "this time", which ends with the next order. */
const selectSheets = createSelector(
  [(state: RootState) => state.orderSheets, (state: RootState) => selectLastOrder(state)?.createdAt],
  (sheets, lastOrderedAt) => {
    const since = lastOrderedAt ? Date.parse(lastOrderedAt) : 0;
    const current = (sheet: SheetName) =>
      new Map(Object.entries(sheets[sheet]).flatMap(([id, { qty, at }]) => (at < since ? [] : [[id, qty]])));
    return { favourites: current('favourites'), usual: current('usual') };
  },
);

/** Undefined while the row is at its starting quantity. 0 skips it. */
export const selectSheetQuantity = (state: RootState, sheet: SheetName, productId: string) =>
  selectSheets(state)[sheet].get(productId);

export function selectSheetLineCount(state: RootState, sheet: SheetName, lines: readonly SheetLine[]) {
  const set = selectSheets(state)[sheet];
  return lines.filter(({ productId, orderable }) => orderable && set.get(productId) !== 0).length;
}

export const setSheetQuantity =
  (sheet: SheetName, productIds: string[], qty: number): AppThunk =>
  (dispatch, _getState, { now }) =>
    dispatch(sheetRowsSet({ sheet, productIds, qty, at: now() }));

/** Returns the lines whose quantity was set by hand. Skips stay, so that a second tap adds nothing more. */
const addSheetToBasket =
  (sheet: SheetName, lines: readonly SheetLine[]): AppThunk<ProductQuantity[]> =>
  (dispatch, getState) => {
    const set = selectSheets(getState())[sheet];
    const batch = lines
      .map(({ productId, qty }) => ({ productId, qty: set.get(productId) ?? qty, exact: set.has(productId) }))
      .filter(({ qty }) => qty > 0);
    dispatch(addAllToBasket(batch));
    const zeroed = [...set.keys()].filter((productId) => set.get(productId) === 0);
    if (zeroed.length > 0) dispatch(productsPassedOver(zeroed));
    return batch.filter(({ exact }) => exact);
  };

export const addFavouritesToBasket = (): AppThunk => (dispatch, getState) => {
  const chosen = dispatch(addSheetToBasket('favourites', selectFavouriteLines(getState())));
  dispatch(
    changeFavourites(chosen.map(({ productId, qty }) => ({ kind: 'quantity', productId, defaultQty: qty }))),
  );
  dispatch(sheetRowsCleared({ sheet: 'favourites', productIds: chosen.map(({ productId }) => productId) }));
};

export const addUsualOrderToBasket = (): AppThunk => (dispatch, getState) => {
  dispatch(addSheetToBasket('usual', selectUsualLines(getState())));
};
