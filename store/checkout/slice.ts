import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NEW_CARD, type EnteredCard } from '@/domain/checkout/cardChoice';
import type { Choices } from '@/domain/checkout/plan';
import { HOUR_MS } from '@/domain/londonTime';
import type { NewOrder } from '@/domain/wire/orders';
import type { CardChoice } from '@/domain/wire/payments';
import { storePart } from '../persist';

/** A tap on Pay, stored with its keys before anything is sent, and sent again until the server answers. */
type PendingPayment = { card: CardChoice; startedAt: number; unanswered?: boolean } & (
  { order: NewOrder; orderId?: undefined } | { orderId: string; retry: boolean }
);

interface CheckoutState {
  choices: Choices;
  openedAt: number;
  pending?: PendingPayment;
  /** The order whose payment the customer has yet to see the end of. */
  followedOrderId?: string;
  /** Why the last tap on Pay was turned down, where the screen would not otherwise show it. */
  refusal?: string;
}

const initialState: CheckoutState = { choices: { destination: {}, card: { save: false } }, openedAt: 0 };

// As long as the processor honours the token of a card that was entered.
const CHOICES_LAST_MS = HOUR_MS;

const slice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {
    checkoutOpened(state, { payload: now }: PayloadAction<number>) {
      if (!state.pending && now - state.openedAt > CHOICES_LAST_MS) state.choices = initialState.choices;
      state.openedAt = now;
      state.refusal = undefined;
    },
    choicesMade(state, { payload }: PayloadAction<Partial<Choices>>) {
      Object.assign(state.choices, payload);
    },
    cardEntered({ choices }, { payload: entered }: PayloadAction<EnteredCard>) {
      choices.card = { ...choices.card, cardId: NEW_CARD, entered };
    },
    paymentStarted(state, { payload }: PayloadAction<PendingPayment>) {
      state.pending = payload;
      state.refusal = undefined;
    },
    paymentUnanswered({ pending }) {
      if (pending) pending.unanswered = true;
    },
    orderPlaced(state, { payload: orderId }: PayloadAction<string>) {
      if (!state.pending) return;
      state.pending = { card: state.pending.card, startedAt: state.pending.startedAt, orderId, retry: false };
    },
    /** No order came of it, and every choice is kept. */
    paymentAbandoned(state, { payload: refusal }: PayloadAction<string | undefined>) {
      state.pending = undefined;
      state.refusal = refusal;
    },
    paymentAnswered(state, { payload: refusal }: PayloadAction<string | undefined>) {
      state.followedOrderId = state.pending?.orderId;
      state.pending = undefined;
      state.refusal = refusal;
    },
    outcomeSeen(state, { payload: orderId }: PayloadAction<string>) {
      if (state.followedOrderId === orderId) state.followedOrderId = undefined;
    },
    cardChoiceDropped(state) {
      state.choices.card = initialState.choices.card;
    },
    orderPaid(state) {
      state.choices = initialState.choices;
    },
  },
});

export const {
  cardChoiceDropped,
  cardEntered,
  checkoutOpened,
  choicesMade,
  orderPaid,
  orderPlaced,
  outcomeSeen,
  paymentAbandoned,
  paymentAnswered,
  paymentStarted,
  paymentUnanswered,
} = slice.actions;
export const checkoutPart = storePart(slice.reducer, { persist: { blacklist: ['refusal'] } });
