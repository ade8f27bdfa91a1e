import { describe, expect, it } from 'vitest';
import { startTestApi } from '../../testing/api';
import { addBranch, addCategory, addProduct, everythingStored } from '../../testing/fixtures';
import { createOperatorKey, revokeOperatorKey } from './keys';
import { newOperator } from './testing/operator';

const api = await startTestApi();
const operator = await newOperator(api);
const customer = await api.newCustomer();

describe('operator keys', () => {
  it('are needed on every admin route, where a customer is refused', async () => {
    await api.app.ready();
    const routes = Object.entries(api.app.swagger().paths).filter(([path]) => path.startsWith('/api/admin/'));
    expect(routes.length).toBeGreaterThan(10);
    for (const [path, methods] of routes) {
      for (const method of Object.keys(methods)) {
        expect((await customer[method](path.slice(4))).status, path).toBe(401);
        expect((await api.clientFor()[method](path.slice(4))).status, path).toBe(401);
      }
    }
  });

  it('are stored hashed, one to a name, and stop working when revoked', async () => {
    const { key, name, get } = await newOperator(api);
    expect(await everythingStored(api.db)).not.toContain(key);
    await expect(createOperatorKey(api.db, name)).rejects.toThrow('is in use');
    expect((await get('/admin/branches')).status).toBe(200);
    await revokeOperatorKey(api.db, name);
    expect((await get('/admin/branches')).status).toBe(401);
  });

  it('have their changes logged, but not their reads or refusals', async () => {
    const { id, sku } = await addProduct(api.db);
    await operator.patch(`/admin/products/${id}`, { unitPricePence: 1200 });
    await operator.get(`/admin/products/${id}`);
    await operator.patch(`/admin/products/${id}`, { categoryId: id });
    expect((await operator.get('/admin/changes?limit=1')).body.items).toMatchObject([
      {
        keyName: operator.name,
        request: { unitPricePence: 1200 },
        status: 200,
        outcome: { sku, was: { unitPricePence: 1000 } },
      },
    ]);
  });
});

describe('the catalogue', () => {
  it('shows customers a new product with its nutrients, and refuses a repeated SKU', async () => {
    const { id: categoryId } = (await operator.post('/admin/categories', { name: 'Oils' })).body;
    const grams = { fat: 92, saturates: 7, carbohydrate: 0, sugars: 0, fibre: null, protein: 0, salt: 0 };
    const nutrients = { per: '100ml', energyKj: 3400, energyKcal: 828, ...grams };
    const oil = {
      sku: '0099',
      name: 'Rapeseed oil',
      categoryId,
      packSize: '20 l',
      unitPricePence: 3200,
      vatRate: 0,
      nutrients,
    };
    const { id } = (await operator.post('/admin/products', oil)).body;
    expect((await customer.get(`/products/${id}`)).body).toMatchObject(oil);
    expect((await operator.get('/admin/products?q=RAPESEED')).body.items).toMatchObject([{ id }]);
    expect((await operator.post('/admin/products', oil)).body.code).toBe('sku_taken');
    expect((await operator.delete(`/admin/categories/${categoryId}`)).body.code).toBe('not_empty');
  });

  it('keeps the categories a tree', async () => {
    const top = await addCategory(api.db);
    const inner = (await operator.post('/admin/categories', { name: 'Inner', parentId: top.id })).body;
    expect((await operator.post('/admin/categories', { name: 'inner', parentId: top.id })).body.code).toBe(
      'name_taken',
    );
    expect((await operator.patch(`/admin/categories/${top.id}`, { parentId: inner.id })).body.code).toBe(
      'bad_parent',
    );
    expect((await operator.delete(`/admin/categories/${inner.id}`)).status).toBe(204);
  });

  it('publishes and ends a promotion, and refuses one that saves nothing', async () => {
    const { id: productId } = await addProduct(api.db);
    const terms = {
      productId,
      promoPricePence: 800,
      startsAt: '2027-01-01T00:00:00Z',
      endsAt: '2027-02-01T00:00:00Z',
    };
    const offered = async () =>
      (await customer.get('/promotions')).body.items.map((offer) => offer.productId);
    expect(
      (await operator.post('/admin/promotions', { ...terms, promoPricePence: 1000 })).body.message,
    ).toContain('£10.00');
    expect((await operator.post('/admin/promotions', { ...terms, endsAt: terms.startsAt })).status).toBe(400);
    const { id } = (await operator.post('/admin/promotions', terms)).body;
    expect(await offered()).toContain(productId);
    await operator.patch(`/admin/promotions/${id}`, { endsAt: '2027-01-02T00:00:00Z' });
    expect(await offered()).not.toContain(productId);
  });

  it('serves an uploaded picture as what it is, and refuses anything else', async () => {
    const { id } = await addProduct(api.db);
    const upload = (bytes) =>
      api
        .clientFor(operator.key, { 'content-type': 'image/jpeg' })
        .post(`/admin/products/${id}/pictures`, bytes);
    const png = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');
    const [url] = (await upload(png)).body.imageUrls;
    const reply = await api.app.inject(url);
    expect(reply.rawPayload).toEqual(png);
    expect(reply.headers).toMatchObject({
      'content-type': 'image/png',
      'cache-control': expect.stringContaining('immutable'),
    });
    expect((await upload(Buffer.from('<svg></svg>'))).body.code).toBe('not_a_picture');
    expect((await upload(Buffer.concat([png, Buffer.alloc(2_000_000)]))).status).toBe(413);
  });
});

describe('branches', () => {
  it('offer the slots of their templates, except on a closed day', async () => {
    const { id } = await addBranch(api.context);
    const starts = async () =>
      (await customer.get(`/slots?branchId=${id}&fulfilment=collect`)).body.items.map(({ start }) => start);
    const items = [{ fulfilment: 'collect', weekdays: [1], starts: '07:00', ends: '09:00', capacity: 5 }];
    const mondays = ['2027-01-11T07:00:00.000Z', '2027-01-18T07:00:00.000Z'];
    expect((await operator.put(`/admin/branches/${id}/slot-templates`, { items })).body).toEqual({ items });
    expect(await starts()).toEqual(mondays);
    await operator.put(`/admin/branches/${id}/closures/2027-01-11`, { reason: 'Stocktake' });
    expect(await starts()).toEqual([mondays[1]]);
    await operator.delete(`/admin/branches/${id}/closures/2027-01-11`);
    expect(await starts()).toEqual(mondays);
    expect(
      (await operator.put(`/admin/branches/${id}/slot-templates`, { items: [...items, ...items] })).status,
    ).toBe(400);
  });

  it('change only the fields given', async () => {
    const branch = await addBranch(api.context);
    const change = (body) => operator.patch(`/admin/branches/${branch.id}`, body);
    expect((await change({ deliveryPostcodePrefixes: ['e1'] })).body).toMatchObject({
      ...branch,
      deliveryPostcodePrefixes: ['E1'],
    });
    expect((await change({ deliveryPostcodePrefixes: ['E1 4AB'] })).status).toBe(400);
  });
});

it('lists deletion requests', async () => {
  const leaver = await api.newCustomer();
  await leaver.delete('/me');
  expect((await operator.get('/admin/deletion-requests')).body.items).toEqual([
    { customerId: leaver.id, requestedAt: api.clock.now().toISOString(), openOrderNumbers: [] },
  ]);
});
