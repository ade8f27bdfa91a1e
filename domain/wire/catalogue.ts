import { z } from 'zod';
import { instantSchema } from './common';

export const STOCK_STATES = ['in_stock', 'low', 'out'] as const;
export const VAT_RATES = [0, 0.05, 0.2] as const;

/** What lists, search and pricing need. Devices keep one for every product. */
export const productRowSchema = z.object({
  id: z.string(),
  sku: z.string(),
  name: z.string(),
  categoryId: z.string(),
  packSize: z.string(),
  unitPricePence: z.int(),
  vatRate: z.number(),
  stockState: z.enum(STOCK_STATES),
  storage: z.string(),
  allergens: z.array(z.string()).nullable().describe('Null when never supplied; empty for none'),
  imageUrls: z.array(z.string()).describe('Absolute, or paths on this server that start with /'),
  active: z.boolean(),
});
export type ProductRow = z.infer<typeof productRowSchema>;

const grams = z.number().min(0).max(100).nullable();

export const nutrientsSchema = z.object({
  per: z.enum(['100g', '100ml']),
  energyKj: z.number().min(0).max(4000).nullable(),
  energyKcal: z.number().min(0).max(1000).nullable(),
  fat: grams,
  saturates: grams,
  carbohydrate: grams,
  sugars: grams,
  fibre: grams,
  protein: grams,
  salt: grams,
});
export type Nutrients = z.infer<typeof nutrientsSchema>;

export const productSchema = productRowSchema.extend({
  ingredients: z.string(),
  gtin: z.string().nullable(),
  nutrientRef: z.int().nullable(),
  nutrients: nutrientsSchema.nullable(),
});
export type Product = z.infer<typeof productSchema>;

export const categorySchema = z.object({
  id: z.string(),
  name: z.string(),
  parentId: z.string().nullable(),
  sort: z.int(),
});
export type Category = z.infer<typeof categorySchema>;

export const promotionSchema = z.object({
  id: z.string(),
  productId: z.string(),
  promoPricePence: z.int(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  bannerImage: z.string().nullable(),
});
export type Promotion = z.infer<typeof promotionSchema>;
