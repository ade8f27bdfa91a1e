import type { Feature } from '../context';
import { accountFeature } from './account';
import { adminFeature } from './admin';
import { authFeature } from './auth';
import { basketFeature } from './basket';
import { branchesFeature } from './branches';
import { catalogueFeature } from './catalogue';
import { favouritesFeature } from './favourites';
import { ordersFeature } from './orders';
import { paymentsFeature } from './payments';
import { peersFeature } from './peers';
import { savedBasketsFeature } from './savedBaskets';

// Deleting an account forgets in this order, so orders let go of cards and addresses before those are removed.
export const features: Feature[] = [
  ordersFeature,
  paymentsFeature,
  basketFeature,
  savedBasketsFeature,
  favouritesFeature,
  peersFeature,
  catalogueFeature,
  branchesFeature,
  authFeature,
  accountFeature(() => features),
  adminFeature,
];
