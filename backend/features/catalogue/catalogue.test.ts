import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { unpackRows } from '@/domain/packedRows';
import { nutrientPanels } from '../../db/schema/catalogue';
import { favourites } from '../../db/schema/favourites';
import { startTestApi } from '../../testing/api';
import { addCategory, addProduct, addProducts, addPromotion, changeProduct } from '../../testing/fixtures';
import { addGeneratedProducts, backUpProducts } from './testing/range';

const api = await startTestApi();
const { db } = api;
const customer = await api.newCustomer();
const names = async (path, caller = customer) => (await caller.get(path)).body.items.map(({ name }) => name);

describe('listing', async () => {
  const frozen = await addCategory(db, { name: 'Frozen' });
  const sides = await addCategory(db, { name: 'Sides', parentId: frozen.id });
  const potato = await addCategory(db, { name: 'Potato', parentId: sides.id });
  const dry = await addCategory(db, { name: 'Dry' });
  const [chips, , peas, sorbet, wedges] = await addProducts(db, [
    { name: 'chips', categoryId: potato.id },
    { name: 'chips', categoryId: sides.id, stockState: 'low' },
    { name: 'Peas', categoryId: sides.id, stockState: 'out' },
    { name: 'Sorbet', categoryId: frozen.id },
    { name: 'Wedges', categoryId: potato.id },
    { name: 'Waffles', categoryId: potato.id, active: false },
    { name: 'Flour', categoryId: dry.id },
  ]);
  const now = api.clock.now();
  await addPromotion(db, chips.id, 900, { startsAt: now });
  await addPromotion(db, peas.id, 900);
  await addPromotion(db, sorbet.id, 900, { endsAt: now });
  await addPromotion(db, sorbet.id, 800, { startsAt: new Date(now.getTime() + 1) });
  await addPromotion(db, wedges.id, 1000);

  test('needs a signed-in customer', async () => {
    expect((await api.clientFor().get('/products')).status).toBe(401);
  });

  test.each([
    [`categoryId=${frozen.id}`, ['chips', 'chips', 'Peas', 'Sorbet', 'Wedges']],
    [`categoryId=${potato.id}`, ['chips', 'Wedges']],
    [`categoryId=${sides.id}&inStock=true`, ['chips', 'chips', 'Wedges']],
    ['onPromotion=true', ['chips', 'Peas']],
    [`onPromotion=true&inStock=true&categoryId=${frozen.id}`, ['chips']],
    [`categoryId=${randomUUID()}`, []],
  ])('filter %#', async (query, expected) => {
    expect(await names(`/products?${query}`)).toEqual(expected);
  });

  test.each(['', `&categoryId=${frozen.id}`])(
    'pages hold each product once, alike names too (%#)',
    async (filter) => {
      const seen = [];
      let cursor = '';
      do {
        const { body } = await customer.get(`/products?limit=1&cursor=${cursor}${filter}`);
        seen.push(...body.items);
        cursor = body.nextCursor;
      } while (cursor);
      expect(seen).toEqual((await customer.get(`/products?limit=200${filter}`)).body.items);
    },
  );

  test.each([
    '/products?cursor=nonsense',
    '/products/changes?cursor=e30',
    '/products?limit=201',
    '/products/7',
  ])('refuses %s', async (path) => {
    expect((await customer.get(path)).status).toBe(400);
  });

  test('promotions include those still to start, and not those that have ended', async () => {
    const { items } = (await customer.get('/promotions')).body;
    const sorbetPrices = items
      .filter(({ productId }) => productId === sorbet.id)
      .map((o) => o.promoPricePence);
    expect(sorbetPrices).toEqual([800]);
  });

  test('categories come with their parents', async () => {
    expect((await customer.get('/categories')).body.items).toContainEqual(potato);
  });
});

