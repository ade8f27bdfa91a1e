import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BusinessType } from '@/domain/wire/account';
import { storePart } from '../persist';

interface Popularity {
  peerIds: string[];
  bestSellerIds: string[];
  fetched?: { at: number; businessType: BusinessType };
}

const initialState: Popularity & { today?: string } = { peerIds: [], bestSellerIds: [] };

const slice = createSlice({
  name: 'prediction',
  initialState,
  reducers: {
    dayBegan(state, { payload }: PayloadAction<string>) {
      state.today = payload;
    },
    popularityReceived: (state, { payload }: PayloadAction<Popularity>) => ({ ...state, ...payload }),
  },
});

export const { dayBegan, popularityReceived } = slice.actions;
export const predictionPart = storePart(slice.reducer, { persist: { blacklist: ['fetched'] } });
