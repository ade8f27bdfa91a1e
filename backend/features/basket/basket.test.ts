import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@/domain/londonTime';
import { startTestApi } from '../../testing/api';
import { addProduct, addProducts, addPromotion, changeProduct } from '../../testing/fixtures';
import { readLinesToOrder, removeOrderedLines } from './ordering';
import { basketChange } from './testing/basketChange';

const api = await startTestApi();
const [oil, cream, chips] = (await addProducts(api.db, [{}, {}, {}])).map(({ id }) => id);
const [phone, tablet] = [randomUUID(), randomUUID()];
const minutesAgo = (minutes) => api.clock.now().getTime() - minutes * MINUTE_MS;

let customer;
beforeEach(async () => {
  customer = await api.newCustomer();
});

const put = async (change) => (await customer.put('/basket', change)).body;
const set = (productId, qty, at, device, more = {}) =>
  put(basketChange([{ productId, qty, ...more }], at, device));
const held = async () =>
  Object.fromEntries(
    (await customer.get('/basket')).body.lines.map(({ productId, qty }) => [productId, qty]),
  );

describe('merging', () => {
  test('cream from the phone and chips from the tablet both survive', async () => {
    await set(cream, 2, minutesAgo(1), phone);
    await set(chips, 4, minutesAgo(5), tablet);
    expect(await held()).toEqual({ [cream]: 2, [chips]: 4 });
  });

  test.each(['in order', 'reversed'])(
    '3 and, two minutes later, 5 give 5 when they arrive %s',
    async (order) => {
      const changes = [
        basketChange([{ productId: oil, qty: 3 }], minutesAgo(10), phone),
        basketChange([{ productId: oil, qty: 5 }], minutesAgo(8), tablet),
      ];
      for (const change of order === 'reversed' ? changes.reverse() : changes) await put(change);
      expect(await held()).toEqual({ [oil]: 5 });
    },
  );

  test('a removal beats an earlier edit that arrives after it', async () => {
    await set(oil, 0, minutesAgo(1), phone);
    await set(oil, 3, minutesAgo(2), tablet);
    expect(await held()).toEqual({});
  });

  test('a stamp from tomorrow is clamped, and its repeat is ignored', async () => {
    const fromTomorrow = basketChange([{ productId: oil, qty: 3 }], minutesAgo(0) + DAY_MS, phone);
    await put(fromTomorrow);
    api.clock.advance(MINUTE_MS);
    await set(oil, 5, minutesAgo(0), tablet);
    api.clock.advance(MINUTE_MS);
    await put(fromTomorrow);
    expect(await held()).toEqual({ [oil]: 5 });
  });

  test('a clock that jumped a day while offline does not win with an older edit', async () => {
    await set(oil, 5, minutesAgo(2), tablet);
    const change = basketChange([{ productId: oil, qty: 3 }], minutesAgo(10) + DAY_MS, phone);
    await put({ ...change, sentAt: new Date(minutesAgo(0) + DAY_MS) });
    expect(await held()).toEqual({ [oil]: 5 });
  });

  test('lines keep the order in which they were added, and the price that was seen', async () => {
    await set(chips, 1, minutesAgo(3), phone, { seenPricePence: 950 });
    await set(oil, 1, minutesAgo(2), phone);
    const { lines } = await set(chips, 2, minutesAgo(1), phone);
    expect(lines).toMatchObject([{ productId: chips, qty: 2, seenPricePence: 950 }, { productId: oil }]);
  });

  test('each customer has a basket of their own', async () => {
    await set(oil, 1, minutesAgo(1), phone);
    expect((await (await api.newCustomer()).get('/basket')).body.lines).toEqual([]);
    expect((await api.clientFor().get('/basket')).status).toBe(401);
  });
});

