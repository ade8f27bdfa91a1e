import { idParamsSchema, listOf } from '@/domain/wire/common';
import { newSavedBasketSchema, savedBasketChangeSchema, savedBasketSchema } from '@/domain/wire/savedBaskets';
import type { Feature } from '../../context';
import { changeSavedBasket, deleteSavedBasket, listSavedBaskets, saveBasket } from './savedBaskets';

export const savedBasketsFeature: Feature = {
  customerRoutes(api, { db, now }) {
    api.get(
      '/baskets/saved',
      {
        schema: {
          summary: 'Saved baskets with their lines',
          response: { 200: listOf(savedBasketSchema) },
        },
      },
      async (request) => ({ items: await listSavedBaskets(db, request.customerId) }),
    );

    api.post(
      '/baskets/saved',
      {
        schema: {
          summary: 'Save a basket under a name',
          description: 'Refused with a 409 of `name_taken` or `limit_reached`.',
          body: newSavedBasketSchema,
          response: { 201: savedBasketSchema },
        },
      },
      async (request, reply) =>
        reply.code(201).send(await saveBasket(db, request.customerId, request.body, now())),
    );

    api.patch(
      '/baskets/saved/:id',
      {
        schema: {
          summary: 'Rename a saved basket, replace its lines or note its use',
          params: idParamsSchema,
          body: savedBasketChangeSchema,
          response: { 200: savedBasketSchema },
        },
      },
      (request) => changeSavedBasket(db, request.customerId, request.params.id, request.body, now()),
    );

    api.delete(
      '/baskets/saved/:id',
      { schema: { summary: 'Delete a saved basket', params: idParamsSchema } },
      async (request, reply) => {
        await deleteSavedBasket(db, request.customerId, request.params.id);
        return reply.code(204).send();
      },
    );
  },
};
