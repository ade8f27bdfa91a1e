import type { Context } from '../../context';

const PATIENCE_MS = 2000;

/** Gives work that a job would repeat anyway a chance to finish before the reply. It never fails the request. */
export function waitBriefly({ log }: Context, work: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, PATIENCE_MS);
    void work
      .catch((err: unknown) => log.warn({ err }, 'left for the background job'))
      .finally(() => {
        clearTimeout(timer);
        resolve();
      });
  });
}
