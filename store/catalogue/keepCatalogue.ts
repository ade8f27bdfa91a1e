import { MINUTE_MS } from '@/domain/londonTime';
import type { AppDispatch, RootState } from '../types';
import { fetchOwnProducts, selectNeededIds, storeOwnProducts } from './ownProducts';
import { reprice } from './priceClock';
import { sameItems } from './sameItems';

interface Store {
  dispatch: AppDispatch;
  getState: () => RootState;
  subscribe: (listener: () => void) => () => void;
}

const SETTLE_MS = 100;

/** Between syncs: starts and ends promotions on time, and fetches and stores products as they become needed. */
export function keepCatalogue({ dispatch, getState, subscribe }: Store) {
  function onChange(inputsOf: (state: RootState) => unknown[], react: () => void) {
    let seen = inputsOf(getState());
    subscribe(() => {
      const inputs = inputsOf(getState());
      if (sameItems(seen, inputs)) return;
      seen = inputs;
      react();
    });
  }

  /** Runs once things have settled, and after its own last run. The next sync repeats whatever fails. */
  function settled(work: () => Promise<void>) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let queue = Promise.resolve();
    return () => {
      clearTimeout(timer);
      timer = setTimeout(() => (queue = queue.then(work).catch(() => undefined)), SETTLE_MS);
    };
  }

  let nextTurn: ReturnType<typeof setTimeout> | undefined;
  function watchPrices() {
    const wait = dispatch(reprice);
    clearTimeout(nextTurn);
    // A sleeping device's timers run late, so the clock is looked at every minute as well.
    nextTurn = setTimeout(watchPrices, Math.min(wait, MINUTE_MS));
  }

  watchPrices();
  onChange(({ catalogue, connection }) => [catalogue.promotions, connection.clockOffsetMs], watchPrices);
  onChange(
    (state) => [selectNeededIds(state)],
    settled(async () => {
      const { session, connection } = getState();
      if (session.signedIn && !connection.offline) await dispatch(fetchOwnProducts);
    }),
  );
  onChange(
    (state) => [selectNeededIds(state), state.catalogue.details],
    settled(() => dispatch(storeOwnProducts)),
  );
}
