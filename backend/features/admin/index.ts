import type { Feature } from '../../context';
import { branchRoutes } from './branchRoutes';
import { categoryRoutes } from './categoryRoutes';
import { orderRoutes } from './orderRoutes';
import { pictureRoutes, pictureUploadRoutes } from './pictureRoutes';
import { clearAbandonedImports, priceListRoutes } from './priceListRoutes';
import { productRoutes } from './productRoutes';
import { promotionRoutes } from './promotionRoutes';
import { recordRoutes } from './recordRoutes';
import { slotRoutes } from './slotRoutes';

export { guardOperator } from './guard';

const OPERATOR_ROUTES = [
  orderRoutes,
  productRoutes,
  pictureUploadRoutes,
  categoryRoutes,
  promotionRoutes,
  branchRoutes,
  slotRoutes,
  priceListRoutes,
  recordRoutes,
];

export const adminFeature: Feature = {
  publicRoutes: pictureRoutes,
  operatorRoutes(api, context) {
    for (const mount of OPERATOR_ROUTES) mount(api, context);
  },
  jobs: [clearAbandonedImports],
};
