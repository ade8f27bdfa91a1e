import { asc, gt } from 'drizzle-orm';
import { packRows } from '@/domain/packedRows';
import {
  categorySchema,
  changesQuerySchema,
  changesSchema,
  lookupSchema,
  productsQuerySchema,
  promotionSchema,
  publishedProductSchema,
  publishedRowSchema,
  suggestQuerySchema,
} from '@/domain/wire/catalogue';
import { idParamsSchema, listOf } from '@/domain/wire/common';
import type { Feature } from '../../context';
import { promotions } from '../../db/schema/catalogue';
import { found } from '../../errors';
import { listCategories } from './categories';
import { readChanges } from './changes';
import { listProducts, readProducts } from './products';
import { toPromotion } from './promotions';
import { createSuggester } from './suggestions';

const REVALIDATE = { 'cache-control': 'private, no-cache' };

export const catalogueFeature: Feature = {
  customerRoutes(api, { db, now }) {
    const suggest = createSuggester(db);

    api.get(
      '/products',
      {
        schema: {
          summary: 'List active products by name',
          querystring: productsQuerySchema,
          response: { 200: listOf(publishedRowSchema) },
        },
      },
      ({ query }) => listProducts(db, now(), query),
    );

    api.get(
      '/products/suggest',
      {
        schema: {
          summary: "Search by name or SKU, with the customer's own products first",
          querystring: suggestQuerySchema,
          response: { 200: listOf(publishedRowSchema) },
        },
      },
      async ({ customerId, query }) => ({ items: await suggest(customerId, query.q, query.limit) }),
    );

    api.get(
      '/products/changes',
      {
        schema: {
          summary: 'Read the products changed since a cursor, or all of them without one',
          querystring: changesQuerySchema,
          response: { 200: changesSchema },
        },
      },
      async ({ query }) => {
        const { products, ...progress } = await readChanges(db, query.cursor);
        return { ...packRows(products), ...progress };
      },
    );

    api.post(
      '/products/lookup',
      {
        schema: {
          summary: 'Read several products in full, leaving out unknown ids',
          body: lookupSchema,
          response: { 200: listOf(publishedProductSchema) },
        },
      },
      async ({ body }) => ({ items: await readProducts(db, body.ids) }),
    );

    api.get(
      '/products/:id',
      {
        schema: {
          summary: 'Read a product in full, discontinued or not',
          params: idParamsSchema,
          response: { 200: publishedProductSchema },
        },
      },
      async ({ params }) => found((await readProducts(db, [params.id]))[0], 'product'),
    );

    api.get(
      '/categories',
      { schema: { summary: 'List every category', response: { 200: listOf(categorySchema) } } },
      async (_request, reply) => {
        reply.headers(REVALIDATE);
        return { items: await listCategories(db) };
      },
    );

    api.get(
      '/promotions',
      {
        schema: { summary: 'List live and upcoming promotions', response: { 200: listOf(promotionSchema) } },
      },
      async (_request, reply) => {
        reply.headers(REVALIDATE);
        const rows = await db
          .select()
          .from(promotions)
          .where(gt(promotions.endsAt, now()))
          .orderBy(asc(promotions.endsAt), asc(promotions.id));
        return { items: rows.map(toPromotion) };
      },
    );
  },
};
