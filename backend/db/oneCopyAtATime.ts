import type { Pool, PoolClient } from 'pg';

/** For changes to the schema, over which copies of the server that start together would otherwise deadlock. */
export async function oneCopyAtATime(pool: Pool, change: (client: PoolClient) => Promise<void>) {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('larder migrations'))`);
    await change(client);
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
