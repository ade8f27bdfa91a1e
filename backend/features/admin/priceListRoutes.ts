import { gt, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { DAY_MS } from '@/domain/londonTime';
import { productQuerySchema } from '@/domain/wire/adminCatalogue';
import {
  exportedProductSchema,
  importOptionsSchema,
  importSummarySchema,
  MAX_BATCH_BYTES,
  priceListBatchSchema,
  type ExportedProduct,
} from '@/domain/wire/adminPriceList';
import { idParamsSchema, listOf } from '@/domain/wire/common';
import type { Job, Routes } from '../../context';
import { products } from '../../db/schema/catalogue';
import { importBatches } from '../../db/schema/operators';
import { CategoryTree } from './categoryTree';
import { finishImport } from './imports';
import { pageOf } from '../../http/paging';

const MAX_BATCHES = 1000;
const EXPORT_PAGE_ROWS = 1000;

export const priceListRoutes: Routes = (api, { db, now }) => {
  api.put(
    '/imports/:id/batches/:position',
    {
      bodyLimit: MAX_BATCH_BYTES,
      config: { unlogged: true },
      schema: {
        summary: 'Upload part of a price list, under an id of your own making',
        description:
          'Fields that a row leaves out stay as they are. Nothing changes until the import is finished.',
        params: idParamsSchema.extend({ position: z.coerce.number().int().min(0).lt(MAX_BATCHES) }),
        body: priceListBatchSchema,
      },
    },
    async ({ params: { id: importId, position }, body: { rows } }, reply) => {
      await db
        .insert(importBatches)
        .values({ importId, position, rows, receivedAt: now() })
        .onConflictDoUpdate({
          target: [importBatches.importId, importBatches.position],
          set: { rows: sql`excluded.rows` },
        });
      return reply.code(204).send();
    },
  );

  api.post(
    '/imports/:id',
    {
      schema: {
        summary: 'Finish an import: apply every uploaded row, or none',
        params: idParamsSchema,
        body: importOptionsSchema,
        response: { 200: importSummarySchema },
      },
    },
    async (request) => {
      const summary = await finishImport(db, request.params.id, request.body);
      const { largeMoves, problems, ...counts } = summary;
      request.changeOutcome = { ...counts, largeMoves: largeMoves.length, problems: problems.length };
      return summary;
    },
  );

  api.get(
    '/price-list',
    {
      schema: {
        summary: 'Read the whole range by SKU, in the shape that an import takes',
        querystring: productQuerySchema.pick({ cursor: true }),
        response: { 200: listOf(exportedProductSchema) },
      },
    },
    async ({ query: { cursor } }) => {
      const rows = await db
        .select()
        .from(products)
        .where(cursor ? gt(products.sku, cursor) : undefined)
        .orderBy(products.sku)
        .limit(EXPORT_PAGE_ROWS + 1);
      const tree = await CategoryTree.load(db);
      const listed = rows.map(
        (product) => ({ ...product, category: tree.path(product.categoryId) }) as ExportedProduct,
      );
      return pageOf(listed, EXPORT_PAGE_ROWS, (last) => last.sku);
    },
  );
};

export const clearAbandonedImports: Job = {
  name: 'clear-abandoned-imports',
  everySeconds: 3600,
  async run({ db, now }) {
    await db.delete(importBatches).where(lt(importBatches.receivedAt, new Date(now().getTime() - DAY_MS)));
  },
};
