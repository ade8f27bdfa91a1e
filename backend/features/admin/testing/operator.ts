import { randomUUID } from 'node:crypto';
import { createOperatorKey } from '../keys';

/** A client with a key of its own, whose paths start after /api. */
export async function newOperator(api, name = `operator ${randomUUID()}`) {
  const key = await createOperatorKey(api.db, name);
  const client = api.clientFor(key);

  async function importRows(listed, options = {}) {
    const path = `/admin/imports/${randomUUID()}`;
    await client.put(`${path}/batches/0`, { rows: listed.map((fields, at) => ({ row: at + 2, ...fields })) });
    return (await client.post(path, { rows: listed.length, ...options })).body;
  }
  return { ...client, key, name, importRows };
}
