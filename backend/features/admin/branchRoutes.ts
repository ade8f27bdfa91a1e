import { eq } from 'drizzle-orm';
import { newBranchSchema } from '@/domain/wire/adminBranches';
import { branchSchema } from '@/domain/wire/branches';
import { idParamsSchema, listOf } from '@/domain/wire/common';
import type { Routes } from '../../context';
import { onlyRow } from '../../db/database';
import { branches } from '../../db/schema/branches';
import { found } from '../../errors';
import { listBranches } from '../branches/branches';

export const branchRoutes: Routes = (api, { db, now }) => {
  api.get(
    '/branches',
    {
      schema: {
        summary: 'List branches, with their coming closures',
        response: { 200: listOf(branchSchema) },
      },
    },
    async () => ({ items: await listBranches(db, now()) }),
  );

  api.post(
    '/branches',
    { schema: { summary: 'Add a branch', body: newBranchSchema, response: { 201: branchSchema } } },
    async ({ body }, reply) => {
      const branch = onlyRow(await db.insert(branches).values(body).returning());
      return reply.code(201).send({ ...branch, closures: [] });
    },
  );

  api.patch(
    '/branches/:id',
    {
      schema: {
        summary: "Change a branch's hours, delivery area or details",
        params: idParamsSchema,
        body: newBranchSchema.partial(),
        response: { 200: branchSchema },
      },
    },
    async ({ params: { id }, body }) => {
      if (Object.keys(body).length > 0) await db.update(branches).set(body).where(eq(branches.id, id));
      return found(
        (await listBranches(db, now())).find((branch) => branch.id === id),
        'branch',
      );
    },
  );
};
