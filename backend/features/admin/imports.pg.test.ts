import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { startTestApi } from '../../testing/api';
import { addBranch, addProduct } from '../../testing/fixtures';
import { basketChange } from '../basket/testing/basketChange';
import { finishImport } from './imports';
import { newOperator } from './testing/operator';

const api = await startTestApi();
const operator = await newOperator(api);

it('lets a customer order, at the old price, while an import holds the product', async () => {
  const [product, branch, customer] = await Promise.all([
    addProduct(api.db),
    addBranch(api.context),
    api.newCustomer(),
  ]);
  const [slot] = (await customer.get(`/slots?branchId=${branch.id}&fulfilment=collect`)).body.items;
  const importId = randomUUID();
  await operator.put(`/admin/imports/${importId}/batches/0`, {
    rows: [{ row: 2, sku: product.sku, unitPricePence: 2000 }],
  });

  await api.db.transaction(async (uncommitted) => {
    expect(await finishImport(uncommitted, importId, { rows: 1 })).toMatchObject({
      applied: true,
      changed: 1,
    });
    const lines = [{ productId: product.id, qty: 1, unitPricePence: 1000 }];
    await customer.put('/basket', basketChange(lines, api.clock.now()));
    const order = {
      idempotencyKey: randomUUID(),
      fulfilment: 'collect',
      slotId: slot.id,
      lines,
      totalPence: 1000,
    };
    expect((await customer.post('/orders', order)).status).toBe(201);
  });
  expect((await customer.get(`/products/${product.id}`)).body.unitPricePence).toBe(2000);
});

it('adds a product and its category once when several imports list it together', async () => {
  const row = { sku: 'RACE', name: 'Oats', category: ['Cereal'], unitPricePence: 100, vatRate: 0 };
  const summaries = await Promise.all(Array.from({ length: 5 }, () => operator.importRows([row])));
  expect(summaries.map(({ added }) => added).sort()).toEqual([0, 0, 0, 0, 1]);
  expect(summaries.flatMap(({ newCategories }) => newCategories)).toEqual(['Cereal']);
});
