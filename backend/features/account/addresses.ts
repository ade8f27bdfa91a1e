import { randomUUID } from 'node:crypto';
import { and, desc, eq } from 'drizzle-orm';
import { MAX_ADDRESSES } from '@/domain/limits';
import { addressInputSchema, addressSchema, type AddressInput } from '@/domain/wire/account';
import { idParamsSchema, listOf } from '@/domain/wire/common';
import type { Routes } from '../../context';
import type { Database } from '../../db/database';
import { addresses } from '../../db/schema/customers';
import { conflict, found } from '../../errors';
import { lockCustomer } from './customers';

const listAddresses = (db: Database, customerId: string) =>
  db
    .select()
    .from(addresses)
    .where(eq(addresses.customerId, customerId))
    .orderBy(desc(addresses.isDefault), addresses.label, addresses.id);

/** Runs one change, after which exactly one address is the default if there are any. */
function changeAddresses<Result>(
  db: Database,
  customerId: string,
  change: (tx: Database) => Promise<Result>,
) {
  return db.transaction(async (tx) => {
    await lockCustomer(tx, customerId);
    const result = await change(tx);
    const all = await listAddresses(tx, customerId);
    if (all.length > MAX_ADDRESSES)
      throw conflict('limit', `An account holds ${MAX_ADDRESSES} addresses. Remove one first`);
    const [first] = all;
    if (first && !first.isDefault)
      await tx.update(addresses).set({ isDefault: true }).where(eq(addresses.id, first.id));
    return result;
  });
}

async function saveAddress(db: Database, customerId: string, id: string, input: AddressInput) {
  const own = eq(addresses.customerId, customerId);
  const fields = { ...input, line2: input.line2 || null };
  await changeAddresses(db, customerId, async (tx) => {
    if (input.isDefault) await tx.update(addresses).set({ isDefault: false }).where(own);
    const [saved] = await tx
      .insert(addresses)
      .values({ ...fields, id, customerId })
      .onConflictDoUpdate({ target: addresses.id, set: fields, setWhere: own })
      .returning();
    found(saved, 'address');
  });
  const [address] = await db.select().from(addresses).where(eq(addresses.id, id));
  return found(address, 'address');
}

export const addressRoutes: Routes = (api, { db }) => {
  api.get(
    '/addresses',
    {
      schema: {
        summary: 'List delivery addresses, the default first',
        response: { 200: listOf(addressSchema) },
      },
    },
    async (request) => ({ items: await listAddresses(db, request.customerId) }),
  );

  const saving = { body: addressInputSchema, response: { 200: addressSchema } };
  api.post('/addresses', { schema: { summary: 'Add an address', ...saving } }, ({ customerId, body }) =>
    saveAddress(db, customerId, randomUUID(), body),
  );

  api.put(
    '/addresses/:id',
    {
      schema: {
        summary: 'Change an address, or add it under this id, which is safe to repeat',
        params: idParamsSchema,
        ...saving,
      },
    },
    ({ customerId, params, body }) => saveAddress(db, customerId, params.id, body),
  );

  api.delete(
    '/addresses/:id',
    { schema: { summary: 'Remove an address', params: idParamsSchema } },
    async ({ customerId, params }, reply) => {
      const [removed] = await changeAddresses(db, customerId, (tx) =>
        tx
          .delete(addresses)
          .where(and(eq(addresses.id, params.id), eq(addresses.customerId, customerId)))
          .returning(),
      );
      found(removed, 'address');
      return reply.code(204).send();
    },
  );
};
