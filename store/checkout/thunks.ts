import { t } from '@/constants/translations';
import type { Quote } from '@/domain/basketQuote';
import type { PayingCard } from '@/domain/checkout/cardChoice';
import type { Slot } from '@/domain/wire/branches';
import type { NewOrder, Order } from '@/domain/wire/orders';
import type { CardChoice } from '@/domain/wire/payments';
import { failureOf } from '@/services/api/errors';
import { postCancellation } from '@/services/api/orders';
import { randomUUID } from '@/services/device/ids';
import { showNotice } from '@/services/device/notices';
import { ordersReceived } from '../orders/slice';
import type { AppThunk } from '../types';
import { selectChoices, selectPaying } from './selectors';
import { checkoutOpened, paymentStarted } from './slice';

export const openCheckout =
  (): AppThunk =>
  (dispatch, _getState, { now, sync }) => {
    dispatch(checkoutOpened(now()));
    // So that a changed price or another device's edit shows before Pay is tapped, not after.
    void sync('basket');
    void sync('catalogue');
  };

const startPayment =
  (
    target: { order: NewOrder } | { orderId: string; retry: boolean },
    card: PayingCard,
  ): AppThunk<Promise<unknown>> =>
  async (dispatch, getState, { now, sync }) => {
    if (selectPaying(getState())) return;
    const { save } = selectChoices(getState()).card;
    const source = 'token' in card ? { newCard: card.token, save } : { cardId: card.id };
    const choice: CardChoice = { idempotencyKey: randomUUID(), ...source };
    dispatch(paymentStarted({ ...target, card: choice, startedAt: now() }));
    return sync('checkout');
  };

interface Reviewed {
  quote: Quote;
  slot: Slot;
  addressId?: string;
  card: PayingCard;
}

/** Orders exactly what Review showed. The server refuses it if any of that no longer holds. */
export function payForBasket({ quote, slot, addressId, card }: Reviewed) {
  const order: NewOrder = {
    idempotencyKey: randomUUID(),
    fulfilment: quote.fulfilment,
    slotId: slot.id,
    addressId: quote.fulfilment === 'deliver' ? addressId : undefined,
    lines: quote.lines.map(({ productId, qty, unitPricePence }) => ({ productId, qty, unitPricePence })),
    totalPence: quote.totals.totalPence,
  };
  return startPayment({ order }, card);
}

export const payForOrder = ({ id, status }: Order, card: PayingCard) =>
  startPayment({ orderId: id, retry: status === 'payment_failed' }, card);

/** Resolves to whether the order is now cancelled. */
export const cancelUnpaidOrder =
  (orderId: string): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { http, sync }) => {
    try {
      dispatch(ordersReceived([await postCancellation(http, orderId)]));
      return true;
    } catch (error) {
      showNotice({
        title: t('checkout.payment.cancelFailed'),
        detail: failureOf(error).message,
        tone: 'error',
      });
      void sync('orders');
      return false;
    }
  };
