import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { storePart } from '../persist';

export type SheetName = 'favourites' | 'usual';

/** What the customer has set on each order sheet and not yet added, by product. It stays on this device. */
const initialState: Record<SheetName, Record<string, { qty: number; at: number }>> = {
  favourites: {},
  usual: {},
};

interface SheetRows {
  sheet: SheetName;
  productIds: string[];
}

const slice = createSlice({
  name: 'orderSheets',
  initialState,
  reducers: {
    sheetRowsSet(state, { payload }: PayloadAction<SheetRows & { qty: number; at: number }>) {
      const { sheet, productIds, ...entry } = payload;
      for (const productId of productIds) state[sheet][productId] = entry;
    },
    sheetRowsCleared(state, { payload }: PayloadAction<SheetRows>) {
      for (const productId of payload.productIds) delete state[payload.sheet][productId];
    },
  },
});

export const { sheetRowsSet, sheetRowsCleared } = slice.actions;
export const orderSheetsPart = storePart(slice.reducer, { persist: true });
