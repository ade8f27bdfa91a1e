import { combineReducers, configureStore, createListenerMiddleware, type Reducer } from '@reduxjs/toolkit';
import type { CreateAxiosDefaults } from 'axios';
import { persistStore, type Storage } from 'redux-persist';
import { createHttp, type TokenVault } from '@/services/api/client';
import { api } from './api';
import { createCatalogueCache } from './catalogue/cache';
import { clockCorrected, connectionChanged } from './connection/slice';
import { parts } from './parts';
import { KEY_PREFIX, partReread } from './persist';
import { forgetCustomer } from './session';
import { sessionExpired } from './session/slice';
import { createScheduler } from './sync/scheduler';
import { syncers } from './sync/syncers';
import type { AppDispatch, RootState, Services } from './types';

export interface Device {
  storage: Storage;
  /** Where the range is cached, if not in `storage`. */
  bulkStorage?: Storage;
  tokens: TokenVault;
  onWriteFailed: () => void;
  clock?: () => number;
  transport?: CreateAxiosDefaults;
}

// Network jitter moves each estimate a little, and a correction is a write to the device.
const CLOCK_TOLERANCE_MS = 1000;

export function createStore({ tokens, onWriteFailed, clock = Date.now, transport, ...device }: Device) {
  const catalogueCache = createCatalogueCache(device.storage, device.bulkStorage ?? device.storage);
  const storage = catalogueCache.essentialStorage;

  function setOffline(offline: boolean) {
    if (store.getState().connection.offline !== offline) store.dispatch(connectionChanged({ offline }));
  }

  const services: Services = {
    catalogueCache,
    tokens,
    http: createHttp({
      tokens,
      transport,
      onAnswer(serverTime) {
        setOffline(false);
        if (serverTime === undefined || Math.abs(serverTime - services.now()) < CLOCK_TOLERANCE_MS) return;
        store.dispatch(clockCorrected(Math.round(serverTime - clock())));
      },
      onNoAnswer: () => setOffline(true),
      onSessionRefused(accountDeleted) {
        if (accountDeleted) void store.dispatch(forgetCustomer());
        else store.dispatch(sessionExpired());
      },
    }),
    flush: async () => void (await persistor.flush()),
    sync: (name) => scheduler.sync(name),
    now: (): number => clock() + store.getState().connection.clockOffsetMs,
  };

  const listener = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  for (const { listen } of Object.values(syncers)) listen?.(listener.startListening);

  const reducers = Object.entries(parts).map(([key, part]) => [key, part.build(key, storage, onWriteFailed)]);
  const store = configureStore({
    reducer: combineReducers({
      ...Object.fromEntries(reducers),
      api: api.reducer,
    }) as unknown as Reducer<RootState>,
    // The development checks walk the whole catalogue on every action.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services }, serializableCheck: false, immutableCheck: false })
        .prepend(listener.middleware)
        .concat(api.middleware),
  });

  const scheduler = createScheduler(syncers, { ...store, flush: services.flush });
  store.subscribe(scheduler.onStateChange);

  let markRestored: () => void;
  const restored = new Promise<void>((resolve) => (markRestored = resolve));
  const persistor = persistStore(store, null, () => markRestored());

  /** Takes over what another window has stored under this key, or under any. */
  async function reread(storageKey?: string) {
    const wanted = Object.entries(parts).filter(([key]) => !storageKey || storageKey === KEY_PREFIX + key);
    for (const [key, part] of wanted) {
      const stored = await part.reread(key, storage);
      if (stored) store.dispatch(partReread({ key, stored }));
    }
  }

  return {
    store,
    persistor,
    restored,
    services,
    setOffline,
    reread,
    resume: scheduler.resume,
    pause: scheduler.pause,
  };
}
