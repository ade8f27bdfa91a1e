import { z } from 'zod';
import { idSchema, instantSchema } from './common';

export const cardFaceSchema = z.object({
  brand: z.string().describe('As shown to the customer, such as Visa'),
  last4: z.string(),
  expMonth: z.int(),
  expYear: z.int(),
});
export type CardFace = z.infer<typeof cardFaceSchema>;

export const savedCardSchema = cardFaceSchema.extend({ id: z.string(), lastUsedAt: instantSchema });
export type SavedCard = z.infer<typeof savedCardSchema>;

export const cardSetupRequestSchema = z.object({
  returnUrl: z
    .string()
    .max(200)
    .optional()
    .describe("The phone app's link. Left out when the page is framed"),
});

export const cardSetupSchema = z.object({ id: z.string(), url: z.string() });
export type CardSetup = z.infer<typeof cardSetupSchema>;

/** `card` is null until the customer has finished on the processor's page. */
export const cardSetupResultSchema = z.object({
  card: cardFaceSchema.extend({ token: z.string() }).nullable(),
});
export type CardSetupResult = z.infer<typeof cardSetupResultSchema>;

export const cardChoiceSchema = z.object({
  idempotencyKey: idSchema,
  cardId: idSchema.optional().describe('A saved card. Give this or `newCard`'),
  newCard: z.string().max(200).optional().describe("The processor's token from a card set-up"),
  save: z.boolean().default(false),
  ...cardSetupRequestSchema.shape,
});
export type CardChoice = z.input<typeof cardChoiceSchema>;

export const chargeSchema = cardChoiceSchema.extend({ orderId: idSchema });

export const paymentSchema = z.object({
  state: z.enum(['none', 'confirming', 'action_required', 'failed', 'paid', 'refunding', 'refunded']),
  card: cardFaceSchema.nullable(),
  actionUrl: z.string().nullable().describe('The 3-D Secure page, while action is required'),
  failureReason: z.string().nullable().describe('Words for the customer'),
  payBy: instantSchema.nullable().describe('When an unpaid order is cancelled'),
});
export type Payment = z.infer<typeof paymentSchema>;
