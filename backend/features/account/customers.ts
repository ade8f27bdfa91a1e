import { eq } from 'drizzle-orm';
import type { Customer, CustomerChange } from '@/domain/wire/account';
import type { Context } from '../../context';
import { onlyRow, statement, type Database } from '../../db/database';
import { branches } from '../../db/schema/branches';
import { customers } from '../../db/schema/customers';
import { found, unauthorised } from '../../errors';

type CustomerRow = typeof customers.$inferSelect;

const toCustomer = ({ authSubject, createdAt, deletionRequestedAt, ...rest }: CustomerRow): Customer => ({
  ...rest,
  email: authSubject,
  createdAt: createdAt.toISOString(),
});

export async function readCustomer(db: Database, id: string): Promise<Customer> {
  return toCustomer(onlyRow(await db.select().from(customers).where(eq(customers.id, id))));
}

/** Finds the account, or starts one. */
export async function customerWithEmail({ db, now }: Context, email: string): Promise<Customer> {
  const rows = await db
    .insert(customers)
    .values({ authSubject: email, createdAt: now() })
    .onConflictDoUpdate({ target: customers.authSubject, set: { authSubject: email } })
    .returning();
  return toCustomer(onlyRow(rows));
}

const selectForChange = statement(
  'lock_customer',
  'select id from customers where id = $1 and deletion_requested_at is null for no key update',
);

/** Makes this customer's other changes wait for the transaction, and refuses one that lost a race with deletion. */
export async function lockCustomer(tx: Database, id: string): Promise<void> {
  const [customer] = await selectForChange(tx, id);
  if (!customer) throw unauthorised();
}

export function changeCustomer(db: Database, id: string, change: CustomerChange): Promise<Customer> {
  return db.transaction(async (tx) => {
    await lockCustomer(tx, id);
    if (change.defaultBranchId) {
      const [branch] = await tx.select().from(branches).where(eq(branches.id, change.defaultBranchId));
      found(branch, 'branch');
    }
    if (Object.keys(change).length > 0) await tx.update(customers).set(change).where(eq(customers.id, id));
    return readCustomer(tx, id);
  });
}
