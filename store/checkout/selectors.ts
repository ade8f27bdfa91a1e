import { createSelector } from '@reduxjs/toolkit';
import { chooseDestination, type Places } from '@/domain/checkout/destination';
import type { Order, OrderLine } from '@/domain/wire/orders';
import { selectAddresses, selectAddressesLoaded } from '../account';
import { selectBasketKnown, selectBasketProductIds, selectBasketQuantity } from '../basket';
import { selectBranches, selectBranchesLoaded } from '../branches';
import { selectCardsLoaded } from '../cards';
import { selectOrdersStatus, selectPaidOrders } from '../orders/selectors';
import { selectCustomer } from '../session';
import type { RootState } from '../types';

export const selectChoices = (state: RootState) => state.checkout.choices;

export const selectPendingPayment = (state: RootState) => state.checkout.pending;

export const selectPaying = (state: RootState) => state.checkout.pending !== undefined;

export const selectRefusal = (state: RootState) => state.checkout.refusal;

export const selectFollowedOrderId = ({ checkout }: RootState) =>
  checkout.pending ? undefined : checkout.followedOrderId;

export const selectPlaces = createSelector(
  [selectCustomer, selectAddresses, selectBranches, selectPaidOrders],
  (customer, addresses, branches, history): Places => ({ customer, addresses, branches, history }),
);

/** Whose slots checkout would open on. */
export const selectLikelySlotQuery = createSelector(
  [(state: RootState) => selectChoices(state).destination, selectPlaces],
  (choice, places) => chooseDestination(choice, places).slotQuery,
);

/** False only on a device that has not yet finished its first sync. */
export const selectCheckoutLoaded = (state: RootState) =>
  selectBasketKnown(state) &&
  selectAddressesLoaded(state) &&
  selectBranchesLoaded(state) &&
  selectCardsLoaded(state) &&
  selectOrdersStatus(state) === 'ready';

/** Whether the basket holds something other than an unpaid order's lines. An emptied one has nothing to order. */
export function selectBasketDiffers(state: RootState, { lines }: Order): boolean {
  const size = selectBasketProductIds(state).length;
  const changed = ({ productId, qty }: OrderLine) => selectBasketQuantity(state, productId) !== qty;
  return size > 0 && (size !== lines.length || lines.some(changed));
}
