import { z } from 'zod';
import { idSchema, instantSchema } from './common';

/** An id that the processor made. It starts with a letter, so a card number can never pass for one. */
export const processorIdSchema = z
  .string()
  .regex(/^[A-Za-z][\w-]{0,99}$/, 'Not an id from the card processor');

export const cardFaceSchema = z.object({
  brand: z.string().describe('As shown to the customer, such as Visa'),
  last4: z.string().length(4),
  expMonth: z.int(),
  expYear: z.int(),
});
export type CardFace = z.infer<typeof cardFaceSchema>;

export const savedCardSchema = cardFaceSchema.extend({ id: z.string(), lastUsedAt: instantSchema });
export type SavedCard = z.infer<typeof savedCardSchema>;

export const cardSetupRequestSchema = z.object({
  returnUrl: z
    .string()
    .regex(/^larder:\/\/[\w/?=&.-]{0,190}$/, 'The return link must start with larder://')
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
  newCard: processorIdSchema.optional().describe("The processor's token from a card set-up"),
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

/** Every 409 from a charge, a retry or a cancellation. None of them charges a card. */
export const paymentRefusalSchema = z.object({
  code: z.enum([
    'payment_in_progress',
    'already_paid',
    'order_cancelled',
    'card_expired',
    'too_many_attempts',
    'key_reused',
  ]),
  message: z.string(),
});
export type PaymentRefusal = z.infer<typeof paymentRefusalSchema>;