describe('refusals', () => {
  test('what cannot be added is reported, and the rest goes in', async () => {
    const [out, gone] = await addProducts(api.db, [{ stockState: 'out' }, { active: false }]);
    const low = await addProduct(api.db, { stockState: 'low' });
    const ids = [out.id, gone.id, randomUUID(), low.id];
    const { refused } = await put(
      basketChange(
        ids.map((productId) => ({ productId, qty: 2 })),
        minutesAgo(1),
      ),
    );
    expect(refused.map(({ reason }) => reason)).toEqual(['out_of_stock', 'discontinued', 'unknown_product']);
    expect(await held()).toEqual({ [low.id]: 2 });
  });

  test('a line that has run out stays, cannot rise, and comes back when its removal is undone', async () => {
    const { id } = await addProduct(api.db);
    const [{ addedAt }] = (await set(id, 3, minutesAgo(5), phone)).lines;
    await changeProduct(api.db, id, { stockState: 'out' });
    expect((await set(id, 4, minutesAgo(4), phone)).refused).toHaveLength(1);
    await set(id, 0, minutesAgo(3), phone);
    await set(id, 3, minutesAgo(2), phone, { addedAt });
    expect(await held()).toEqual({ [id]: 3 });
  });

  test('the 501st line is refused unless the same request makes room', async () => {
    const many = await addProducts(api.db, Array(500).fill({}));
    await put(
      basketChange(
        many.map(({ id }) => ({ productId: id, qty: 1 })),
        minutesAgo(3),
      ),
    );
    expect((await set(oil, 1, minutesAgo(2))).refused).toEqual([
      { productId: oil, qty: 1, reason: 'basket_full' },
    ]);
    const swapped = await put(
      basketChange(
        [
          { productId: oil, qty: 1 },
          { productId: many[0].id, qty: 0 },
        ],
        minutesAgo(1),
      ),
    );
    expect([swapped.refused.length, swapped.lines.length]).toEqual([0, 500]);
  });

  test('the largest request that a device sends fits', async () => {
    const more = {
      addedAt: new Date(minutesAgo(2)),
      position: 1000,
      seenPricePence: 9_999_999,
      seq: Date.now(),
    };
    const lines = Array.from({ length: 1000 }, () => ({ productId: randomUUID(), qty: 999, ...more }));
    expect((await customer.put('/basket', basketChange(lines, minutesAgo(1)))).status).toBe(200);
  });

  test.each([1000, -1, 1.5, '2'])('a quantity of %j is a 400', async (qty) => {
    expect(
      (await customer.put('/basket', basketChange([{ productId: oil, qty }], minutesAgo(1)))).status,
    ).toBe(400);
  });
});

describe('ordering', () => {
  const pay = (qty, placedAt) =>
    removeOrderedLines(api.db, customer.id, [{ productId: oil, qty }], new Date(placedAt));

  test('placing reads the lines at the lowest live promotion', async () => {
    const { id } = await addProduct(api.db, { unitPricePence: 1500, vatRate: 0.2 });
    await addPromotion(api.db, id, 1299);
    await addPromotion(api.db, id, 999, { endsAt: api.clock.now() });
    await set(id, 4, minutesAgo(1));
    expect(await readLinesToOrder(api.db, customer.id, api.clock.now())).toMatchObject([
      { productId: id, qty: 4, listPricePence: 1500, unitPricePence: 1299, vatRate: 0.2 },
    ]);
  });

  test('a late replay does not bring an ordered line back, and other late edits carry over', async () => {
    await set(oil, 3, minutesAgo(30), phone);
    await pay(3, minutesAgo(10));
    await put(
      basketChange(
        [
          { productId: oil, qty: 8 },
          { productId: cream, qty: 2 },
        ],
        minutesAgo(20),
        tablet,
      ),
    );
    expect(await held()).toEqual({ [cream]: 2 });
  });

  test.each(['before', 'after'])(
    'a raise since placing that arrives %s the payment keeps the excess',
    async (when) => {
      const [{ addedAt }] = (await set(oil, 3, minutesAgo(30), phone)).lines;
      const steps = [() => set(oil, 5, minutesAgo(5), tablet, { addedAt }), () => pay(3, minutesAgo(10))];
      for (const step of when === 'after' ? steps.reverse() : steps) await step();
      expect((await customer.get('/basket')).body.lines).toMatchObject([
        { productId: oil, qty: 2, leftOver: true },
      ]);
    },
  );

  test('lowering a line that is already paid for leaves it gone, and adding it afresh works', async () => {
    const [{ addedAt }] = (await set(oil, 3, minutesAgo(30), phone)).lines;
    await pay(3, minutesAgo(10));
    await set(oil, 2, minutesAgo(5), tablet, { addedAt });
    expect(await held()).toEqual({});
    await set(oil, 2, minutesAgo(1), tablet);
    expect(await held()).toEqual({ [oil]: 2 });
  });
});
