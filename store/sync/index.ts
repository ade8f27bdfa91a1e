import type { AppThunk, PartName, RootState } from '../types';
import { syncers } from './syncers';

export const selectChangesWaiting = (state: RootState) =>
  Object.values(syncers).reduce((count, { waiting }) => count + (waiting?.(state) ?? 0), 0);

/** For "Try again" and pulling to refresh. Resolves to whether every part named is now up to date. */
export const syncNow =
  (...names: PartName[]): AppThunk<Promise<boolean>> =>
  async (_dispatch, _getState, { sync }) =>
    (await Promise.all(names.map(sync))).every(Boolean);
