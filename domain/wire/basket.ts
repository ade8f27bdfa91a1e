import { z } from 'zod';
import { UNAVAILABLE_REASONS } from '../availability';
import { MAX_BASKET_LINES, MAX_QUANTITY } from '../limits';
import { idSchema, instantSchema, priceSchema } from './common';

/** Enough to replace one full basket with another in a single request. */
export const MAX_EDITS_PER_REQUEST = 2 * MAX_BASKET_LINES;

const basketEditSchema = z.object({
  productId: idSchema,
  qty: z.int().min(0).max(MAX_QUANTITY).describe('The new quantity, not a difference. 0 removes the line'),
  seq: z.int().min(1).describe('Rises with every edit on this device. A number already seen is ignored'),
  updatedAt: instantSchema.describe('When the edit was made. The latest wins'),
  addedAt: instantSchema.optional().describe("The line's `addedAt` as the device knew it"),
  position: z.int32().min(0).optional().describe('Left out, a new line goes last'),
  seenPricePence: priceSchema.nullish().describe('The unit price that the customer last saw confirmed'),
});
export type BasketEdit = z.infer<typeof basketEditSchema>;

export const basketChangeSchema = z.object({
  deviceId: idSchema,
  sentAt: instantSchema.optional().describe('By the same clock as the edits, so that its error can be told'),
  edits: z.array(basketEditSchema).max(MAX_EDITS_PER_REQUEST),
});
export type BasketChange = z.infer<typeof basketChangeSchema>;

export const basketSchema = z.object({
  updatedAt: z.string().describe('No line, present or removed, has a later stamp'),
  lines: z.array(
    z.object({
      productId: z.string(),
      qty: z.int(),
      addedAt: z.string(),
      position: z.int(),
      seenPricePence: z.int().nullable(),
      leftOver: z.boolean().describe('The quantity is what a paid order did not cover'),
    }),
  ),
});
export type Basket = z.infer<typeof basketSchema>;

export const SKIP_REASONS = [...UNAVAILABLE_REASONS, 'unknown_product', 'basket_full'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

const skippedLineSchema = z.object({ productId: z.string(), qty: z.int(), reason: z.enum(SKIP_REASONS) });
export type SkippedLine = z.infer<typeof skippedLineSchema>;

export const changedBasketSchema = basketSchema.extend({
  refused: z.array(skippedLineSchema).describe('Edits that were not made. The others were'),
});
export type ChangedBasket = z.infer<typeof changedBasketSchema>;
