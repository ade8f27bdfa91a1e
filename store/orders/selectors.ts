import { createSelector } from '@reduxjs/toolkit';
import { isPaid, isUnpaid } from '@/domain/orderStatus';
import type { RootState } from '../types';
import { hasRoomForAnother } from './budget';

/** The recent orders that the device keeps in full, newest first. */
export const selectOrders = (state: RootState) => state.orders.recent;

/** Whether they are all the orders that the customer has, so that there is no need to ask for older ones. */
export const selectOrdersComplete = (state: RootState) => hasRoomForAnother(selectOrders(state));

export const selectPaidOrders = createSelector([selectOrders], (orders) =>
  orders.filter(({ status }) => isPaid(status)),
);

/** The latest that was paid and not cancelled. */
export const selectLastOrder = (state: RootState) => selectPaidOrders(state)[0];

/** The server allows a customer only one. */
export const selectUnpaidOrder = createSelector([selectOrders], (orders) =>
  orders.find(({ status }) => isUnpaid(status)),
);

export const selectOrder = ({ orders }: RootState, orderId: string) =>
  orders.recent.find(({ id }) => id === orderId) ?? orders.older.find(({ id }) => id === orderId);

export function selectOrdersStatus({ orders }: RootState): 'loading' | 'ready' | 'error' {
  if (orders.loaded) return 'ready';
  return orders.failed ? 'error' : 'loading';
}

/** What the basket is priced for: the choice made in checkout, else the last order's, else collection. */
export const selectAssumedFulfilment = (state: RootState) =>
  state.checkout.choices.destination.fulfilment ?? selectLastOrder(state)?.fulfilment ?? 'collect';
