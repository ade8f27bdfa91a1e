import type { PartName, Syncer } from '../types';
import { createSyncerRunner, type SyncStore } from './runSyncer';

const REFRESH_MS = 30_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 20_000;
// Long enough for a tap to paint before its request is built.
const SEND_DELAY_MS = 50;

/** Decides when each part syncs: after an edit, on signing in or reconnecting, at intervals, and with back-off. */
export function createScheduler(syncers: Partial<Record<PartName, Syncer>>, store: SyncStore) {
  const runners = new Map(
    Object.entries(syncers).map(([name, syncer]) => [name, createSyncerRunner(syncer, store)]),
  );
  const failed = new Set<string>();
  let failedRounds = 0;
  let roundsRunning = 0;
  let active = false;
  let nextRound: ReturnType<typeof setTimeout> | undefined;
  let nextSend: ReturnType<typeof setTimeout> | undefined;
  let seen = { signedIn: false, offline: false };

  function scheduleRound() {
    clearTimeout(nextRound);
    if (!active || !seen.signedIn) return;
    const retryMs =
      Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failedRounds) * (0.75 + Math.random() / 2);
    nextRound = setTimeout(round, failed.size > 0 || seen.offline ? retryMs : REFRESH_MS);
  }

  async function run(name: string, how: 'send' | 'sendAndRefresh'): Promise<boolean> {
    const worked = (await runners.get(name)?.[how]()) ?? true;
    if (worked) failed.delete(name);
    else if (!failed.has(name)) {
      failed.add(name);
      scheduleRound();
    }
    return worked;
  }

  async function round() {
    if (!seen.signedIn) return;
    roundsRunning++;
    const results = await Promise.all([...runners.keys()].map((name) => run(name, 'sendAndRefresh')));
    roundsRunning--;
    failedRounds = results.every(Boolean) ? 0 : failedRounds + 1;
    scheduleRound();
  }

  const readyToSend = () => [...runners].filter(([name, runner]) => !failed.has(name) && runner.hasWaiting());

  function onStateChange() {
    if (!active) return;
    const { session, connection } = store.getState();
    const before = seen;
    seen = { signedIn: session.signedIn, offline: connection.offline };
    const reconnected = before.offline && !seen.offline && roundsRunning === 0;
    if ((seen.signedIn && !before.signedIn) || reconnected) void round();
    else if (seen.offline && !before.offline) scheduleRound();

    if (nextSend !== undefined || !seen.signedIn || readyToSend().length === 0) return;
    nextSend = setTimeout(() => {
      nextSend = undefined;
      for (const [name] of readyToSend()) void run(name, 'send');
    }, SEND_DELAY_MS);
  }

  return {
    onStateChange,
    sync: (name: PartName) => run(name, 'sendAndRefresh'),
    /** Syncs everything now, and from then on. */
    resume() {
      active = true;
      failedRounds = 0;
      seen = { signedIn: false, offline: false };
      onStateChange();
    },
    pause() {
      active = false;
      clearTimeout(nextRound);
    },
  };
}
