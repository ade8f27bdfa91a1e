import { eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import { formatPence } from '@/domain/money';
import { newPromotionSchema, type NewPromotion } from '@/domain/wire/adminCatalogue';
import { promotionSchema } from '@/domain/wire/catalogue';
import { idParamsSchema, idSchema, listOf } from '@/domain/wire/common';
import type { Routes } from '../../context';
import { onlyRow, type Database } from '../../db/database';
import { promotions } from '../../db/schema/catalogue';
import { badRequest, found } from '../../errors';
import { toPromotion } from '../catalogue/promotions';
import { readProduct } from './products';
import { publish } from './publish';

function toColumns<Terms extends NewPromotion>(terms: Terms) {
  const startsAt = new Date(terms.startsAt);
  const endsAt = new Date(terms.endsAt);
  if (endsAt <= startsAt) throw badRequest('invalid', 'endsAt: A promotion must end after it starts');
  return { ...terms, startsAt, endsAt };
}

async function checkPrice(tx: Database, { productId, promoPricePence }: NewPromotion) {
  const { unitPricePence } = await readProduct(tx, productId);
  if (promoPricePence < unitPricePence) return;
  throw badRequest(
    'invalid',
    `promoPricePence: It must be below the list price of ${formatPence(unitPricePence)}`,
  );
}

export const promotionRoutes: Routes = (api, { db, now }) => {
  api.get(
    '/promotions',
    {
      schema: {
        summary: 'List live and coming promotions, or all that one product has had',
        querystring: z.strictObject({ productId: idSchema.optional() }),
        response: { 200: listOf(promotionSchema) },
      },
    },
    async ({ query: { productId } }) => {
      const wanted = productId ? eq(promotions.productId, productId) : gt(promotions.endsAt, now());
      return {
        items: (await db.select().from(promotions).where(wanted).orderBy(promotions.startsAt)).map(
          toPromotion,
        ),
      };
    },
  );

  api.post(
    '/promotions',
    { schema: { summary: 'Add a promotion', body: newPromotionSchema, response: { 201: promotionSchema } } },
    async ({ body }, reply) => {
      const added = await publish(db, async (tx) => {
        await checkPrice(tx, body);
        return onlyRow(await tx.insert(promotions).values(toColumns(body)).returning());
      });
      return reply.code(201).send(toPromotion(added));
    },
  );

  api.patch(
    '/promotions/:id',
    {
      schema: {
        summary: 'Change a promotion, or end it early',
        params: idParamsSchema,
        body: newPromotionSchema.omit({ productId: true }).partial(),
        response: { 200: promotionSchema },
      },
    },
    ({ params, body }) =>
      publish(db, async (tx) => {
        const it = eq(promotions.id, params.id);
        const [current] = await tx.select().from(promotions).where(it);
        const terms = { ...toPromotion(found(current, 'promotion')), ...body };
        if (body.promoPricePence) await checkPrice(tx, terms);
        return toPromotion(onlyRow(await tx.update(promotions).set(toColumns(terms)).where(it).returning()));
      }),
  );

  api.delete(
    '/promotions/:id',
    { schema: { summary: 'Withdraw a promotion', params: idParamsSchema } },
    async (request, reply) => {
      request.changeOutcome = await publish(db, async (tx) => {
        const [removed] = await tx.delete(promotions).where(eq(promotions.id, request.params.id)).returning();
        return { was: found(removed, 'promotion') };
      });
      return reply.code(204).send();
    },
  );
};
