import { z } from 'zod';
import { MAX_FAVOURITES } from '../limits';
import { idSchema, instantSchema, listOf, quantitySchema } from './common';

export const MAX_FAVOURITE_EDITS = MAX_FAVOURITES;

export const favouriteSchema = z.object({
  productId: z.string(),
  defaultQty: z.int(),
  addedAt: instantSchema,
  updatedAt: instantSchema.describe('When it was added, or its quantity was last set'),
});
export type Favourite = z.infer<typeof favouriteSchema>;

const at = instantSchema.describe('When the customer made the edit. A future time counts as now');
const before = idSchema.nullable().describe('The favourite to stand in front of, or null for the end');

const favouriteEditSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('add'),
    productId: idSchema,
    defaultQty: quantitySchema,
    at,
    before: before.optional(),
  }),
  z.object({ kind: z.literal('quantity'), productId: idSchema, defaultQty: quantitySchema, at }),
  z.object({ kind: z.literal('remove'), productId: idSchema, at }),
  z.object({ kind: z.literal('move'), productId: idSchema, before }),
]);
export type FavouriteEdit = z.infer<typeof favouriteEditSchema>;

export const favouriteEditsSchema = z.object({
  edits: z.array(favouriteEditSchema).max(MAX_FAVOURITE_EDITS),
});

export const favouritesReplySchema = listOf(favouriteSchema).extend({
  refused: z.array(z.object({ productId: z.string(), reason: z.enum(['limit_reached', 'unknown_product']) })),
});
export type FavouritesReply = z.infer<typeof favouritesReplySchema>;
