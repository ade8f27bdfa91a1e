import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { apiCaller } from '@/e2e/testing/session';
import { placeFirstOrder } from '@/scripts/machine/firstOrder';
import { startInbox } from '@/scripts/machine/inbox';
import { LARDER_BIN, serveLarder } from '@/scripts/machine/larder';
import { createDatabase, startPostgres } from '@/scripts/machine/postgres';
import { startStandIn } from '../stand-ins/processor';

const run = promisify(execFile);
const patiently = { timeout: 20_000, interval: 100 };
const guide = readFileSync('docs/operating.md', 'utf8');
const examples = (language) =>
  [...guide.matchAll(new RegExp(`\`\`\`${language}\n(.*?)\`\`\``, 'gs'))].map(([, text]) => text);

await run('npm', ['run', 'build', '--', 'server']);
const dir = mkdtempSync(join(tmpdir(), 'larder-serve-'));
const logFile = join(dir, 'log');
// A PostgreSQL of its own, since a test restarts it.
const [postgres, inbox, processor] = await Promise.all([startPostgres(), startInbox(), startStandIn()]);
const databaseUrl = await createDatabase(postgres.url);
const serve = (env = {}) => serveLarder({ databaseUrl, smtpUrl: inbox.url, processor, logFile, env });
const [first, second] = await Promise.all([serve(), serve()]);

afterAll(async () => {
  await Promise.all([first.stop(), second.stop(), inbox.close(), processor.close()]);
  await postgres.stop();
  rmSync(dir, { recursive: true });
});

const env = { ...process.env, DATABASE_URL: databaseUrl, LARDER_URL: first.url };
const larder = async (...args) =>
  (await run(process.execPath, [LARDER_BIN, ...args], { env, cwd: dir })).stdout;
env.LARDER_OPERATOR_KEY = (await larder('key', 'create', 'office')).trim();
const operator = apiCaller(second.url, env.LARDER_OPERATOR_KEY);

const [branch, templates] = examples('json').map((text) => JSON.parse(text));
const { id: branchId } = await operator.post('/admin/branches', branch);
await operator.put(`/admin/branches/${branchId}/slot-templates`, templates);
writeFileSync(join(dir, 'prices.csv'), examples('csv')[0]);
const imported = await larder('import', 'prices.csv');

/** The code is asked of one copy and given to another. */
async function orderButter(email, server = first) {
  await apiCaller(second.url).post('/auth/otp/request', { email });
  const code = await vi.waitUntil(() => inbox.codeFor(email), patiently);
  const { accessToken } = await apiCaller(server.url).post('/auth/otp/verify', { email, code });
  const customer = apiCaller(server.url, accessToken);
  const [{ id }] = (await customer.get('/products/suggest?q=butter')).items;
  return { customer, ...(await placeFirstOrder(customer, await customer.get(`/products/${id}`))) };
}

it("takes an empty database to a completed order, with the guide's examples", async () => {
  expect(imported).toContain('2 added, 0 changed');
  const { customer, order, pay } = await orderButter('chef@example.com');
  await pay();
  const day = order.slotStart.slice(0, 10);
  expect(
    (await operator.get(`/admin/orders?branchId=${branchId}&day=${day}&status=paid`)).items,
  ).toMatchObject([
    {
      id: order.id,
      totalPence: 15_700,
      lines: [{ sku: '0017', qty: 2 }],
      customer: { businessName: 'Test Kitchen' },
    },
  ]);

  const move = (status) => operator.post(`/admin/orders/${order.id}/status`, { status });
  await expect(move('paid')).rejects.toThrow('400');
  await expect(move('out_for_delivery')).rejects.toThrow('409');
  for (const status of ['picking', 'ready', 'completed']) await move(status);
  expect((await customer.get(`/orders/${order.id}`)).status).toBe('completed');
  expect(readFileSync(logFile, 'utf8')).not.toMatch(/chef@example|larder_\w{10}/);
});

it('refunds an order that the operator cancels', async () => {
  const { order, pay } = await orderButter('refund@example.com');
  await pay();
  expect((await operator.post(`/admin/orders/${order.id}/cancel`)).status).toBe('cancelled');
  await expect
    .poll(async () => (await operator.get(`/admin/orders/${order.id}`)).payment.state, patiently)
    .toBe('refunded');
});

it('refuses a damaged price list whole, and imports its own export as no change', async () => {
  writeFileSync(join(dir, 'bad.csv'), 'sku,price\n0017,1.00\n0342,0');
  await expect(larder('import', 'bad.csv')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Row 3, column B'),
  });
  expect((await operator.get('/admin/products?sku=0017')).items[0].unitPricePence).toBe(7850);
  await larder('export', 'range.csv');
  expect(await larder('import', 'range.csv')).toContain('0 added, 0 changed, 2 unchanged');
});

it("refuses the demo's passcode and a revoked key", async () => {
  const email = 'guess@example.com';
  await expect(apiCaller(first.url).post('/auth/otp/verify', { email, code: '123456' })).rejects.toThrow(
    '400',
  );
  const key = (await larder('key', 'create', 'temp')).trim();
  await larder('key', 'revoke', 'temp');
  await expect(larder('export', '--key', key)).rejects.toThrow('401');
});

it('limits each address behind a proxy over all copies', async () => {
  const settings = { TRUST_PROXY: '127.0.0.1', REQUESTS_PER_MINUTE: '4' };
  const copies = await Promise.all([serve(settings), serve(settings)]);
  onTestFinished(() => Promise.all(copies.map((copy) => copy.stop())));
  const ask = async (turn, from) =>
    (await fetch(`${copies[turn % 2].url}/api/me`, { headers: { 'x-forwarded-for': from } })).status;
  const statuses = [];
  // Only the last address is the proxy's own word.
  for (let turn = 0; turn < 6; turn++) statuses.push(await ask(turn, `198.51.100.${turn}, 203.0.113.1`));
  expect(statuses).toEqual([401, 401, 401, 401, 429, 429]);
  expect(await ask(0, '203.0.113.2')).toBe(401);
});

it('finishes a payment in flight when told to stop', async () => {
  const leaving = await serve();
  const { pay } = await orderButter('late@example.com', leaving);
  let stopped;
  processor.misbehave(async (operation) => {
    if (operation !== 'charge') return;
    stopped ??= leaving.stop();
    await vi.waitUntil(
      async () => !(await fetch(`${leaving.url}/api/health`).catch(() => undefined))?.ok,
      patiently,
    );
  });
  onTestFinished(() => processor.misbehave());
  expect((await pay()).status).toBe('paid');
  await stopped;
  expect(readFileSync(logFile, 'utf8')).toMatch(new RegExp(`"pid":${leaving.pid},.*"stopped"`));
});

it('takes orders again after the database restarts', async () => {
  await postgres.restart();
  for (const { url } of [first, second])
    await vi.waitUntil(async () => (await fetch(`${url}/api/ready`)).ok, patiently);
  const { pay } = await orderButter('after@example.com');
  expect((await pay()).status).toBe('paid');
});
