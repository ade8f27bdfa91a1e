import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '@/domain/londonTime';
import { shareAllowance } from './http/allowances';
import { startTestApi } from './testing/api';

const androidApp = { packageName: 'uk.example.larder', fingerprints: ['AB:CD'] };
const api = await startTestApi({ settings: { appleAppId: 'TEAM.uk.example.larder', androidApp } });
const visitor = api.clientFor();

test('every documented route but sign-in, health and pictures refuses a caller with no token', async () => {
  const { paths } = (await visitor.get('/docs/json')).body;
  const open = [];
  for (const [path, methods] of Object.entries(paths)) {
    for (const method of Object.keys(methods).filter((name) => name !== 'head')) {
      if ((await visitor[method](path.replace('/api', ''))).status !== 401) open.push(path);
    }
  }
  expect(Object.keys(paths)).toEqual(
    expect.arrayContaining(['/api/basket', '/api/orders', '/api/products/suggest']),
  );
  expect(open.filter((path) => !/^\/api\/(auth\/|health|ready|pictures\/)/.test(path))).toEqual([]);
});

test.each([
  ['broken JSON', '{"email":', 400],
  ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000), 400],
  ['an oversized body', JSON.stringify({ email: 'a'.repeat(300_000) }), 413],
])('%s is refused in the usual shape', async (_name, body, status) => {
  const reply = await api
    .clientFor(undefined, { 'content-type': 'application/json' })
    .post('/auth/otp/request', body);
  expect(reply).toMatchObject({ status, body: { code: expect.any(String), message: expect.any(String) } });
});

test('a database error is logged without the parameters that it quotes', async () => {
  await api.db
    .execute(sql`select ${'private@example.com'}::int`)
    .catch((err) => api.context.log.error({ err }));
  expect(JSON.parse(api.logs.at(-1)).err.code).toBe('22P02');
  expect(api.logs.at(-1)).not.toContain('private@example.com');
});

test('a rate limit holds over two copies of the server, and lifts when its minute ends', async () => {
  const copies = [1, 2].map(() =>
    shareAllowance(api.context, { name: 'test', max: 120, windowMs: MINUTE_MS }),
  );
  const tries = await Promise.allSettled(
    Array.from({ length: 200 }, (_, index) => copies[index % 2]('caller')),
  );
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(120);
  await expect(copies[0]('someone else')).resolves.toBeUndefined();
  api.clock.advance(MINUTE_MS);
  await expect(copies[0]('caller')).resolves.toBeUndefined();
});

test('the association files name the phone apps', async () => {
  const file = async (name) => (await api.app.inject(`/.well-known/${name}`)).json();
  expect(await file('apple-app-site-association')).toEqual({
    webcredentials: { apps: ['TEAM.uk.example.larder'] },
  });
  expect(await file('assetlinks.json')).toMatchObject([
    { target: { package_name: 'uk.example.larder', sha256_cert_fingerprints: ['AB:CD'] } },
  ]);
});
