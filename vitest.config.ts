import { defineConfig } from 'vitest/config';

const onPostgres = '**/*.pg.test.ts';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    // A zone far from London shows up any use of the machine's own.
    env: { TZ: 'America/Los_Angeles' },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{constants,domain,scripts,services,store}/**/*.test.ts'],
          exclude: [onPostgres],
          setupFiles: 'store/testing/nativeModules.ts',
        },
      },
      { extends: true, test: { name: 'pglite', include: ['backend/**/*.test.ts'], exclude: [onPostgres] } },
      {
        extends: true,
        test: {
          name: 'postgres',
          include: ['backend/**/*.test.ts'],
          globalSetup: 'backend/testing/postgresSetup.ts',
        },
      },
    ],
  },
});
