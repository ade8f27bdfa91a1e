import { z } from 'zod';
import { idParamsSchema, listOf } from '@/domain/wire/common';
import { orderSchema } from '@/domain/wire/orders';
import {
  cardSetupRequestSchema,
  cardSetupResultSchema,
  cardSetupSchema,
  chargeSchema,
  paymentRefusalSchema,
  processorIdSchema,
  savedCardSchema,
} from '@/domain/wire/payments';
import type { Routes } from '../../context';
import { listCards, removeCard } from './cards';
import { chargeOrder } from './charge';
import { enteredCard, startSetup } from './setups';

export const paymentRoutes: Routes = (api, context) => {
  api.post(
    '/payments/setup',
    {
      schema: {
        summary: "Get the address of the processor's page for entering a card",
        body: cardSetupRequestSchema.nullish(),
        response: { 200: cardSetupSchema },
      },
    },
    ({ customerId, body }) => startSetup(context, customerId, body?.returnUrl),
  );

  api.get(
    '/payments/setup/:id',
    {
      schema: {
        summary: 'See whether a card has been entered, and get its token',
        params: z.object({ id: processorIdSchema }),
        response: { 200: cardSetupResultSchema },
      },
    },
    async ({ customerId, params }) => {
      const card = await enteredCard(context, customerId, params.id);
      return { card: card && { ...card, token: params.id } };
    },
  );

  api.post(
    '/payments/charge',
    {
      schema: {
        summary: 'Pay for an order. A decline is a 200, with the order as payment_failed',
        body: chargeSchema,
        response: { 200: orderSchema, 409: paymentRefusalSchema },
      },
    },
    ({ customerId, body }) => chargeOrder(context, customerId, body.orderId, body),
  );

  api.get(
    '/payments/cards',
    {
      schema: {
        summary: 'List saved cards, the last used first',
        response: { 200: listOf(savedCardSchema) },
      },
    },
    async ({ customerId }) => ({ items: await listCards(context.db, customerId) }),
  );

  api.delete(
    '/payments/cards/:id',
    { schema: { summary: 'Remove a saved card, here and at the processor', params: idParamsSchema } },
    async ({ customerId, params }, reply) => {
      await removeCard(context, customerId, params.id);
      return reply.code(204).send();
    },
  );
};
