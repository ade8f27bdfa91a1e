import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, inject, test } from 'vitest';
import { DAY_MS } from '@/domain/londonTime';
import { apiCaller, signIn } from '@/e2e/testing/session';
import { basketChange } from '../features/basket/testing/basketChange';
import { movableClock } from '../testing/server';
import { startDemo } from './start';

// The demo brings its own database.
describe.skipIf(inject('postgresUrl'))('a demo with a data folder', () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'larder-demo-'));
  const clock = movableClock();
  const start = (options = {}) => startDemo({ port: 0, dataDir, now: clock.now, ...options });
  let demo;
  afterAll(async () => {
    await demo?.close();
    rmSync(dataDir, { recursive: true });
  });

  async function orderPeasWithSavedCard() {
    const { api, customer } = await signIn(demo.url, 'demo@example.com');
    const first = async (path) => (await api.get(path)).items[0];
    const { lines } = await first('/orders?detail=full');
    const { productId, unitPricePence } = lines.find(({ nameSnapshot }) => nameSnapshot === 'Garden peas');
    await api.put('/basket', basketChange([{ productId, qty: 1 }], clock.now()));
    const order = await api.post('/orders', {
      idempotencyKey: randomUUID(),
      fulfilment: 'collect',
      slotId: (await first(`/slots?branchId=${customer.defaultBranchId}&fulfilment=collect`)).id,
      lines: [{ productId, qty: 1, unitPricePence }],
      totalPence: unitPricePence,
    });
    return api.post('/payments/charge', {
      orderId: order.id,
      cardId: (await first('/payments/cards')).id,
      idempotencyKey: randomUUID(),
    });
  }

  test('keeps its orders, sessions, operator key and saved card over a restart and into next month', async () => {
    demo = await start();
    const { operatorKey } = demo;
    const { accessToken } = await signIn(demo.url, 'demo@example.com');
    const order = await orderPeasWithSavedCard();
    expect(order).toMatchObject({ status: 'paid', payment: { card: { brand: 'Visa', last4: '4242' } } });
    await demo.close();

    demo = await start();
    expect(await apiCaller(demo.url, accessToken).get(`/orders/${order.id}`)).toMatchObject({
      status: 'paid',
    });
    expect(readFileSync(join(dataDir, 'operator.key'), 'utf8').trim()).toBe(operatorKey);
    expect(statSync(join(dataDir, 'operator.key')).mode & 0o077).toBe(0);
    expect((await apiCaller(demo.url, operatorKey).get('/admin/branches')).items).toHaveLength(11);
    await demo.close();

    clock.advance(35 * DAY_MS);
    rmSync(join(dataDir, 'operator.key'));
    demo = await start();
    expect(await orderPeasWithSavedCard()).toMatchObject({ status: 'paid' });
    await expect(apiCaller(demo.url, operatorKey).get('/admin/branches')).rejects.toThrow('401');
    expect((await apiCaller(demo.url, demo.operatorKey).get('/admin/branches')).items).toHaveLength(11);
  }, 180_000);

  test('refuses a second copy on the same folder, and carries on', async () => {
    demo ??= await start();
    await expect(start()).rejects.toMatchObject({ code: 'ELOCKED' });
    expect(await apiCaller(demo.url).get('/ready')).toEqual({ status: 'ok', demo: true });
  });

  test('lets go of its folder when its port is taken', async () => {
    demo ??= await start();
    const other = join(dataDir, 'other');
    const port = Number(new URL(demo.url).port) - 1;
    await expect(start({ dataDir: other, port })).rejects.toMatchObject({ code: 'EADDRINUSE' });
    expect(existsSync(join(other, 'demo.lock'))).toBe(false);
  });
});
