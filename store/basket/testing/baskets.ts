import { vi } from 'vitest';
import { showNotice } from '@/services/device/notices';
import { createTestDevice } from '../../testing/device';
import { selectBasketLines } from '..';

export const quantities = (lines) => Object.fromEntries(lines.map(({ productId, qty }) => [productId, qty]));

export const shownOn = (device) => quantities(selectBasketLines(device.state()));

export const onServer = async (customer) => quantities((await customer.get('/basket')).body.lines);

export const lastNotice = () => vi.mocked(showNotice).mock.lastCall[0];

export const press = (label, notice = lastNotice()) =>
  notice.actions.find((action) => action.label === label).onPress();

export const networks = {
  working: (deliver) => deliver(),
  down: () => undefined,
  losingReplies: async (deliver) => void (await deliver()),
};

/** A signed-in device that has synced the named parts once, and so knows the server's time. */
export async function syncedDevice(api, customer, parts, options = {}) {
  const device = await createTestDevice(api, options).signIn(customer);
  for (const part of parts) await device.sync(part);
  return device;
}
