import { z } from 'zod';
import { MAX_BASKET_LINES } from '../limits';
import { idSchema, instantSchema, optionalText, productQuantitySchema } from './common';

export const MAX_BASKET_NAME = 40;

// Spaces, joiners, direction marks and variation selectors draw nothing by themselves.
const VISIBLE = /[^\s\u00ad\u200b-\u200f\u2060-\u2064\u3164\ufe00-\ufe0f]/;

/** Length is counted in code points, so an emoji or a rare Chinese character counts once. */
export const basketNameSchema = z
  .string()
  .trim()
  .overwrite((typed) => typed.normalize().replace(/\s+/g, ' '))
  .refine((name) => VISIBLE.test(name), 'Enter a name for the basket')
  .refine(
    (name) => [...name].length <= MAX_BASKET_NAME,
    `Keep the name to ${MAX_BASKET_NAME} characters or fewer`,
  )
  .pipe(optionalText('name', 2 * MAX_BASKET_NAME));

/** Two names are the same when their keys are. Upper case comes first so that ß matches SS. */
export const basketNameKey = (name: string) => name.toUpperCase().toLowerCase();

const savedLinesSchema = z
  .array(productQuantitySchema)
  .min(1, 'An empty basket cannot be saved')
  .max(MAX_BASKET_LINES, `A basket holds up to ${MAX_BASKET_LINES} lines`)
  .refine(
    (lines) => new Set(lines.map((line) => line.productId)).size === lines.length,
    'List each product once',
  );

export const newSavedBasketSchema = z.object({
  id: idSchema.optional().describe('Chosen by the device, so that a repeated request saves once'),
  name: basketNameSchema,
  lines: savedLinesSchema.optional().describe('Left out, the active basket is copied'),
  lastUsedAt: instantSchema.optional(),
});
export type NewSavedBasket = z.infer<typeof newSavedBasketSchema>;

export const savedBasketChangeSchema = z
  .object({ name: basketNameSchema, lines: savedLinesSchema, lastUsedAt: instantSchema })
  .partial();
export type SavedBasketChange = z.infer<typeof savedBasketChangeSchema>;

export const savedBasketSchema = z.object({
  id: z.string(),
  name: z.string(),
  lines: z.array(z.object({ productId: z.string(), qty: z.int() })),
  updatedAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
});
export type SavedBasket = z.infer<typeof savedBasketSchema>;
