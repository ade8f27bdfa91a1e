import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { startTestApi } from '../../testing/api';

const api = await startTestApi();
const door = { label: 'Kitchen', line1: '12 Market Row', town: 'London', postcode: 'e14ab' };

describe('the profile', () => {
  test('is tidied as it is saved, and other fields stay', async () => {
    const customer = await api.newCustomer();
    await customer.patch('/me', {
      businessName: '  Phở 🍜 ',
      postcode: ' sw1a  1aa',
      phone: '+44 (0)20 7946 0999',
    });
    expect((await customer.get('/me')).body).toMatchObject({
      businessName: 'Phở 🍜',
      postcode: 'SW1A 1AA',
      businessType: 'restaurant',
    });
  });

  test.each([
    [{ postcode: 'E1' }, 400, 'full UK postcode'],
    [{ phone: '12345' }, 400, 'UK phone number'],
    [{ businessName: '  ' }, 400, 'Enter the business name'],
    [{ businessName: 'a\0b' }, 400, 'cannot be stored'],
    [{ businessType: 'bank' }, 400, 'Choose a business type'],
    [{ defaultBranchId: randomUUID() }, 404, 'branch'],
  ])('%j is refused with its cause', async (change, status, cause) => {
    const reply = await (await api.newCustomer()).patch('/me', change);
    expect(reply).toMatchObject({ status, body: { message: expect.stringContaining(cause) } });
  });
});

describe('addresses', () => {
  test('exactly one is the default, through adding, choosing and removing', async () => {
    const customer = await api.newCustomer();
    const defaults = async () =>
      (await customer.get('/addresses')).body.items.filter((a) => a.isDefault).map((a) => a.label);
    expect((await customer.post('/addresses', door)).body).toMatchObject({
      postcode: 'E1 4AB',
      isDefault: true,
      line2: null,
    });
    const yard = await customer.post('/addresses', { ...door, label: 'Yard', isDefault: true });
    expect(await defaults()).toEqual(['Yard']);
    await customer.delete(`/addresses/${yard.body.id}`);
    expect(await defaults()).toEqual(['Kitchen']);
  });

  test('a save sent several times at once adds one', async () => {
    const customer = await api.newCustomer();
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => customer.put(`/addresses/${id}`, door)));
    expect((await customer.get('/addresses')).body.items).toMatchObject([{ id }]);
  });

  test("another customer's is not found", async () => {
    const [owner, other] = [await api.newCustomer(), await api.newCustomer()];
    const { body: address } = await owner.post('/addresses', door);
    expect((await other.put(`/addresses/${address.id}`, { ...door, label: 'Mine' })).status).toBe(404);
    expect((await other.delete(`/addresses/${address.id}`)).status).toBe(404);
    expect((await owner.get('/addresses')).body.items).toEqual([address]);
  });
});
