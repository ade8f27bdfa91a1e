import { z } from 'zod';
import type { PublishedRow } from '@/domain/wire/catalogue';
import { idSchema } from '@/domain/wire/common';
import { statement, type Database } from '../../db/database';
import { decodeCursor, encodeCursor } from './cursor';
import { BEFORE_EVERY_ID, ROW_COLUMNS } from './products';

/** Small enough to arrive on poor signal before the timeout, and to be shelved within a frame or two. */
const PAGE = 1000;

const placeSchema = z.object({
  version: z.int().min(0),
  stamp: z.string(),
  /** Present part of the way through the products changed after `since`, up to `version`. */
  pass: z.object({ since: z.int().min(0), after: idSchema }).optional(),
});
type Place = z.infer<typeof placeSchema>;

const BEGINNING: Place = { version: 0, stamp: '' };

const selectVersions = statement<Place>(
  'catalogue_versions',
  `select version::float8 as version, stamp from catalogue_versions
   where version in ($1, (select max(version) from catalogue_versions)) order by version`,
);

// Unnamed, so that it is planned each time: a few changes want the version index, and many the primary key.
const selectChanged = statement<PublishedRow>(
  '',
  `select ${ROW_COLUMNS} from products p
   where p.version > $1 and p.version <= $2 and p.id > $3 order by p.id limit ${PAGE}`,
);

/**
 * The next products changed since the cursor, in id order. A pass covers a fixed span of versions, and
 * whatever commits during it has a later version, so the pass after it brings that.
 */
export async function readChanges(db: Database, cursor: string | undefined) {
  const given = cursor ? decodeCursor(placeSchema, cursor) : BEGINNING;
  const versions = await selectVersions(db, given.version);
  const latest = versions.at(-1) ?? BEGINNING;
  const reset = given.version > 0 && !versions.some(({ stamp }) => stamp === given.stamp);
  const from = reset ? BEGINNING : given;

  const { version, stamp } = from.pass ? from : latest;
  const { since, after } = from.pass ?? { since: from.version, after: BEFORE_EVERY_ID };
  const products = since < version ? await selectChanged(db, since, version, after) : [];
  const last = products[PAGE - 1];
  return {
    products,
    cursor: encodeCursor({ version, stamp, pass: last && { since, after: last.id } }),
    revision: latest.stamp,
    more: last !== undefined || version < latest.version,
    reset,
  };
}
