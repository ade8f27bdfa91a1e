import { createAction, type Reducer } from '@reduxjs/toolkit';
import { getStoredState, persistReducer, type PersistConfig, type Storage } from 'redux-persist';

export const KEY_PREFIX = 'larder.';

/** Empties every part of the store that belongs to a customer, in memory and on the device. */
export const customerForgotten = createAction('customerForgotten');

/** Replaces one part with what another window has stored for it. */
export const partReread = createAction<{ key: string; stored: object }>('partReread');

interface PartOptions<State> {
  /** Kept on the device under its own key, so that one part's change never rewrites another. */
  persist?: true | Partial<PersistConfig<State>>;
  /** Holds nothing about a customer, so it survives signing out. */
  shared?: boolean;
}

export interface StorePart<State> {
  build: (key: string, storage: Storage, onWriteFailed: () => void) => Reducer<State>;
  /** What the device holds for this part now, if it is a customer's. */
  reread: (key: string, storage: Storage) => Promise<object | undefined>;
}

export function storePart<State>(
  reducer: Reducer<State>,
  { persist, shared }: PartOptions<State> = {},
): StorePart<State> {
  const configFor = (key: string, storage: Storage): PersistConfig<State> => ({
    key,
    keyPrefix: KEY_PREFIX,
    storage,
    version: 1,
    // With a timeout, a slow read would start the part empty and then overwrite what was stored.
    timeout: 0,
    ...(persist === true ? {} : persist),
  });
  return {
    build(key, storage, writeFailHandler) {
      const owned: Reducer<State> = (state, action) =>
        partReread.match(action) && action.payload.key === key
          ? { ...reducer(undefined, action), ...action.payload.stored }
          : reducer(customerForgotten.match(action) ? undefined : state, action);
      const base = shared ? reducer : owned;
      if (!persist) return base;
      const config = { ...configFor(key, storage), writeFailHandler };
      return persistReducer(config, base) as unknown as Reducer<State>;
    },
    reread: async (key, storage) =>
      persist && !shared ? getStoredState(configFor(key, storage)) : undefined,
  };
}
