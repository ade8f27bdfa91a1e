import { z } from 'zod';
import { nutrientsSchema, STOCK_STATES, VAT_RATES } from './catalogue';
import { idSchema, instantSchema, optionalText, priceSchema, requiredText } from './common';

export const MAX_CATEGORY_DEPTH = 5;
export const MAX_PICTURES = 10;

// One spelling of accents and line breaks, so that the same words from another program are not a change.
const canonical = (text: z.ZodString) => text.overwrite((typed) => typed.normalize().replace(/\r\n?/g, '\n'));

const oneLine = (text: z.ZodString) => canonical(text).overwrite((typed) => typed.replace(/\s+/g, ' '));

// Order sheets are grouped by storage, so "FROZEN" and "Frozen" must be one.
const STORAGE_KINDS = ['Ambient', 'Chilled', 'Frozen'];
const storageSchema = oneLine(optionalText('storage', 200)).overwrite(
  (typed) => STORAGE_KINDS.find((kind) => kind.toLowerCase() === typed.toLowerCase()) ?? typed,
);

const categoryNameSchema = oneLine(requiredText('category name', 80)).regex(
  /^[^>]*$/,
  'A category name cannot contain >',
);

export const categoryPathSchema = z
  .array(categoryNameSchema)
  .min(1)
  .max(MAX_CATEGORY_DEPTH, `Categories go ${MAX_CATEGORY_DEPTH} levels deep at most`);

const pictureUrlSchema = z
  .string()
  .max(500)
  .regex(
    /^(https:\/\/|\/(?![/\\]))[^\s|\p{C}]+$/u,
    'A picture is an https:// address, or a path on this server',
  );

const allergenSchema = requiredText('allergen', 60).regex(/^[^,;|]*$/, 'Give one allergen an entry');

export const productFieldsSchema = z.object({
  sku: requiredText('SKU', 64),
  name: oneLine(requiredText('name', 200)),
  packSize: oneLine(optionalText('pack size', 80)),
  unitPricePence: priceSchema.describe('Before VAT'),
  vatRate: z.literal(VAT_RATES),
  stockState: z.enum(STOCK_STATES),
  storage: storageSchema,
  gtin: z
    .string()
    .regex(/^\d{8,14}$/, 'A barcode has 8 to 14 digits')
    .nullable(),
  ingredients: canonical(optionalText('ingredients', 10_000)),
  allergens: z.array(allergenSchema).max(30).nullable().describe('Null when not known; empty for none'),
  imageUrls: z.array(pictureUrlSchema).max(MAX_PICTURES),
  active: z.boolean().describe('False takes it off sale. Products are never deleted.'),
  nutrientRef: z.int32().min(1).nullable().describe('Shares the nutrient panel with that number'),
});

export const productChangeSchema = productFieldsSchema
  .extend({ categoryId: idSchema, nutrients: nutrientsSchema.nullable() })
  .partial()
  .strict();
export type ProductChange = z.infer<typeof productChangeSchema>;

export const newProductSchema = productChangeSchema.required({
  sku: true,
  name: true,
  categoryId: true,
  packSize: true,
  unitPricePence: true,
  vatRate: true,
});
export type NewProduct = z.infer<typeof newProductSchema>;

export const newCategorySchema = z.strictObject({
  name: categoryNameSchema,
  parentId: idSchema.nullable().optional(),
  sort: z.int32().optional().describe('Lower comes first'),
});

export const newPromotionSchema = z.strictObject({
  productId: idSchema,
  promoPricePence: priceSchema,
  startsAt: instantSchema,
  endsAt: instantSchema.describe('The first moment at which the offer is over'),
  bannerImage: pictureUrlSchema.nullable().optional(),
});
export type NewPromotion = z.infer<typeof newPromotionSchema>;

export const productQuerySchema = z.strictObject({
  sku: productFieldsSchema.shape.sku.optional(),
  q: optionalText('search', 100).optional().describe('Part of a name, a SKU or a barcode'),
  categoryId: idSchema.optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
  cursor: productFieldsSchema.shape.sku.optional(),
});
export type ProductQuery = z.infer<typeof productQuerySchema>;
