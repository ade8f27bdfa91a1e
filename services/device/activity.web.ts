import type { ActivityWatcher } from './activity';

// NetInfo's web build listens only to `navigator.connection` where there is one, which misses going offline.
export function watchActivity({ onNetwork, onForeground }: ActivityWatcher): () => void {
  const watching = new AbortController();
  const { signal } = watching;
  addEventListener('online', () => onNetwork(true), { signal });
  addEventListener('offline', () => onNetwork(false), { signal });
  document.addEventListener('visibilitychange', () => onForeground(!document.hidden), { signal });
  return () => watching.abort();
}
