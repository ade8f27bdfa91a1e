import { accountPart } from './account/slice';
import { basketPart } from './basket/slice';
import { branchesPart } from './branches/slice';
import { cardsPart } from './cards/slice';
import { cataloguePart } from './catalogue/part';
import { checkoutPart } from './checkout/slice';
import { connectionPart } from './connection/slice';
import { orderSheetsPart } from './favourites/sheetsSlice';
import { favouritesPart } from './favourites/slice';
import { ordersPart } from './orders/slice';
import { predictionPart } from './prediction/slice';
import { savedBasketsPart } from './savedBaskets/slice';
import { sessionPart } from './session/slice';

export const parts = {
  session: sessionPart,
  connection: connectionPart,
  account: accountPart,
  catalogue: cataloguePart,
  basket: basketPart,
  savedBaskets: savedBasketsPart,
  favourites: favouritesPart,
  orderSheets: orderSheetsPart,
  prediction: predictionPart,
  orders: ordersPart,
  checkout: checkoutPart,
  cards: cardsPart,
  branches: branchesPart,
};
