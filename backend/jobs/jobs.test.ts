import { expect, it, onTestFinished, vi } from 'vitest';
import { MINUTE_MS } from '@/domain/londonTime';
import { startJobs } from '.';
import { openShop } from '../features/orders/testing/shop';

const shop = await openShop();
const eventually = (check) => vi.waitFor(check, { timeout: 30_000 });

it("runs the features' jobs on two servers, outlives a failing job, and runs an hourly job once", async () => {
  const buyer = await shop.newBuyer();
  const order = await buyer.place();
  shop.clock.advance(30 * MINUTE_MS);
  const hourly = { name: 'hourly', everySeconds: 3600, run: vi.fn(async () => {}) };
  const failing = { name: 'failing', everySeconds: 0, run: vi.fn(() => Promise.reject(new Error('broken'))) };

  const first = await startJobs(shop.context, [hourly, failing]);
  onTestFinished(first.stop);
  await eventually(() => expect(failing.run.mock.calls.length).toBeGreaterThan(1));
  const second = await startJobs(shop.context, [hourly, failing]);
  onTestFinished(second.stop);
  await first.stop();

  failing.run.mockClear();
  await eventually(() => expect(failing.run.mock.calls.length).toBeGreaterThan(1));
  expect(hourly.run).toHaveBeenCalledTimes(1);
  expect((await buyer.stored(order)).status).toBe('cancelled');
});
