import { expect, it } from 'vitest';
import { savedCards } from '@/backend/db/schema/payments';
import { startTestApi } from '@/backend/testing/api';
import { createTestDevice } from '../testing/device';
import { removeSavedCard, selectCards } from '.';

const api = await startTestApi();

/** `meanwhile` runs after the server has listed the customer's one card, and before the device hears of it. */
async function cardsAfterRefresh(meanwhile, { known }) {
  const customer = await api.newCustomer();
  const card = {
    customerId: customer.id,
    lastUsedAt: api.clock.now(),
    ...api.standIn.saveTestCard(customer.id),
  };
  const [{ id }] = await api.db.insert(savedCards).values(card).returning();
  const device = await createTestDevice(api).signIn(customer);
  if (known) await device.sync('cards');
  device.network = async (deliver, { method }) => {
    const reply = await deliver();
    if (method === 'get') await meanwhile(device, id);
    return reply;
  };
  await device.sync('cards');
  return selectCards(device.state());
}

it('takes the list though the store is written to the device meanwhile', async () => {
  const cards = await cardsAfterRefresh((device) => device.app.services.flush(), { known: false });
  expect(cards).toMatchObject([{ last4: '4242' }]);
});

it('does not bring back a card that was removed meanwhile', async () => {
  expect(
    await cardsAfterRefresh((device, id) => device.dispatch(removeSavedCard(id)), { known: true }),
  ).toEqual([]);
});
