import { createHash } from 'node:crypto';

/** Tells a repeat from another request under the same key. Parsing has already put the fields in one order. */
export const requestHash = (parsedBody: object) =>
  createHash('sha256').update(JSON.stringify(parsedBody)).digest('base64url');
