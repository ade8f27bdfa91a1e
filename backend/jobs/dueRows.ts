import type { Context, Job } from '../context';
import { statement } from '../db/database';

const BATCH_SIZE = 10;
const RUN_BUDGET_MS = 3000;

interface DueRows<Id> {
  name: string;
  everySeconds: number;
  /** Has `id` and `due_at` columns. */
  table: string;
  /** How long a claimed row is left alone. It comes round again unless `work` clears its `due_at`. */
  retryMs: number;
  work: (context: Context, id: Id) => Promise<unknown>;
}

/** A job that works through a table's due rows. Servers claim different rows, and a crash only delays them. */
export function dueRowsJob<Id>({ name, everySeconds, table, retryMs, work }: DueRows<Id>): Job {
  const claim = statement<{ id: Id }>(
    `claim_${table}`,
    `update ${table} set due_at = $2 where id = any(array(
       select id from ${table} where due_at <= $1 order by due_at, id limit ${BATCH_SIZE} for no key update skip locked
     )) returning id`,
  );

  async function run(context: Context) {
    const deadline = performance.now() + RUN_BUDGET_MS;
    for (let more = true; more && performance.now() < deadline;) {
      const now = context.now();
      const rows = await claim(context.db, now, new Date(now.getTime() + retryMs));
      const results = await Promise.allSettled(rows.map(({ id }) => work(context, id)));
      const failures = results.filter((result) => result.status === 'rejected');
      for (const { reason } of failures) context.log.warn({ err: reason, job: name }, 'will try again');
      // A whole batch of failures means an outage, which more calls would not help.
      more = rows.length === BATCH_SIZE && failures.length < BATCH_SIZE;
    }
  }

  return { name, everySeconds, run };
}
