import type { Store } from '@reduxjs/toolkit';

const LAG_MS = 400;

export interface LaggingStore extends Store {
  setLagging: (lagging: boolean) => void;
  /** Lags for a moment, for a screen that is about to be covered. */
  lagOnce: () => void;
}

/**
 * The same store, whose subscribers can be told of changes late and all at once. Reads are never stale.
 * It spares a tap the cost of redrawing screens that are out of sight.
 */
export function createLaggingStore(source: Store): LaggingStore {
  const owed = new Set<() => void>();
  let lagging = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function catchUp() {
    clearTimeout(timer);
    timer = undefined;
    const listeners = [...owed];
    owed.clear();
    for (const listener of listeners) listener();
  }

  function postpone() {
    clearTimeout(timer);
    timer = setTimeout(catchUp, LAG_MS);
  }

  return {
    ...source,
    subscribe(listener) {
      const stop = source.subscribe(() => {
        if (!lagging && timer === undefined) return listener();
        owed.add(listener);
        if (lagging) postpone();
      });
      return () => {
        stop();
        owed.delete(listener);
      };
    },
    setLagging(wanted) {
      lagging = wanted;
      if (!lagging) catchUp();
    },
    lagOnce: postpone,
  };
}
