import { test as base, expect } from '@playwright/test';
import { startDemo } from '@/backend/demo/start';
import { addCustomer } from '@/backend/testing/fixtures';
import { signIn, storeSession } from './testing/session';

export { expect };

export const test = base.extend({
  /** The demo, in memory and shared by a worker's tests: add your own products rather than change its. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startDemo({ port: 0, settings: { requestsPerMinute: 1_000_000 } });
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  db: ({ server }, use) => use(server.context.db),

  /** Signs the browser in before its next page loads, and gives the customer with an API client. */
  async signInAs({ server, context }, use) {
    await use(async (email) => {
      const session = await signIn(server.url, email);
      await storeSession(context, server.url, session);
      return { ...session.customer, ...session.api };
    });
  },

  /** A newly registered customer with nothing saved, already signed in. */
  async customer({ db, signInAs }, use) {
    await use(await signInAs((await addCustomer(db)).authSubject));
  },

  wide: ({ viewport }, use) => use(viewport.width >= 1000),

  afterEveryTest: [
    async ({ page, server }, use) => {
      const crashes = [];
      page.on('pageerror', (error) => crashes.push(error.message));
      await use();
      server.standIn.misbehave();
      expect(crashes, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],
});
