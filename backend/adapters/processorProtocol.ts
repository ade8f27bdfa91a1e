import { z } from 'zod';
import { cardFaceSchema, processorIdSchema } from '@/domain/wire/payments';

// The messages of the card-processor protocol, which docs/payments.md describes.

const pageUrlSchema = z.url({ protocol: /^https?$/ });

export const setupRequestSchema = z.object({ customer: z.string().min(1), returnUrl: z.url().optional() });
export type SetupRequest = z.infer<typeof setupRequestSchema>;

export const setupSchema = z.object({
  id: processorIdSchema,
  url: pageUrlSchema,
  card: cardFaceSchema.nullable(),
});
export type Setup = z.infer<typeof setupSchema>;

export const chargeRequestSchema = setupRequestSchema.extend({
  source: processorIdSchema.describe('A finished set-up or a saved card'),
  amountPence: z.int().min(1),
  currency: z.literal('GBP'),
  reference: z.string().describe('The order number'),
  save: z.boolean(),
});
export type ChargeRequest = z.infer<typeof chargeRequestSchema>;

const keptCardSchema = cardFaceSchema.extend({
  id: processorIdSchema,
  fingerprint: z.string().min(1).describe('The same for the same card number and customer'),
});
export type KeptCard = z.infer<typeof keptCardSchema>;

export const chargeAnswerSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('pending') }),
  z.object({ status: z.literal('action_required'), actionUrl: pageUrlSchema }),
  z.object({ status: z.literal('declined'), declineCode: z.string() }),
  z.object({ status: z.literal('voided') }),
  z.object({
    status: z.enum(['succeeded', 'refunded']),
    id: processorIdSchema,
    savedCard: keptCardSchema.optional(),
  }),
]);
export type ChargeAnswer = z.infer<typeof chargeAnswerSchema>;
