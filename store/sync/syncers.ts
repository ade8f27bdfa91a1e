import { accountSyncer } from '../account/sync';
import { basketSyncer } from '../basket/sync';
import { branchesSyncer } from '../branches/sync';
import { cardsSyncer } from '../cards/sync';
import { catalogueSyncer } from '../catalogue/sync';
import { checkoutSyncer } from '../checkout/sync';
import { favouritesSyncer } from '../favourites/sync';
import { ordersSyncer } from '../orders/sync';
import { predictionSyncer } from '../prediction/sync';
import { savedBasketsSyncer } from '../savedBaskets/sync';

// The basket is first, so that on poor signal it gets the connection before anything else.
export const syncers = {
  basket: basketSyncer,
  account: accountSyncer,
  orders: ordersSyncer,
  favourites: favouritesSyncer,
  catalogue: catalogueSyncer,
  savedBaskets: savedBasketsSyncer,
  prediction: predictionSyncer,
  checkout: checkoutSyncer,
  cards: cardsSyncer,
  branches: branchesSyncer,
};
