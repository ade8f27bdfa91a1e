import { operatorOrderQuerySchema, operatorOrderSchema, orderMoveSchema } from '@/domain/wire/adminOrders';
import { idParamsSchema, listOf } from '@/domain/wire/common';
import type { Routes } from '../../context';
import { operateOrder } from '../orders/operate';
import { listOrders, readOrder } from './orders';

export const orderRoutes: Routes = (api, context) => {
  const { db } = context;
  const oneOrder = { params: idParamsSchema, response: { 200: operatorOrderSchema } };

  api.get(
    '/orders',
    {
      schema: {
        summary: 'List orders with their lines for picking, newest first',
        querystring: operatorOrderQuerySchema,
        response: { 200: listOf(operatorOrderSchema) },
      },
    },
    ({ query }) => listOrders(db, query),
  );

  api.get('/orders/:id', { schema: { ...oneOrder, summary: 'Read an order' } }, ({ params }) =>
    readOrder(db, params.id),
  );

  api.post(
    '/orders/:id/status',
    { schema: { ...oneOrder, summary: 'Move a paid order on', body: orderMoveSchema } },
    async ({ params, body }) => {
      await operateOrder(context, params.id, body.status);
      return readOrder(db, params.id);
    },
  );

  api.post(
    '/orders/:id/cancel',
    { schema: { ...oneOrder, summary: 'Cancel an order, refund it in full and free its slot' } },
    async ({ params }) => {
      await operateOrder(context, params.id, 'cancelled');
      return readOrder(db, params.id);
    },
  );
};
