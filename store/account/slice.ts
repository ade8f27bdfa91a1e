import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Address } from '@/domain/wire/account';
import { storePart } from '../persist';

const initialState: { addresses: Address[]; loaded: boolean } = { addresses: [], loaded: false };

const slice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    addressesReceived: (_state, { payload }: PayloadAction<Address[]>) => ({
      addresses: payload,
      loaded: true,
    }),
  },
});

export const { addressesReceived } = slice.actions;
export const accountPart = storePart(slice.reducer, { persist: true });
