import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Branch } from '@/domain/wire/branches';
import { storePart } from '../persist';

const initialState: { items: Branch[]; loaded: boolean } = { items: [], loaded: false };

const slice = createSlice({
  name: 'branches',
  initialState,
  reducers: {
    branchesReceived: (_state, { payload }: PayloadAction<Branch[]>) => ({ items: payload, loaded: true }),
  },
});

export const { branchesReceived } = slice.actions;
export const branchesPart = storePart(slice.reducer, { persist: true, shared: true });
