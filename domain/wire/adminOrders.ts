import { z } from 'zod';
import { daySchema, idSchema, instantSchema } from './common';
import { orderSchema, orderStatusSchema } from './orders';

const pageSize = z.coerce.number().int().min(1).max(200).default(50);
const serial = z.coerce.number().int().min(0).max(2_147_483_647);

/** For lists that are paged by a serial number. */
export const serialPageSchema = z.object({ limit: pageSize, cursor: serial.optional() });

export const operatorOrderQuerySchema = serialPageSchema
  .extend({
    branchId: idSchema.optional(),
    day: daySchema.optional().describe("The London day on which the order's slot starts"),
    status: orderStatusSchema.optional(),
    number: serial.optional(),
  })
  .strict();
export type OperatorOrderQuery = z.infer<typeof operatorOrderQuerySchema>;

export const operatorOrderSchema = orderSchema.extend({
  customer: z.object({ id: z.string(), businessName: z.string().nullable(), phone: z.string().nullable() }),
  nextStatuses: z.array(orderStatusSchema).describe('Where the operator can move it'),
});
export type OperatorOrder = z.infer<typeof operatorOrderSchema>;

export const orderMoveSchema = z.strictObject({
  status: orderStatusSchema.extract(['picking', 'ready', 'out_for_delivery', 'completed']),
});

export const deletionRequestSchema = z.object({
  customerId: z.string(),
  requestedAt: instantSchema,
  openOrderNumbers: z
    .array(z.string())
    .describe('Paid orders that keep their delivery details until they close'),
});

export const loggedChangeSchema = z.object({
  id: z.int(),
  at: instantSchema,
  keyName: z.string(),
  method: z.string(),
  path: z.string(),
  request: z.unknown(),
  status: z.int().nullable().describe('Null if the server stopped before it replied'),
  outcome: z.unknown(),
});
