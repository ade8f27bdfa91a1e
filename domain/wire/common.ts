import { isValid, toNormalised } from 'postcode';
import { z } from 'zod';
import { MAX_PRICE_PENCE, MAX_QUANTITY } from '../limits';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const instantSchema = z.iso.datetime({ offset: true });
export const daySchema = z.iso.date();
export const timeOfDaySchema = z.iso.time({ precision: -1 });
export const quantitySchema = z.int().min(1).max(MAX_QUANTITY);
export const priceSchema = z.int().min(1).max(MAX_PRICE_PENCE);

// PostgreSQL cannot store a NUL, and half a surrogate pair is not text.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Trimmed text that may be empty. `label` names the field in messages, in lower case. */
export const optionalText = (label: string, max: number) =>
  z
    .string()
    .trim()
    .max(max, `Keep the ${label} to ${max} characters or fewer`)
    .refine((text) => !UNSTORABLE.test(text), `The ${label} has a character that cannot be stored`);

export const requiredText = (label: string, max: number) =>
  optionalText(label, max).min(1, `Enter the ${label}`);

export const postcodeSchema = z
  .string()
  .max(20)
  .overwrite((typed) => toNormalised(typed.replace(/\s/g, '')) ?? typed)
  .refine(isValid, 'Enter a full UK postcode, such as E1 4AB');

export const phoneSchema = z
  .string()
  .trim()
  .max(24)
  .refine(
    (typed) => /^(0|\+440?|00440?)\d{9,10}$/.test(typed.replace(/[ ().-]/g, '')),
    'Enter a UK phone number, such as 020 7946 0123',
  );

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().optional() });

export interface List<Item> {
  items: Item[];
  nextCursor?: string;
}

export const errorReplySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.unknown().optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

export const productQuantitySchema = z.object({ productId: idSchema, qty: quantitySchema });
export type ProductQuantity = z.infer<typeof productQuantitySchema>;
