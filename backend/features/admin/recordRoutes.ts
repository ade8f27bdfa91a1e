import { and, desc, eq, getTableColumns, gte, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { londonInstant } from '@/domain/londonTime';
import { deletionRequestSchema, loggedChangeSchema, serialPageSchema } from '@/domain/wire/adminOrders';
import { daySchema, listOf } from '@/domain/wire/common';
import type { Routes } from '../../context';
import { customers } from '../../db/schema/customers';
import { operatorChanges, operatorKeys } from '../../db/schema/operators';
import { orders } from '../../db/schema/orders';
import { isOpenAndPaid } from './orderFilters';
import { pageOf } from '../../http/paging';

export const recordRoutes: Routes = (api, { db }) => {
  api.get(
    '/deletion-requests',
    {
      schema: {
        summary: 'List the accounts whose owners had their data deleted, newest first',
        querystring: z.strictObject({ since: daySchema.optional() }),
        response: { 200: listOf(deletionRequestSchema) },
      },
    },
    async ({ query: { since } }) => {
      const rows = await db
        .select({
          customerId: customers.id,
          requestedAt: sql`${customers.deletionRequestedAt}`.mapWith((text) => new Date(text).toISOString()),
          openOrderNumbers: sql<
            string[]
          >`array_remove(array_agg(${orders.number}::text order by ${orders.number}), null)`,
        })
        .from(customers)
        .leftJoin(orders, and(eq(orders.customerId, customers.id), isOpenAndPaid))
        .where(gte(customers.deletionRequestedAt, new Date(since ? londonInstant(since) : 0)))
        .groupBy(customers.id)
        .orderBy(desc(customers.deletionRequestedAt));
      return { items: rows };
    },
  );

  api.get(
    '/changes',
    {
      schema: {
        summary: 'List what each operator key has changed, newest first',
        querystring: serialPageSchema,
        response: { 200: listOf(loggedChangeSchema) },
      },
    },
    async ({ query: { limit, cursor } }) => {
      const rows = await db
        .select({ ...getTableColumns(operatorChanges), keyName: operatorKeys.name })
        .from(operatorChanges)
        .innerJoin(operatorKeys, eq(operatorKeys.id, operatorChanges.keyId))
        .where(cursor ? lt(operatorChanges.id, cursor) : undefined)
        .orderBy(desc(operatorChanges.id))
        .limit(limit + 1);
      const changes = rows.map((row) => ({
        ...row,
        at: row.at.toISOString(),
        request: JSON.parse(row.request ?? 'null'),
      }));
      return pageOf(changes, limit, (last) => last.id);
    },
  );
};
