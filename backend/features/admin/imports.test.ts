import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { DAY_MS } from '@/domain/londonTime';
import { categories, products } from '../../db/schema/catalogue';
import { importBatches } from '../../db/schema/operators';
import { readPriceList } from '../../priceList/read';
import { exportHeader, exportRows } from '../../priceList/write';
import { startTestApi } from '../../testing/api';
import { addProduct } from '../../testing/fixtures';
import { newOperator } from './testing/operator';

const api = await startTestApi();
const operator = await newOperator(api);
const stored = async (sku) => (await api.db.select().from(products).where(eq(products.sku, sku)))[0];
const everything = async () => [
  await api.db.select().from(products).orderBy(products.sku),
  await api.db.select().from(categories).orderBy(categories.id),
];
const fresh = (sku, fields = {}) => ({ sku, name: `New ${sku}`, unitPricePence: 500, vatRate: 0, ...fields });

it('adds products and their categories, matching category names in any case', async () => {
  const summary = await operator.importRows([
    fresh('0017', { category: ['Chilled', 'Cheese'], allergens: ['Milk'], gtin: '5060123456789' }),
    fresh('A2', { category: ['CHILLED', 'cheese'], gtin: '5060123456789' }),
    fresh('A3'),
  ]);
  expect(summary).toMatchObject({
    applied: true,
    added: 3,
    newCategories: ['Chilled', 'Chilled > Cheese', 'Uncategorised'],
  });
  expect(await stored('0017')).toMatchObject({
    allergens: ['Milk'],
    categoryId: (await stored('A2')).categoryId,
  });
  expect(await stored('A3')).toMatchObject({ allergens: null, stockState: 'in_stock', active: true });
});

it('changes only what is listed, and sends devices only the rows that changed', async () => {
  const same = await addProduct(api.db);
  const dearer = await addProduct(api.db, { gtin: '12345670', allergens: [], active: false });
  const summary = await operator.importRows([
    { sku: same.sku, unitPricePence: 1000 },
    { sku: dearer.sku, unitPricePence: 1100, gtin: null },
  ]);
  expect(summary).toMatchObject({
    changed: 1,
    unchanged: 1,
    changesByField: { unitPricePence: 1, gtin: 1 },
    newCategories: [],
  });
  expect(await stored(same.sku)).toEqual(same);
  expect(await stored(dearer.sku)).toEqual({
    ...dearer,
    unitPricePence: 1100,
    gtin: null,
    version: dearer.version + 1,
  });
});

it('flags moves over 30% in a dry run, which changes nothing', async () => {
  const rows = [];
  for (const unitPricePence of [1300, 1301, 700, 100])
    rows.push({ sku: (await addProduct(api.db)).sku, unitPricePence });
  const before = await everything();
  const summary = await operator.importRows([...rows, fresh('DRY', { category: ['Dry'] })], { dryRun: true });
  expect(summary).toMatchObject({ applied: false, added: 1, changed: 4, newCategories: ['Dry'] });
  expect(summary.largeMoves.map(({ nowPence }) => nowPence)).toEqual([100, 1301]);
  expect(await everything()).toEqual(before);
});

it('applies nothing while any row is wrong, or the rest when told to skip', async () => {
  await addProduct(api.db, { sku: '0042' });
  const rows = [
    fresh('GOOD'),
    { sku: 'UNKNOWN', unitPricePence: 100, category: ['Never made'] },
    fresh('42'),
    fresh('TWICE'),
    fresh('TWICE'),
    fresh('PANEL', { nutrientRef: 999 }),
  ];
  const before = await everything();
  const refused = await operator.importRows(rows);
  expect(refused.problems.map(({ row, cause }) => `${row} ${cause}`)).toEqual([
    expect.stringMatching(/^3 .*needs: name, vat/),
    expect.stringMatching(/^4 .*known SKU "0042"/),
    expect.stringMatching(/^5 .*more than one row/),
    expect.stringMatching(/^6 .*more than one row/),
    '7 there is no nutrient panel 999',
  ]);
  expect(await everything()).toEqual(before);

  const skipped = await operator.importRows(rows, { skipInvalid: true });
  expect(skipped).toMatchObject({ applied: true, added: 1, newCategories: [], problems: refused.problems });
  expect(await stored('GOOD')).toBeDefined();
  expect(await stored('42')).toBeUndefined();
});

it('gives the fallback VAT rate to new products only', async () => {
  const { sku } = await addProduct(api.db);
  await operator.importRows([{ sku }, fresh('NO-VAT', { vatRate: undefined })], { vatRate: 0.2 });
  expect([(await stored(sku)).vatRate, (await stored('NO-VAT')).vatRate]).toEqual([0, 0.2]);
});

it('refuses an upload with a part missing, and clears it away a day later', async () => {
  const path = `/admin/imports/${randomUUID()}`;
  await operator.put(`${path}/batches/0`, { rows: [{ row: 2, ...fresh('HALF') }] });
  expect((await operator.post(path, { rows: 2 })).body.code).toBe('import_incomplete');
  expect(await stored('HALF')).toBeUndefined();
  api.clock.advance(DAY_MS + 1);
  await api.runJobs('clear-abandoned-imports');
  expect(await api.db.$count(importBatches)).toBe(0);
});

it('imports its own export as no change', async () => {
  await addProduct(api.db, { name: '=SUM(A1)', ingredients: 'Salt,\n"water"', allergens: [], vatRate: 0.05 });
  const before = await everything();
  const { items } = (await operator.get('/admin/price-list')).body;
  const { rows } = await readPriceList('range.csv', Buffer.from(exportHeader() + exportRows(items)));
  expect(await operator.importRows(rows)).toMatchObject({
    added: 0,
    changed: 0,
    unchanged: before[0].length,
  });
  expect(await everything()).toEqual(before);
});
