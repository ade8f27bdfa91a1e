import { z } from 'zod';
import { categoryPathSchema, productFieldsSchema } from './adminCatalogue';

export const MAX_IMPORT_ROWS = 300_000;
export const MAX_BATCH_ROWS = 2000;
/** Under the 1 MiB that proxies allow by default. */
export const MAX_BATCH_BYTES = 1_000_000;
export const LARGE_MOVE_PERCENT = 30;

export const listedFieldsSchema = productFieldsSchema.extend({
  category: categoryPathSchema.describe('From the top of the tree down. Missing categories are made.'),
});
export type ListedFields = z.infer<typeof listedFieldsSchema>;
export type ListedField = keyof ListedFields;

export const priceListRowSchema = listedFieldsSchema
  .partial()
  .required({ sku: true })
  .extend({ row: z.int32().min(1).describe('Its row in the file, for messages') })
  .strict();
export type PriceListRow = z.infer<typeof priceListRowSchema>;

export const priceListBatchSchema = z.object({
  rows: z.array(priceListRowSchema).min(1).max(MAX_BATCH_ROWS),
});

export const importOptionsSchema = z.strictObject({
  rows: z.int().min(1).max(MAX_IMPORT_ROWS).describe('How many rows were uploaded, as a check'),
  source: z.string().max(200).optional().describe('The name of the file, for the change log'),
  dryRun: z.boolean().default(false),
  skipInvalid: z.boolean().default(false),
  vatRate: productFieldsSchema.shape.vatRate.optional().describe('For new products that give none'),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

const rowProblemSchema = z.object({
  row: z.int(),
  field: listedFieldsSchema.keyof().optional(),
  cause: z.string(),
});
export type RowProblem = z.infer<typeof rowProblemSchema>;

export const importSummarySchema = z.object({
  applied: z.boolean().describe('False for a dry run, and when problems stopped the import'),
  added: z.int(),
  changed: z.int(),
  unchanged: z.int(),
  changesByField: z.partialRecord(listedFieldsSchema.keyof(), z.int()),
  newCategories: z.array(z.string()),
  largeMoves: z
    .array(z.object({ sku: z.string(), name: z.string(), wasPence: z.int(), nowPence: z.int() }))
    .describe(`Prices that move by more than ${LARGE_MOVE_PERCENT}%, the largest move first`),
  problems: z.array(rowProblemSchema),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

export const exportedProductSchema = listedFieldsSchema.omit({ nutrientRef: true });
export type ExportedProduct = z.infer<typeof exportedProductSchema>;
