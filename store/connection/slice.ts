import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { storePart } from '../persist';

const slice = createSlice({
  name: 'connection',
  initialState: { offline: false, clockOffsetMs: 0, demo: false },
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<{ offline: boolean }>) {
      state.offline = payload.offline;
    },
    clockCorrected(state, { payload }: PayloadAction<number>) {
      state.clockOffsetMs = payload;
    },
    serverDescribed(state, { payload }: PayloadAction<{ demo: boolean }>) {
      state.demo = payload.demo;
    },
  },
});

export const { connectionChanged, clockCorrected, serverDescribed } = slice.actions;
export const connectionPart = storePart(slice.reducer, { shared: true, persist: { blacklist: ['offline'] } });
