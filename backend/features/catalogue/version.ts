import { sql } from 'drizzle-orm';
import { onlyRow, type Database } from '../../db/database';
import { catalogueVersions } from '../../db/schema/catalogue';

/**
 * Call first in every transaction that changes the catalogue, and stamp changed products with the result.
 * Its lock makes versions commit in order, so a device that has seen one has missed none before it.
 */
export async function nextCatalogueVersion(tx: Database): Promise<number> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('catalogue_versions'))`);
  const rows = await tx
    .insert(catalogueVersions)
    .values({ version: sql`(select coalesce(max(version), 0) + 1 from catalogue_versions)` })
    .returning();
  return onlyRow(rows).version;
}
