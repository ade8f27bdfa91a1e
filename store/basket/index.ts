export { nameOf, planWith } from './editing';
export { namesOf, offerUndo } from './notices';
export { selectReminders } from './reminders';
export {
  quoteFor,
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
  selectUnavailableIds,
} from './selectors';
export { productsPassedOver, skippedDismissed } from './slice';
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