test('a product has its nutrients, and stays readable once discontinued', async () => {
  const grams = { fat: 1, saturates: 0.5, carbohydrate: 20, sugars: 1, fibre: null, protein: 2, salt: 0.1 };
  const nutrients = { per: '100g', energyKj: 400, energyKcal: 96, ...grams };
  const [panel] = await db.insert(nutrientPanels).values({ nutrients }).returning();
  const product = await addProduct(db, { nutrientRef: panel.id, active: false, gtin: '0500', allergens: [] });

  expect((await customer.get(`/products/${product.id}`)).body).toEqual({ ...product, nutrients });
  expect((await customer.get(`/products/${randomUUID()}`)).status).toBe(404);
  const { body } = await customer.post('/products/lookup', { ids: [randomUUID(), product.id] });
  expect(body.items).toEqual([{ ...product, nutrients }]);
});

describe('suggestions', () => {
  test("put the caller's own favourite first, and nobody else's", async () => {
    const [, grated] = await addProducts(db, [{ name: 'Mozzarella' }, { name: 'Grated mozzarella' }]);
    const regular = await api.newCustomer();
    const at = api.clock.now();
    await db.insert(favourites).values({
      customerId: regular.id,
      productId: grated.id,
      defaultQty: 1,
      position: 0,
      addedAt: at,
      updatedAt: at,
    });

    expect(await names('/products/suggest?q=mozarella', regular)).toEqual([
      'Grated mozzarella',
      'Mozzarella',
    ]);
    expect(await names('/products/suggest?q=mozarella')).toEqual(['Mozzarella', 'Grated mozzarella']);
    expect(await names('/products/suggest?q=m')).toEqual([]);
  });

  test('follow what the operator changes', async () => {
    const product = await addProduct(db, { name: 'Quince paste' });
    expect(await names('/products/suggest?q=quin')).toEqual(['Quince paste']);
    await changeProduct(db, product.id, { name: 'Membrillo' });
    expect(await names('/products/suggest?q=quin')).toEqual([]);
    expect(await names('/products/suggest?q=memb')).toEqual(['Membrillo']);
    await changeProduct(db, product.id, { active: false });
    expect(await names('/products/suggest?q=memb')).toEqual([]);
  });

  test.each(['%25%25', '%00%00', "'--", '.*'])('take %s as text', async (query) => {
    expect(await names(`/products/suggest?q=${query}`)).toEqual([]);
  });
});

describe('the changes feed', () => {
  const read = async (cursor = '') => (await customer.get(`/products/changes?cursor=${cursor}`)).body;

  async function readToEnd(from) {
    const rows = [];
    for (let page = { cursor: from, more: true }; ;) {
      page = await read(page.cursor);
      rows.push(...unpackRows(page));
      if (!page.more) return { rows, cursor: page.cursor };
    }
  }

  test('brings a change made between pages, on either side of where it had got to', async () => {
    const ids = (await addGeneratedProducts(db, 1200)).map(({ id }) => id).sort();
    const first = await read();
    await changeProduct(db, ids[0], { name: 'Already sent' });
    await changeProduct(db, ids.at(-1), { name: 'Not sent yet', active: false });
    const rest = await readToEnd(first.cursor);

    const held = new Map([...unpackRows(first), ...rest.rows].map((row) => [row.id, row]));
    expect(ids.filter((id) => !held.has(id))).toEqual([]);
    expect(held.get(ids[0]).name).toBe('Already sent');
    expect(held.get(ids.at(-1))).toMatchObject({ name: 'Not sent yet', active: false });
    expect(await read(rest.cursor)).toMatchObject({ rows: [], cursor: rest.cursor, more: false });
  });

  test('starts afresh after a restore, even once the version has caught up', async () => {
    const product = await addProduct(db, { name: 'Before the backup' });
    const restore = await backUpProducts(db);
    const { cursor: beforeBackup } = await readToEnd();
    await changeProduct(db, product.id, { name: 'Lost' });
    const { cursor } = await readToEnd(beforeBackup);

    await restore();
    expect((await read(cursor)).reset).toBe(true);
    await addProduct(db);
    expect((await read(cursor)).reset).toBe(true);
    expect((await read(beforeBackup)).reset).toBe(false);
  });
});
