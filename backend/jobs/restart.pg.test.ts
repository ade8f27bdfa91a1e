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
