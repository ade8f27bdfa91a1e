import type { Store } from '@reduxjs/toolkit';

const LAG_MS = 400;

/**
 * The same store, whose subscribers can be told of changes late and all at once. Reads are never stale.
 * It spares a tap the cost of redrawing screens that are out of sight.
 */
export function createLaggingStore(source: Store) {
  const owed = new Set<() => void>();
  let lagging = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function catchUp() {
    clearTimeout(timer);
    const listeners = [...owed];
    owed.clear();
    for (const listener of listeners) listener();
  }

  function subscribe(listener: () => void) {
    const stop = source.subscribe(() => {
      if (!lagging) return listener();
      owed.add(listener);
      clearTimeout(timer);
      timer = setTimeout(catchUp, LAG_MS);
    });
    return () => {
      stop();
      owed.delete(listener);
    };
  }

  return {
    store: { ...source, subscribe },
    setLagging(wanted: boolean) {
      lagging = wanted;
      if (!lagging) catchUp();
    },
  };
}
