import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Customer } from '@/domain/wire/account';
import { storePart } from '../persist';

interface SessionState {
  /** Whose data the device holds. An expired session keeps it, for that customer's return. */
  customer: Customer | null;
  signedIn: boolean;
}

const initialState: SessionState = { customer: null, signedIn: false };

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<Customer>) => ({ customer: payload, signedIn: true }),
    sessionExpired(state) {
      state.signedIn = false;
    },
    customerReceived(state, { payload }: PayloadAction<Customer>) {
      state.customer = payload;
    },
  },
});

export const { signedIn, sessionExpired, customerReceived } = slice.actions;
export const sessionPart = storePart(slice.reducer, { persist: true });
