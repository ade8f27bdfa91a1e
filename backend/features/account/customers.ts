import { and, eq, isNull } from 'drizzle-orm';
import type { Customer, CustomerChange } from '@/domain/wire/account';
import type { Context } from '../../context';
import { onlyRow, type Database } from '../../db/database';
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

/** Makes this customer's other changes wait for the transaction, and refuses one that lost a race with deletion. */
export async function lockCustomer(tx: Database, id: string): Promise<CustomerRow> {
  const [customer] = await tx
    .select()
    .from(customers)
    .where(and(eq(customers.id, id), isNull(customers.deletionRequestedAt)))
    .for('no key update');
  if (!customer) throw unauthorised();
  return customer;
}

export function changeCustomer(db: Database, id: string, change: CustomerChange): Promise<Customer> {
  return db.transaction(async (tx) => {
    const customer = await lockCustomer(tx, id);
    if (change.defaultBranchId) {
      const [branch] = await tx.select().from(branches).where(eq(branches.id, change.defaultBranchId));
      found(branch, 'branch');
    }
    const changed = { ...customer, ...change };
    await tx.update(customers).set(changed).where(eq(customers.id, id));
    return toCustomer(changed);
  });
}
