import { sql } from 'drizzle-orm';
import { onlyRow, type Database } from '../../db/database';
import { catalogueVersions } from '../../db/schema/catalogue';

/**
 * Call first in every transaction that changes the catalogue, and stamp changed products with the result.
 * Its row lock makes versions commit in order, so a device that has seen one has missed none before it.
 */
export async function nextCatalogueVersion(tx: Database): Promise<number> {
  const rows = await tx
    .insert(catalogueVersions)
    .values({ id: 1, version: 1 })
    .onConflictDoUpdate({ target: catalogueVersions.id, set: { version: sql`${catalogueVersions.version} + 1` } })
    .returning();
  return onlyRow(rows).version;
}
