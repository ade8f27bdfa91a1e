import PgBoss from 'pg-boss';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startPostgres } from '@/scripts/machine/postgres';
import { startJobs } from '.';
import { openPostgres } from '../db/postgres';
import { assembleApi } from '../testing/server';

it('carries on after the database restarts in the middle of a job', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const api = await assembleApi(await openPostgres(postgres.url));
  onTestFinished(api.close);

  const run = vi.fn(async () => {}).mockImplementationOnce(postgres.restart);
  const jobs = await startJobs(api.context, [{ name: 'restarter', everySeconds: 0, run }]);
  onTestFinished(jobs.stop);
  await vi.waitFor(() => expect(run.mock.calls.length).toBeGreaterThan(2), { timeout: 30_000 });
});

it('starts on two servers that reach a new queue at the same moment', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const { context, close } = await assembleApi(await openPostgres(postgres.url));
  onTestFinished(close);
  await (await new PgBoss(postgres.url).start()).stop({ graceful: false });

  // Holding the table lines the two up, and letting go sets them off together.
  const starting = await context.db.transaction(async (tx) => {
    await tx.execute('lock table pgboss.queue in share mode');
    const both = [startJobs(context), startJobs(context)];
    const waiting = async () => (await tx.execute('select from pg_locks where not granted')).rowCount;
    await expect.poll(waiting, { timeout: 20_000 }).toBe(2);
    return both;
  });
  const stopped = await Promise.allSettled(starting.map(async (jobs) => (await jobs).stop()));
  expect(stopped).toEqual([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
});
