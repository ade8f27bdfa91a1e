import { isPaid } from '@/domain/orderStatus';
import { ordersReceived, selectOrder, selectUnpaidOrder } from '../orders';
import type { AppThunk, Syncer } from '../types';
import { selectLikelySlotQuery, selectPaying } from './selectors';
import { sendPayment } from './sendPayment';
import { orderPaid } from './slice';
import { warmSlots } from './slots';

const warmLikelySlots: AppThunk = (dispatch, getState) => {
  const query = selectLikelySlotQuery(getState());
  if (query && getState().session.signedIn) dispatch(warmSlots(query));
};

export const checkoutSyncer: Syncer = {
  waiting: (state) => Number(selectPaying(state)),
  push: sendPayment,
  pull: async (dispatch) => dispatch(warmLikelySlots),

  listen(listen) {
    listen({
      predicate: (_action, state, before) => selectLikelySlotQuery(state) !== selectLikelySlotQuery(before),
      effect: (_action, { dispatch }) => dispatch(warmLikelySlots),
    });
    // However the news arrives: the charge's own reply, a later refresh, or payment on another device.
    listen({
      actionCreator: ordersReceived,
      effect(_action, { dispatch, getState, getOriginalState, extra: { sync } }) {
        const waiting = selectUnpaidOrder(getOriginalState());
        const order = waiting && selectOrder(getState(), waiting.id);
        if (!order || !isPaid(order.status)) return;
        dispatch(orderPaid());
        void sync('basket');
        void sync('cards');
      },
    });
  },
};
