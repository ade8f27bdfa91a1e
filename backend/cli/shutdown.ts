import closeWithGrace from 'close-with-grace';

/** Under the 30 seconds that most supervisors wait before they kill. */
const GRACE_MS = 25_000;
const SIGNALS = ['SIGINT', 'SIGTERM'] as const;

/** Runs `close` once, on a signal or a crash, and then ends the process. */
export function closeOnExit(
  close: () => Promise<unknown>,
  reportCrash: (error: Error) => void = console.error,
) {
  const shutdown = closeWithGrace({ delay: GRACE_MS, skip: [...SIGNALS] }, async ({ err }) => {
    if (err) reportCrash(err);
    await close();
  });
  // One Ctrl+C arrives twice under npm, which must not cut the shutdown short.
  const signalled = new Promise((resolve) => SIGNALS.forEach((signal) => process.on(signal, resolve)));
  void signalled.then(shutdown.close);
}
