import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { orderEvents, orders } from '@/backend/db/schema/orders';
import { startTestApi } from '@/backend/testing/api';
import { addBranch, addProducts } from '@/backend/testing/fixtures';
import { addPastOrder } from '@/backend/features/peers/testing/pastOrders';
import { DAY_MS } from '@/domain/londonTime';
import { createTestDevice } from '../testing/device';
import {
  loadOrder,
  ordersReceived,
  selectLastOrder,
  selectOrder,
  selectOrders,
  selectOrdersComplete,
  selectOrdersStatus,
} from '.';

const api = await startTestApi();
const branch = await addBranch(api.context);
const range = await addProducts(api.db, Array(500).fill({ name: 'Long name '.repeat(14) }));

async function regular() {
  const customer = await api.newCustomer();
  const device = await createTestDevice(api).signIn(customer);
  const requests = [];
  device.network = (deliver, { url, params }) => {
    if (url.startsWith('/orders')) requests.push({ url, ...params });
    return deliver();
  };
  const ordered = (daysAgo, { size = 1, status = 'completed' } = {}) =>
    addPastOrder(
      api.db,
      {
        customerId: customer.id,
        branchId: branch.id,
        status,
        createdAt: new Date(api.clock.now().getTime() - daysAgo * DAY_MS),
      },
      range.slice(0, size).map((product) => [product, 2]),
    );
  return { device, requests, ordered };
}

it('keeps the newest orders within the budget, and reads them offline after a relaunch', async () => {
  const { device, ordered, requests } = await regular();
  const placed = [];
  for (let daysAgo = 1; daysAgo <= 8; daysAgo++) placed.push(await ordered(daysAgo, { size: 500 }));
  await device.sync('orders');
  await device.dispatch(loadOrder(placed[7].id));
  expect(selectOrder(device.state(), placed[7].id).lines).toHaveLength(500);
  expect(selectOrdersComplete(device.state())).toBe(false);

  requests.length = 0;
  await device.sync('orders');
  expect(requests).toEqual([{ url: '/orders', limit: 5 }]);

  device.network = () => undefined;
  await device.launch();
  await device.sync('orders');
  expect(selectOrdersStatus(device.state())).toBe('ready');
  expect(selectOrders(device.state()).map(({ id }) => id)).toEqual(placed.slice(0, 6).map(({ id }) => id));
  expect(Buffer.byteLength(device.stored.get('larder.orders'))).toBeLessThan(1_250_000);
});

it('fetches lines only for an order that has moved on, however far down the list', async () => {
  const { device, ordered, requests } = await regular();
  for (let daysAgo = 1; daysAgo <= 7; daysAgo++) await ordered(daysAgo);
  const open = await ordered(8, { status: 'paid' });
  await device.sync('orders');
  const overtaken = selectOrder(device.state(), open.id);
  await api.db.update(orders).set({ status: 'picking' }).where(eq(orders.id, open.id));
  await api.db.insert(orderEvents).values({ orderId: open.id, status: 'picking', at: api.clock.now() });

  requests.length = 0;
  await device.sync('orders');
  expect(requests.map(({ url }) => url)).toEqual(['/orders', `/orders/${open.id}`]);
  device.dispatch(ordersReceived([overtaken]));
  expect(selectOrder(device.state(), open.id).status).toBe('picking');
});

it('catches up with many orders placed on another device', async () => {
  const { device, ordered } = await regular();
  await ordered(30);
  await device.sync('orders');
  for (let daysAgo = 1; daysAgo <= 9; daysAgo++) await ordered(daysAgo);
  await device.sync('orders');
  expect(selectOrders(device.state())).toHaveLength(10);
});

it('takes the last order to be the latest that was paid and not cancelled', async () => {
  const { device, ordered } = await regular();
  await ordered(1, { status: 'cancelled' });
  const paid = await ordered(2);
  await ordered(3);
  await device.sync('orders');
  expect(selectLastOrder(device.state()).id).toBe(paid.id);
});

it('tells no orders from orders that could not be loaded', async () => {
  const { device } = await regular();
  device.network = () => undefined;
  await device.sync('orders');
  expect(selectOrdersStatus(device.state())).toBe('error');
  device.network = (deliver) => deliver();
  await device.sync('orders');
  expect(selectOrdersStatus(device.state())).toBe('ready');
});
