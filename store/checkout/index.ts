export {
  selectBasketDiffers,
  selectCheckoutLoaded,
  selectChoices,
  selectFollowedOrderId,
  selectPaying,
  selectPendingPayment,
  selectPlaces,
  selectRefusal,
} from './selectors';
export { cardEntered, choicesMade, outcomeSeen, paymentAbandoned } from './slice';
export { useSlotsQuery } from './slots';
export { cancelUnpaidOrder, openCheckout, payForBasket, payForOrder } from './thunks';
