import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { branches, slotTemplates } from '../db/schema/branches';
import { categories, products, promotions } from '../db/schema/catalogue';
import { addresses, customers } from '../db/schema/customers';
import { generateSlots } from '../features/branches/slots';
import { nextCatalogueVersion } from '../features/catalogue/version';

const unique = () => randomUUID().slice(0, 8);
const WEEK = [1, 2, 3, 4, 5, 6, 7];

const insertOne = async (db, table, values) => (await db.insert(table).values(values).returning())[0];

export const addCategory = (db, fields = {}) =>
  insertOne(db, categories, { name: `Aisle ${unique()}`, ...fields });

/** One product for each set of fields: £10.00, no VAT, in stock unless they say otherwise. */
export function addProducts(db, fieldsOfEach) {
  return db.transaction(async (tx) => {
    const version = await nextCatalogueVersion(tx);
    const category = (await tx.select().from(categories).limit(1))[0] ?? (await addCategory(tx));
    const rows = fieldsOfEach.map((fields) => ({
      sku: unique(),
      name: `Product ${unique()}`,
      categoryId: category.id,
      packSize: 'Case of 6',
      unitPricePence: 1000,
      vatRate: 0,
      storage: 'Ambient',
      version,
      ...fields,
    }));
    return tx.insert(products).values(rows).returning();
  });
}

export const addProduct = async (db, fields = {}) => (await addProducts(db, [fields]))[0];

export function changeProduct(db, id, fields) {
  return db.transaction(async (tx) => {
    const version = await nextCatalogueVersion(tx);
    await tx
      .update(products)
      .set({ ...fields, version })
      .where(sql`${products.id} = ${id}`);
  });
}

/** Live from 2020 to 2100 unless `fields` give other dates. */
export function addPromotion(db, productId, promoPricePence, fields = {}) {
  return db.transaction(async (tx) => {
    await nextCatalogueVersion(tx);
    const always = { startsAt: new Date('2020-01-01'), endsAt: new Date('2100-01-01') };
    return insertOne(tx, promotions, { productId, promoPricePence, ...always, ...fields });
  });
}

/** Delivers to the E postcode area, with slots at 06:00 and 08:00 every day for both kinds of fulfilment. */
export async function addBranch({ db, now }, { capacity = 100, ...fields } = {}) {
  const hours = WEEK.map((weekday) => ({ weekday, opens: '06:00', closes: '18:00', closed: false }));
  const branch = await insertOne(db, branches, {
    name: `Branch ${unique()}`,
    address: '1 Depot Road, London',
    postcode: 'E3 3LT',
    lat: 51.52,
    lng: -0.02,
    phone: '020 7946 0100',
    hours,
    telesalesHours: hours,
    deliveryPostcodePrefixes: ['E'],
    ...fields,
  });
  const times = [
    { starts: '06:00', ends: '08:00' },
    { starts: '08:00', ends: '10:00' },
  ];
  const templates = ['collect', 'deliver'].flatMap((fulfilment) =>
    WEEK.flatMap((weekday) =>
      times.map((time) => ({ branchId: branch.id, fulfilment, weekday, capacity, ...time })),
    ),
  );
  await db.insert(slotTemplates).values(templates);
  await generateSlots(db, now(), branch.id);
  return branch;
}

export const addCustomer = (db, fields = {}) =>
  insertOne(db, customers, {
    authSubject: `${unique()}@example.com`,
    businessName: 'Test Kitchen',
    businessType: 'restaurant',
    postcode: 'E1 4AB',
    phone: '020 7946 0123',
    createdAt: new Date('2026-01-01'),
    ...fields,
  });

export const addAddress = (db, customerId, fields = {}) =>
  insertOne(db, addresses, {
    customerId,
    label: 'Kitchen door',
    line1: '12 Market Row',
    town: 'London',
    postcode: 'E1 4AB',
    ...fields,
  });

/** Every row of every table, the job queue's included, as one text to search. */
export async function everythingStored(db) {
  const { rows: tables } = await db.execute(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  let text = '';
  for (const { name } of tables) {
    const { rows } = await db.execute(sql.raw(`select t::text as line from ${name} t`));
    text += rows.map(({ line }) => `${name} ${line}\n`).join('');
  }
  return text;
}
