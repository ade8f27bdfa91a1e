import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SavedCard } from '@/domain/wire/payments';
import { storePart } from '../persist';

const initialState: { items: SavedCard[]; loaded: boolean } = { items: [], loaded: false };

const slice = createSlice({
  name: 'cards',
  initialState,
  reducers: {
    cardsReceived: (_state, { payload }: PayloadAction<SavedCard[]>) => ({ items: payload, loaded: true }),
    cardRemoved(state, { payload }: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== payload);
    },
  },
});

export const { cardsReceived, cardRemoved } = slice.actions;
export const cardsPart = storePart(slice.reducer, { persist: true });
