import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { closures, slots, slotTemplates } from '../../db/schema/branches';
import { startTestApi } from '../../testing/api';
import { addBranch } from '../../testing/fixtures';
import { generateSlots } from './slots';

const api = await startTestApi();
const customer = await api.newCustomer();
let branch;

beforeEach(async () => {
  api.clock.set('2027-03-26T23:59:00Z');
  branch = await addBranch(api.context, { capacity: 5 });
});

const offered = async () =>
  (await customer.get(`/slots?branchId=${branch.id}&fulfilment=deliver`)).body.items;
const starts = async () => (await offered()).map(({ start }) => start.slice(0, 16));
const regenerate = () => generateSlots(api.db, api.clock.now(), branch.id);

test('slots run from tomorrow to 14 days ahead, on London time across the clock change', async () => {
  const all = await starts();
  expect(all.slice(0, 4)).toEqual([
    '2027-03-27T06:00',
    '2027-03-27T08:00',
    '2027-03-28T05:00',
    '2027-03-28T07:00',
  ]);
  expect([all.length, all.at(-1)]).toEqual([28, '2027-04-09T07:00']);
  api.clock.set('2027-03-28T23:01:00Z');
  expect([(await starts()).length, (await starts())[0]]).toEqual([28, '2027-03-30T05:00']);
});

test('the job keeps slots generated a month later', async () => {
  api.clock.set('2027-05-01T12:00:00Z');
  expect(await offered()).toEqual([]);
  await api.runJobs('generate-slots');
  expect(await offered()).toHaveLength(28);
});

test('a full slot is not offered, and cannot be overbooked', async () => {
  const [first, second] = await offered();
  const book = (booked) => api.db.update(slots).set({ booked }).where(eq(slots.id, first.id));
  await book(5);
  expect((await offered())[0]).toEqual(second);
  await expect(book(6)).rejects.toMatchObject({ cause: { constraint: 'slot_not_overbooked' } });
});

test('a closure hides its day, and lifting it brings back the same slots with their bookings', async () => {
  const [first] = await offered();
  await api.db.update(slots).set({ booked: 2 }).where(eq(slots.id, first.id));
  await api.db.insert(closures).values({ branchId: branch.id, day: '2027-03-27', reason: 'Stocktake' });
  await regenerate();
  expect((await starts())[0]).toBe('2027-03-28T05:00');
  const listed = (await customer.get('/branches')).body.items.find(({ id }) => id === branch.id);
  expect(listed.closures).toEqual([{ day: '2027-03-27', reason: 'Stocktake' }]);

  await api.db.delete(closures);
  await regenerate();
  expect((await offered())[0]).toEqual({ ...first, booked: 2 });
});

test('cutting a template below its bookings closes the slot and keeps them', async () => {
  const [first] = await offered();
  await api.db.update(slots).set({ booked: 3 }).where(eq(slots.id, first.id));
  await api.db.update(slotTemplates).set({ capacity: 1 }).where(eq(slotTemplates.branchId, branch.id));
  await regenerate();
  expect((await offered())[0]).toMatchObject({ start: '2027-03-27T08:00:00.000Z', capacity: 1 });
  expect(await api.db.select().from(slots).where(eq(slots.id, first.id))).toMatchObject([
    { capacity: 3, booked: 3 },
  ]);
});
