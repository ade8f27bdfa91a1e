import { afterAll, inject } from 'vitest';
import { createDatabase } from '@/scripts/machine/postgres';
import { openPglite } from '../db/pglite';
import { openPostgres } from '../db/postgres';
import { features } from '../features';
import { startSession } from '../features/auth/sessions';
import { addCustomer } from './fixtures';
import { assembleApi } from './server';

/** Call at the top of a test file. It gets an empty database of the kind that this Vitest project is for. */
export async function startTestApi(options = {}) {
  const serverUrl = inject('postgresUrl');
  const databaseUrl = serverUrl && (await createDatabase(serverUrl));
  const api = await assembleApi(databaseUrl ? await openPostgres(databaseUrl) : await openPglite(), options);
  afterAll(api.close);

  /** A client whose token is always fresh, however the clock moves. */
  function clientOf(customerId) {
    const call =
      (method) =>
      async (path, body = undefined) => {
        const { accessToken } = await startSession(api.context, customerId);
        return api.clientFor(accessToken)[method](path, body);
      };
    return Object.fromEntries(
      ['get', 'post', 'put', 'patch', 'delete'].map((method) => [method, call(method)]),
    );
  }

  return {
    ...api,
    databaseUrl,
    /** A registered customer, with `get`, `post`, `put`, `patch` and `delete`. */
    async newCustomer(fields = {}) {
      const customer = await addCustomer(api.db, fields);
      return { ...customer, ...clientOf(customer.id) };
    },
    async runJobs(...names) {
      const jobs = features.flatMap((feature) => feature.jobs ?? []);
      for (const job of jobs) if (names.length === 0 || names.includes(job.name)) await job.run(api.context);
    },
  };
}
