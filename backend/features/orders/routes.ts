import { z } from 'zod';
import { idParamsSchema, listOf } from '@/domain/wire/common';
import {
  newOrderSchema,
  orderQuerySchema,
  orderRefusalSchema,
  orderSchema,
  orderSummarySchema,
} from '@/domain/wire/orders';
import { cardChoiceSchema, paymentRefusalSchema } from '@/domain/wire/payments';
import type { Routes } from '../../context';
import { chargeOrder } from '../payments/charge';
import { settleSoon } from '../payments/settle';
import { expireOrders, giveUpOrder } from './cancel';
import { isOverdue } from './move';
import { placeOrder } from './place';
import { listOrders, readOwnOrder } from './read';

const { address, lines, events, payment } = orderSchema.shape;
// One shape for both kinds of page: trying a union on each order would cost a summary page more than its query.
const listedOrderSchema = orderSummarySchema.extend(
  z.object({ address, lines, events, payment }).partial().shape,
);

export const orderRoutes: Routes = (api, context) => {
  const { db } = context;
  const change = { params: idParamsSchema, response: { 200: orderSchema, 409: paymentRefusalSchema } };

  api.post(
    '/orders',
    {
      schema: {
        summary: 'Place the basket as an order and hold its slot. A repeated key gives the same order',
        body: newOrderSchema,
        response: { 200: orderSchema, 201: orderSchema, 409: orderRefusalSchema },
      },
    },
    async ({ customerId, body }, reply) => {
      const { order, repeated } = await placeOrder(context, customerId, body);
      return reply.code(repeated ? 200 : 201).send(order);
    },
  );

  api.get(
    '/orders',
    {
      schema: {
        summary: 'List or search orders, newest first',
        querystring: orderQuerySchema,
        response: { 200: listOf(listedOrderSchema) },
      },
    },
    ({ customerId, query }) => listOrders(db, customerId, query),
  );

  api.get(
    '/orders/:id',
    {
      schema: {
        summary: 'Read an order, first asking the processor about a payment in flight',
        params: idParamsSchema,
        response: { 200: orderSchema },
      },
    },
    async ({ customerId, params }) => {
      const order = await readOwnOrder(db, customerId, params.id);
      const { state, payBy } = order.payment;
      if (state === 'confirming' || state === 'action_required') await settleSoon(context, order.id);
      else if (isOverdue({ status: order.status, payBy }, context.now()))
        await expireOrders(context, customerId);
      else return order;
      return readOwnOrder(db, customerId, order.id);
    },
  );

  api.post(
    '/orders/:id/retry',
    { schema: { summary: 'Pay again after a failed payment', body: cardChoiceSchema, ...change } },
    ({ customerId, params, body }) => chargeOrder(context, customerId, params.id, body),
  );

  api.post(
    '/orders/:id/cancel',
    { schema: { summary: 'Give up an unpaid order, voiding any payment in flight', ...change } },
    async ({ customerId, params }) => {
      await giveUpOrder(context, customerId, params.id);
      return readOwnOrder(db, customerId, params.id);
    },
  );
};
