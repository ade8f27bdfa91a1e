import { ApiError } from '@/services/api/errors';
import { nextTask } from '../nextTask';
import type { AppDispatch, RootState, Syncer } from '../types';

export interface SyncStore {
  dispatch: AppDispatch;
  getState: () => RootState;
  flush: () => Promise<void>;
}

/** Runs one part's requests one at a time: what is waiting, each stored before it is sent, and then a refresh. */
export function createSyncerRunner(
  { waiting, push, pull }: Syncer,
  { dispatch, getState, flush }: SyncStore,
) {
  let running: Promise<boolean> | undefined;
  let pullWanted = false;

  const hasWaiting = () => (waiting?.(getState()) ?? 0) > 0;

  async function work(): Promise<boolean> {
    try {
      // A round starts every part at once, which would make one long task.
      await nextTask();
      if (hasWaiting()) await flush();
      while (getState().session.signedIn) {
        if (push && hasWaiting()) {
          await dispatch(push);
        } else if (pull && pullWanted) {
          pullWanted = false;
          await dispatch(pull);
        } else return true;
        if (hasWaiting()) await flush();
      }
      return false;
    } catch (error) {
      if (!(error instanceof ApiError)) console.error(error);
      return false;
    } finally {
      running = undefined;
    }
  }

  return {
    hasWaiting,
    send: () => (running ??= work()),
    sendAndRefresh() {
      pullWanted = true;
      return (running ??= work());
    },
  };
}
