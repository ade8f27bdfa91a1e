import { isClosed, isUnpaid } from '@/domain/orderStatus';
import type { Order, OrderSummary } from '@/domain/wire/orders';
import { getFullOrders, getOrder, getOrderSummaries } from '@/services/api/orders';
import type { AppThunk, Syncer } from '../types';
import { MAX_KEPT_ORDERS, withinBudget } from './budget';
import { selectOrder, selectOrders } from './selectors';
import { ordersFailed, ordersReceived, ordersRefreshed } from './slice';

const FEW = 5;

const paymentMoving = ({ status, payment }: Order) => isUnpaid(status) || payment.state === 'refunding';

const isStale = (summary: OrderSummary, held?: Order) =>
  !held || held.status !== summary.status || held.createdAt !== summary.createdAt || paymentMoving(held);

export const loadOrder =
  (id: string): AppThunk<Promise<Order>> =>
  async (dispatch, _getState, { http }) => {
    const order = await getOrder(http, id);
    dispatch(ordersReceived([order]));
    return order;
  };

/** Compares summaries with what is held, and fetches lines only for orders that are new or have moved on. */
const refresh =
  (limit: number): AppThunk<Promise<void>> =>
  async (dispatch, getState, { http }) => {
    const summaries = withinBudget(await getOrderSummaries(http, limit));
    const stale = summaries.map((summary) => isStale(summary, selectOrder(getState(), summary.id)));
    const wanted = summaries.filter((_, index) => stale[index]);
    if (wanted.length < FEW) await Promise.all(wanted.map(({ id }) => dispatch(loadOrder(id))));
    else if (limit < MAX_KEPT_ORDERS) await dispatch(refresh(MAX_KEPT_ORDERS));
    else dispatch(ordersReceived(await getFullOrders(http, stale.lastIndexOf(true) + 1)));
  };

export const ordersSyncer: Syncer = {
  async pull(dispatch, getState) {
    const state = getState();
    // Closed orders never change, so it is enough to look a few past the oldest that is open.
    const open = selectOrders(state).map((order) => !isClosed(order.status) || paymentMoving(order));
    const limit = state.orders.loaded ? open.lastIndexOf(true) + 1 + FEW : MAX_KEPT_ORDERS;
    try {
      await dispatch(refresh(Math.min(limit, MAX_KEPT_ORDERS)));
      dispatch(ordersRefreshed());
    } catch (error) {
      dispatch(ordersFailed());
      throw error;
    }
  },
};
