import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { closureSchema, slotTemplatesSchema, type SlotTemplate } from '@/domain/wire/adminBranches';
import { daySchema, idParamsSchema } from '@/domain/wire/common';
import type { Context, Routes } from '../../context';
import type { Database } from '../../db/database';
import { branches, closures, slotTemplates } from '../../db/schema/branches';
import { orders } from '../../db/schema/orders';
import { found } from '../../errors';
import { generateSlots } from '../branches/slots';
import { isOpenAndPaid, slotIsOn } from './orderFilters';

const selectBranch = (db: Database, id: string) =>
  db.select({ id: branches.id }).from(branches).where(eq(branches.id, id));

/** Makes a change to a branch's timetable and brings its slots into line, together. */
const replan = ({ db, now }: Context, branchId: string, change: (tx: Database) => Promise<unknown>) =>
  db.transaction(async (tx) => {
    found((await selectBranch(tx, branchId).for('no key update'))[0], 'branch');
    await change(tx);
    await generateSlots(tx, now(), branchId);
  });

async function readTemplates(db: Database, id: string) {
  found((await selectBranch(db, id))[0], 'branch');
  const rows = await db
    .select()
    .from(slotTemplates)
    .where(eq(slotTemplates.branchId, id))
    .orderBy(slotTemplates.fulfilment, slotTemplates.starts, slotTemplates.weekday);
  const alike = new Map<string, SlotTemplate>();
  for (const { branchId, weekday, ...slot } of rows) {
    const key = JSON.stringify(slot);
    alike.set(key, { ...slot, weekdays: [...(alike.get(key)?.weekdays ?? []), weekday] });
  }
  return { items: [...alike.values()] };
}

export const slotRoutes: Routes = (api, context) => {
  const { db } = context;
  const templates = { params: idParamsSchema, response: { 200: slotTemplatesSchema } };
  const closureParams = idParamsSchema.extend({ day: daySchema });

  api.get(
    '/branches/:id/slot-templates',
    { schema: { ...templates, summary: "Read a branch's weekly slots" } },
    ({ params }) => readTemplates(db, params.id),
  );

  api.put(
    '/branches/:id/slot-templates',
    {
      schema: {
        ...templates,
        summary: "Replace a branch's weekly slots",
        description: 'Orders already placed keep their slots.',
        body: slotTemplatesSchema,
      },
    },
    async ({ params: { id: branchId }, body }) => {
      const rows = body.items.flatMap(({ weekdays, ...slot }) =>
        weekdays.map((weekday) => ({ ...slot, branchId, weekday })),
      );
      await replan(context, branchId, async (tx) => {
        await tx.delete(slotTemplates).where(eq(slotTemplates.branchId, branchId));
        if (rows.length > 0) await tx.insert(slotTemplates).values(rows);
      });
      return readTemplates(db, branchId);
    },
  );

  api.put(
    '/branches/:id/closures/:day',
    {
      schema: {
        summary: 'Close a branch for a day, and withdraw its slots',
        params: closureParams,
        body: closureSchema,
        response: {
          200: z.object({
            bookedOrderNumbers: z
              .array(z.string())
              .describe('Paid orders for that day, which stand until you cancel them'),
          }),
        },
      },
    },
    async ({ params: { id: branchId, day }, body }) => {
      await replan(context, branchId, (tx) =>
        tx
          .insert(closures)
          .values({ branchId, day, ...body })
          .onConflictDoUpdate({ target: [closures.branchId, closures.day], set: body }),
      );
      const booked = await db
        .select({ number: orders.number })
        .from(orders)
        .where(and(eq(orders.branchId, branchId), slotIsOn(day), isOpenAndPaid))
        .orderBy(orders.number);
      return { bookedOrderNumbers: booked.map(({ number }) => String(number)) };
    },
  );

  api.delete(
    '/branches/:id/closures/:day',
    { schema: { summary: 'Open a branch again on a day', params: closureParams } },
    async ({ params: { id: branchId, day } }, reply) => {
      await replan(context, branchId, (tx) =>
        tx.delete(closures).where(and(eq(closures.branchId, branchId), eq(closures.day, day))),
      );
      return reply.code(204).send();
    },
  );
};
