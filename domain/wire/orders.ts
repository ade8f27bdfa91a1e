import { z } from 'zod';
import { UNAVAILABLE_REASONS } from '../availability';
import { MAX_BASKET_LINES } from '../limits';
import { postalAddressSchema } from './account';
import { fulfilmentSchema } from './branches';
import { idSchema, instantSchema, optionalText, priceSchema, productQuantitySchema } from './common';
import { paymentSchema } from './payments';

export const ORDER_STATUSES = [
  'placed',
  'paid',
  'picking',
  'ready',
  'out_for_delivery',
  'completed',
  'cancelled',
  'payment_failed',
] as const;
export const orderStatusSchema = z.enum(ORDER_STATUSES);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

export const orderLineSchema = z.object({
  productId: z.string(),
  nameSnapshot: z.string(),
  sku: z.string(),
  packSize: z.string(),
  qty: z.int(),
  listPricePence: z.int(),
  unitPricePence: z.int().describe('The price paid for one, before VAT'),
  vatRate: z.number(),
  vatPence: z.int(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const orderSummarySchema = z.object({
  id: z.string(),
  number: z.string(),
  status: orderStatusSchema,
  fulfilment: fulfilmentSchema,
  branchId: z.string().describe('The branch that hands over or delivers'),
  addressId: z.string().nullable(),
  slotStart: instantSchema,
  slotEnd: instantSchema,
  lineCount: z.int(),
  subtotalPence: z.int(),
  discountPence: z.int(),
  vatPence: z.int(),
  deliveryPence: z.int(),
  totalPence: z.int(),
  paymentRef: z.string().nullable(),
  createdAt: instantSchema,
});
export type OrderSummary = z.infer<typeof orderSummarySchema>;

export const orderSchema = orderSummarySchema.extend({
  address: postalAddressSchema.nullable(),
  lines: z.array(orderLineSchema),
  events: z.array(z.object({ status: orderStatusSchema, at: instantSchema })),
  payment: paymentSchema,
});
export type Order = z.infer<typeof orderSchema>;

export const orderQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(50).default(20),
  cursor: z
    .string()
    .regex(/^\d{1,13}-\d{1,10}$/, 'Use the nextCursor of the page before')
    .optional(),
  q: optionalText('search', 100).optional().describe('Part of an order number, a product name or a SKU'),
  detail: z.enum(['summary', 'full']).default('summary'),
});

export const newOrderSchema = z.object({
  idempotencyKey: idSchema,
  fulfilment: fulfilmentSchema,
  slotId: idSchema,
  addressId: idSchema.optional().describe('Needed for delivery'),
  lines: z
    .array(productQuantitySchema.extend({ unitPricePence: priceSchema }))
    .min(1)
    .max(MAX_BASKET_LINES)
    .describe('The basket as the customer reviewed it'),
  totalPence: z.int().min(0),
});
export type NewOrder = z.infer<typeof newOrderSchema>;

const refusal = <Code extends string, Details extends z.ZodType>(code: Code, details: Details) =>
  z.object({ code: z.literal(code), message: z.string(), details });

/** Every 409 from placing an order. None of them holds a slot or charges a card. */
export const orderRefusalSchema = z.discriminatedUnion('code', [
  refusal('slot_unavailable', z.unknown().optional()),
  refusal('basket_changed', z.unknown().optional()),
  refusal('no_delivery', z.unknown().optional()),
  refusal('key_reused', z.unknown().optional()),
  refusal('below_delivery_minimum', z.object({ shortPence: z.int() })),
  refusal('unpaid_order', z.object({ orderId: z.string() })),
  refusal(
    'price_changed',
    z.object({
      lines: z.array(z.object({ productId: z.string(), wasPence: z.int(), nowPence: z.int() })),
      totalPence: z.int(),
    }),
  ),
  refusal(
    'lines_unavailable',
    z.object({
      lines: z.array(
        z.object({ productId: z.string(), name: z.string(), reason: z.enum(UNAVAILABLE_REASONS) }),
      ),
    }),
  ),
]);
export type OrderRefusal = z.infer<typeof orderRefusalSchema>;
