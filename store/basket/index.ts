export { nameOf, planFor } from './editing';
export { offerUndo } from './notices';
export {
  selectBasketKnown,
  selectBasketLine,
  selectBasketLines,
  selectBasketProductIds,
  selectBasketQuantity,
  selectBasketQuote,
  selectBasketWaiting,
  selectPriceBook,
  selectPriceChanges,
  selectSkippedLines,
} from './selectors';
export { skippedDismissed } from './slice';
export {
  acceptPrices,
  addAllToBasket,
  addToBasket,
  applyBatch,
  emptyBasket,
  refreshBasket,
  removeFromBasket,
  setBasketQuantity,
  swapLine,
} from './thunks';
