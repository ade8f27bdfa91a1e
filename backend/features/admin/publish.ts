import type { Database } from '../../db/database';
import { nextCatalogueVersion } from '../catalogue/version';

/** Changes the catalogue so that devices notice. Changes take turns, so `change` can check and then write. */
export const publish = <Result>(db: Database, change: (tx: Database, version: number) => Promise<Result>) =>
  db.transaction(async (tx) => change(tx, await nextCatalogueVersion(tx)));
