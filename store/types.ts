import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';
import type { Http, TokenVault } from '@/services/api/client';
import type { api } from './api';
import type { CatalogueCache } from './catalogue/cache';
import type { parts } from './parts';
import type { StorePart } from './persist';

export type PartName = keyof typeof parts;

export type RootState = {
  [Name in PartName]: (typeof parts)[Name] extends StorePart<infer State> ? State : never;
} & { api: ReturnType<typeof api.reducer> };

/** A thunk's third argument. */
export interface Services {
  http: Http;
  tokens: TokenVault;
  catalogueCache: CatalogueCache;
  /** Resolves once the state as it stands has been written to the device. */
  flush: () => Promise<void>;
  /** Sends a part's waiting changes, then refreshes it. Resolves to whether all of that worked. */
  sync: (name: PartName) => Promise<boolean>;
  /** The time in milliseconds by the server's clock, as far as this device knows it. */
  now: () => number;
}

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type Listen = TypedStartListening<RootState, AppDispatch, Services>;

/** How one part of the store keeps in step with the server. A step that throws is tried again, with back-off. */
export interface Syncer {
  /** Counts the changes that are still to be sent. Called on every action, so it must be cheap. */
  waiting?: (state: RootState) => number;
  /** Sends one request, once its changes are stored. It must settle those that the server refuses. */
  push?: AppThunk<Promise<void>>;
  /** Fetches the server's state once nothing is waiting: at launch, on reconnecting and every half minute. */
  pull?: AppThunk<Promise<void>>;
  /** Sets up the part's reactions to actions, once for each store. */
  listen?: (listen: Listen) => void;
}
