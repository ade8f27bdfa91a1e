import { and, desc, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { POPULAR_PRODUCTS_KEPT } from '@/domain/prediction/suggestions';
import { productRowSchema } from '@/domain/wire/catalogue';
import { listOf } from '@/domain/wire/common';
import type { Feature } from '../../context';
import type { Database } from '../../db/database';
import { products } from '../../db/schema/catalogue';
import { customers } from '../../db/schema/customers';
import { peerPurchaseStats as stats } from '../../db/schema/peers';
import { refreshPeerStats } from './snapshot';

const PEER_PRODUCTS_SHOWN = 10;

const bestSellers = (db: Database, group: SQL, limit: number) =>
  db
    .select(getTableColumns(products))
    .from(stats)
    .innerJoin(products, eq(products.id, stats.productId))
    .where(and(group, eq(products.active, true)))
    .orderBy(desc(stats.orderCount), stats.productId)
    .limit(limit);

export const peersFeature: Feature = {
  customerRoutes(api, { db }) {
    api.get(
      '/peer-stats',
      {
        schema: {
          summary: 'List the ten products that businesses of your type ordered most often in 90 days',
          description: 'Empty until there are 20 paid orders from at least three such businesses.',
          response: { 200: listOf(productRowSchema) },
        },
      },
      async ({ customerId }) => {
        const ownType = db
          .select({ businessType: customers.businessType })
          .from(customers)
          .where(eq(customers.id, customerId));
        return { items: await bestSellers(db, eq(stats.businessType, ownType), PEER_PRODUCTS_SHOWN) };
      },
    );

    api.get(
      '/best-sellers',
      {
        schema: {
          summary: 'List the ids of the products that all businesses ordered most often in 90 days',
          description: 'Empty until there are 20 paid orders from at least three businesses.',
          response: { 200: listOf(z.string()) },
        },
      },
      async () => {
        const ranked = await bestSellers(db, isNull(stats.businessType), POPULAR_PRODUCTS_KEPT);
        return { items: ranked.map(({ id }) => id) };
      },
    );
  },

  jobs: [
    { name: 'snapshot-peer-stats', everySeconds: 900, run: ({ db, now }) => refreshPeerStats(db, now()) },
  ],
};
