import { createRequire } from 'node:module';
import { basename } from 'node:path';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { DAY_MS, londonDay, weekdayOf } from '@/domain/londonTime';
import { deliveringBranch, distanceKm, locatePostcode } from '@/domain/postcodes';
import { bestPromotion, FREE_DELIVERY_PENCE } from '@/domain/pricing';
import { productSchema } from '@/domain/wire/catalogue';
import { products, promotions } from '../db/schema/catalogue';
import { customers } from '../db/schema/customers';
import { orders } from '../db/schema/orders';
import { startSession } from '../features/auth/sessions';
import { startTestApi } from '../testing/api';
import { DEMO_BRANCHES } from './branchList';
import { DEMO_RANGE } from './range';
import { seedDemo } from './seed';

const api = await startTestApi();
beforeAll(() => seedDemo(api.context, api.standIn));

async function readAsHarbourGrill(path) {
  const [{ id }] = await api.db.select().from(customers).where(eq(customers.authSubject, 'demo@example.com'));
  const { accessToken } = await startSession(api.context, id);
  return (await api.clientFor(accessToken).get(path)).body.items;
}

async function offersNow() {
  const rows = await api.db
    .select()
    .from(promotions)
    .innerJoin(products, eq(products.id, promotions.productId));
  const terms = ({ startsAt, endsAt, promoPricePence }) => ({
    promoPricePence,
    startsAt: startsAt.toISOString(),
    endsAt: endsAt.toISOString(),
  });
  return rows.filter((row) =>
    bestPromotion(row.products.unitPricePence, [terms(row.promotions)], api.clock.now().getTime()),
  );
}

const peerCount = async (businessType) =>
  (await (await api.newCustomer({ businessType })).get('/peer-stats')).body.items.length;

describe('the range', () => {
  test('is 300 or more well-formed products, each with a picture that exists', () => {
    const { resolve } = createRequire(import.meta.url);
    expect(DEMO_RANGE.length).toBeGreaterThanOrEqual(300);
    for (const product of DEMO_RANGE) {
      productSchema.parse({ ...product, id: '', categoryId: '', nutrientRef: null });
      expect(product.unitPricePence, product.name).toBeGreaterThan(100);
      resolve(`@lobehub/fluent-emoji-3d/assets/${basename(product.imageUrls[0])}`);
    }
  });

  test('takes allergens from the label, and tells none from not provided', () => {
    const allergens = (name) => DEMO_RANGE.find((product) => product.name === name).allergens;
    expect(allergens('Carrot cake')).toEqual(['Eggs', 'Gluten', 'Milk', 'Tree nuts']);
    expect(allergens('Carrots')).toEqual([]);
    expect(allergens('Custard powder')).toBeNull();
  });
});

test('each branch stands where its postcode says', () => {
  for (const branch of DEMO_BRANCHES)
    expect(distanceKm(branch, locatePostcode(branch.postcode)), branch.name).toBeLessThan(8);
});

test('the returning customer has months of orders on two weekdays, and the last can be repeated in full', async () => {
  const history = await readAsHarbourGrill('/orders?detail=full&limit=50');
  const [last] = history;
  expect(Date.parse(last.createdAt) - Date.parse(history.at(-1).createdAt)).toBeGreaterThan(100 * DAY_MS);
  expect(new Set(history.map(({ createdAt }) => weekdayOf(londonDay(createdAt))))).toEqual(new Set([1, 4]));
  expect(Date.parse(last.slotEnd)).toBeLessThan(api.clock.now().getTime());

  const orderable = DEMO_RANGE.filter(({ active, stockState }) => active && stockState === 'in_stock').map(
    ({ sku }) => sku,
  );
  expect(new Set(last.lines.map(({ sku }) => sku).filter((sku) => orderable.includes(sku))).size).toBe(60);
  expect(last.subtotalPence).toBeGreaterThan(FREE_DELIVERY_PENCE);
  expect(deliveringBranch(await readAsHarbourGrill('/branches'), last.address.postcode).id).toBe(
    last.branchId,
  );
  expect(JSON.stringify(history)).not.toMatch(/mozzarella|ketchup|napkin/i);
  expect(await readAsHarbourGrill('/favourites')).toHaveLength(25);
  expect(await readAsHarbourGrill('/baskets/saved')).toHaveLength(3);
});

test('peer statistics show for the common trades only', async () => {
  for (const type of ['restaurant', 'takeaway', 'cafe', 'pub', 'hotel', 'caterer'])
    expect(await peerCount(type), type).toBe(10);
  expect(await peerCount('school')).toBe(0);
});

test('seeding again adds nothing', async () => {
  const counts = () =>
    Promise.all([products, promotions, orders, customers].map((table) => api.db.$count(table)));
  const before = await counts();
  await seedDemo(api.context, api.standIn);
  expect(await counts()).toEqual(before);
});

test.each([31, 365])(
  'reopened %i days on, it still has offers, slots, peers and a recent order',
  async (days) => {
    const offers = (await offersNow()).length;
    expect(offers).toBe(12);
    api.clock.advance(days * DAY_MS);
    expect(await offersNow()).toEqual([]);

    await seedDemo(api.context, api.standIn);
    expect(await offersNow()).toHaveLength(offers);
    expect(await peerCount('cafe')).toBe(10);
    const [{ branchId, createdAt, lineCount }] = await readAsHarbourGrill('/orders');
    expect(api.clock.now() - Date.parse(createdAt)).toBeLessThan(10 * DAY_MS);
    expect(lineCount).toBe(60);
    const slots = await readAsHarbourGrill(`/slots?branchId=${branchId}&fulfilment=deliver`);
    expect(new Set(slots.map(({ start }) => londonDay(start))).size).toBe(14);
  },
);
