import { sql } from 'drizzle-orm';
import { generateProducts } from '@/bench/products';
import { addProducts } from '../../../testing/fixtures';

export async function addGeneratedProducts(db, count) {
  const fields = generateProducts(count).map((row) => ({
    sku: `G${row.sku}`,
    name: row.name,
    packSize: row.pack_size,
    ingredients: row.ingredients,
    unitPricePence: Math.round(Number(row.price) * 100),
  }));
  const added = [];
  while (fields.length > 0) added.push(...(await addProducts(db, fields.splice(0, 2000))));
  return added;
}

/** Gives a function that puts the products and their versions back as they are now, as restoring a backup does. */
export async function backUpProducts(db) {
  await db.execute(sql`drop table if exists products_backup`);
  await db.execute(sql`create table products_backup as select id, name, version from products`);
  const { rows } = await db.execute(sql`select max(version) as version from catalogue_versions`);
  return async () => {
    await db.execute(sql`delete from products where id not in (select id from products_backup)`);
    await db.execute(
      sql`update products p set name = b.name, version = b.version from products_backup b where b.id = p.id`,
    );
    await db.execute(sql`delete from catalogue_versions where version > ${rows[0].version}`);
  };
}
