/** Caches the web app so that it launches offline. Browsers allow that only on HTTPS and localhost. */
export function keepAppShell() {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Without the cache the app still works, for as long as it is online.
  navigator.serviceWorker.register('/sw.js').catch(() => undefined);
}
