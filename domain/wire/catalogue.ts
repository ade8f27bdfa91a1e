import { z } from 'zod';
import { MAX_QUERY_LENGTH } from '../search';
import { idSchema, instantSchema } from './common';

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

const version = z.int().describe('Rises each time the product changes');

export const publishedRowSchema = productRowSchema.extend({ version });
export type PublishedRow = z.infer<typeof publishedRowSchema>;

export const publishedProductSchema = productSchema.extend({ version });
export type PublishedProduct = z.infer<typeof publishedProductSchema>;

const cursor = z.string().max(2000).optional().describe('From the previous reply');

export const productsQuerySchema = z.object({
  categoryId: idSchema.optional().describe('Includes every category beneath it'),
  onPromotion: z.stringbool().optional(),
  inStock: z.stringbool().optional().describe('Leaves out what is out of stock; low stock stays'),
  limit: z.coerce.number().int().min(1).max(200).default(50),
  cursor,
});
export type ProductsQuery = z.infer<typeof productsQuerySchema>;

export const suggestQuerySchema = z.object({
  q: z.string().max(MAX_QUERY_LENGTH).describe('Fewer than two characters find nothing'),
  limit: z.coerce.number().int().min(1).max(50).default(20),
});

export const MAX_LOOKUP = 200;
export const lookupSchema = z.object({ ids: z.array(idSchema).min(1).max(MAX_LOOKUP) });

export const changesQuerySchema = z.object({ cursor });

const label = z.int().describe('A position in `labels`');

export const packedRowsSchema = z.object({
  labels: z.array(z.string()),
  rows: z.array(
    z.tuple([
      z.string().describe('id'),
      version,
      z.string().describe('sku'),
      z.string().describe('name'),
      z.int().describe('unitPricePence'),
      z.number().describe('vatRate'),
      label.describe('categoryId, in labels'),
      label.describe('packSize, in labels'),
      label.describe('storage, in labels'),
      label.describe('stockState, in labels'),
      z.array(label).nullable().describe('allergens, in labels'),
      z.array(z.string()).describe('imageUrls'),
      z.int().describe('active, as 1 or 0'),
    ]),
  ),
});
export type PackedRows = z.infer<typeof packedRowsSchema>;

export const changesSchema = packedRowsSchema.extend({
  cursor: z.string().describe('Send this next time'),
  revision: z.string().describe('Differs after any change, to categories and promotions too'),
  more: z.boolean().describe('Ask again at once'),
  reset: z
    .boolean()
    .describe('The cursor came from another database: drop what is held, as this starts afresh'),
});
export type Changes = z.infer<typeof changesSchema>;
