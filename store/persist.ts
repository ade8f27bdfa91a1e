import { createAction, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistConfig, type Storage } from 'redux-persist';

/** Empties every part of the store that belongs to a customer, in memory and on the device. */
export const customerForgotten = createAction('customerForgotten');

interface PartOptions<State> {
  /** Kept on the device under its own key, so that one part's change never rewrites another. */
  persist?: true | Partial<PersistConfig<State>>;
  /** Holds nothing about a customer, so it survives signing out. */
  shared?: boolean;
}

export interface StorePart<State> {
  build: (key: string, storage: Storage, onWriteFailed: () => void) => Reducer<State>;
}

export function storePart<State>(
  reducer: Reducer<State>,
  { persist, shared }: PartOptions<State> = {},
): StorePart<State> {
  const owned: Reducer<State> = (state, action) =>
    reducer(customerForgotten.match(action) ? undefined : state, action);
  const base = shared ? reducer : owned;
  return {
    build(key, storage, writeFailHandler) {
      if (!persist) return base;
      // With a timeout, a slow read would start the part empty and then overwrite what was stored.
      const config = { key, keyPrefix: 'larder.', storage, version: 1, timeout: 0, writeFailHandler };
      return persistReducer(
        { ...config, ...(persist === true ? {} : persist) },
        base,
      ) as unknown as Reducer<State>;
    },
  };
}
