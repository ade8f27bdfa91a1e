import { t } from '@/constants/translations';
import { PAYMENT_WINDOW_MS } from '@/domain/orderStatus';
import { orderRefusalSchema, type NewOrder } from '@/domain/wire/orders';
import type { CardChoice } from '@/domain/wire/payments';
import { ApiError, failureOf, type ApiFailure } from '@/services/api/errors';
import { postOrder } from '@/services/api/orders';
import { charge, retryCharge } from '@/services/api/payments';
import {
  acceptPrices,
  selectBasketLine,
  selectBasketQuote,
  selectBasketWaiting,
  selectPriceChanges,
} from '../basket';
import { loadOrder, ordersReceived } from '../orders';
import type { AppThunk } from '../types';
import { selectChoices, selectPendingPayment } from './selectors';
import {
  cardChoiceDropped,
  orderPlaced,
  paymentAbandoned,
  paymentAnswered,
  paymentUnanswered,
} from './slice';
import { strikeSlot } from './slots';

/**
 * Fetches whatever the refusal says that this device had wrong, which is enough to send checkout to the right
 * step. Resolves to a message only where the screen would not then explain itself.
 */
const learnFrom =
  (failure: ApiFailure): AppThunk<Promise<string | undefined>> =>
  async (dispatch, getState, { sync }) => {
    const refusal = orderRefusalSchema.safeParse(failure).data;
    switch (refusal?.code) {
      case 'slot_unavailable': {
        const { slot } = selectChoices(getState());
        if (slot) dispatch(strikeSlot(slot));
        return slot ? undefined : refusal.message;
      }
      case 'price_changed': {
        // A line added before its product reached the device has no seen price but the one on Review.
        const firstSeen = refusal.details.lines
          .filter(({ productId }) => selectBasketLine(getState(), productId)?.seenPricePence === null)
          .map(({ productId, wasPence }) => ({ productId, nowPence: wasPence }));
        dispatch(acceptPrices(firstSeen));
        await sync('catalogue');
        return selectPriceChanges(getState()).length > 0 ? undefined : t('checkout.refusal.totalChanged');
      }
      case 'lines_unavailable':
        await sync('catalogue');
        return selectBasketQuote(getState()).unavailable.length > 0 ? undefined : refusal.message;
      case 'basket_changed':
        await Promise.all([sync('basket'), sync('catalogue')]);
        return t('checkout.refusal.basketChanged');
      case 'unpaid_order':
        return (await sync('orders')) ? undefined : refusal.message;
      default:
        await Promise.all([sync('account'), sync('branches'), sync('catalogue')]);
        return failure.message;
    }
  };

const place =
  (order: NewOrder): AppThunk<Promise<void>> =>
  async (dispatch, getState, { http, sync }) => {
    if (selectBasketWaiting(getState()) && !(await sync('basket'))) {
      throw new ApiError({ code: 'unreachable', message: t('auth.unreachable'), refused: false });
    }
    const stillWanted = () => {
      const pending = selectPendingPayment(getState());
      return pending && 'order' in pending && pending.order.idempotencyKey === order.idempotencyKey;
    };
    if (!stillWanted()) return;
    try {
      const placed = await postOrder(http, order);
      dispatch(ordersReceived([placed]));
      if (stillWanted()) dispatch(orderPlaced(placed.id));
    } catch (error) {
      const failure = failureOf(error);
      if (!failure.refused) throw error;
      const message = await dispatch(learnFrom(failure));
      if (stillWanted()) dispatch(paymentAbandoned(message));
    }
  };

const settle =
  (orderId: string, message?: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(loadOrder(orderId)).catch((error: unknown) => {
      if (!failureOf(error).refused) throw error;
    });
    dispatch(paymentAnswered(message));
  };

const pay =
  (orderId: string, card: CardChoice, retry: boolean): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { http, sync }) => {
    try {
      dispatch(ordersReceived([await (retry ? retryCharge : charge)(http, orderId, card)]));
      dispatch(paymentAnswered());
    } catch (error) {
      const { refused, status, code, message } = failureOf(error);
      // Nothing was attempted, so the customer can try the same card when they choose to.
      if (code === 'processor_unavailable') return dispatch(settle(orderId, message));
      if (!refused) throw error;
      void sync('cards');
      await dispatch(settle(orderId, status === 404 ? t('checkout.card.gone') : message));
    }
    dispatch(cardChoiceDropped());
  };

/** Sends the pending payment's next request. It throws when there is no answer, and is then run again as it was. */
export const sendPayment: AppThunk<Promise<void>> = async (dispatch, getState, { now }) => {
  const pending = selectPendingPayment(getState());
  if (!pending) return;
  // A tap from last night must not order or charge this morning. It only finds out what became of it.
  const lapsed = now() - pending.startedAt > PAYMENT_WINDOW_MS;
  try {
    if (!('order' in pending)) {
      await dispatch(lapsed ? settle(pending.orderId) : pay(pending.orderId, pending.card, pending.retry));
    } else if (lapsed) dispatch(paymentAbandoned(t('checkout.refusal.tooLate')));
    else await dispatch(place(pending.order));
  } catch (error) {
    dispatch(paymentUnanswered());
    throw error;
  }
};
