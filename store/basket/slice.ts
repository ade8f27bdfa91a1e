import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { Basket, SkippedLine } from '@/domain/wire/basket';
import type { ProductQuantity } from '@/domain/wire/common';
import { storePart } from '../persist';
import { storedBasket } from './stored';

export interface HeldLine {
  qty: number;
  position: number;
  addedAt: number;
  seenPricePence: number | null;
  leftOver: boolean;
}

/** An edit that the server has yet to confirm. Its quantity is the line's, or 0 when there is no line. */
export interface UnsentEdit {
  seq: number;
  updatedAt: number;
  addedAt: number;
}

export type LineEdit = ProductQuantity & Partial<HeldLine>;

export interface BasketState {
  /** What the customer sees: the server's basket with this device's edits on top. */
  lines: Record<string, HeldLine>;
  unsent: Record<string, UnsentEdit>;
  deviceId: string;
  lastSeq: number;
  /** The latest stamp on the server's basket. Null until it has been read once. */
  serverStamp: number | null;
  skipped: SkippedLine[];
  /** Taken out, set to 0 on an order sheet or dismissed from a reminder since the basket was last empty. */
  passedOver: string[];
}

interface Received {
  basket: Basket;
  /** Edits up to this number were in the request that this answers. */
  sentSeq: number;
}

const initialState: BasketState = {
  lines: {},
  unsent: {},
  deviceId: '',
  lastSeq: 0,
  serverStamp: null,
  skipped: [],
  passedOver: [],
};

const without = (skipped: SkippedLine[], lines: readonly { productId: string }[]) => {
  const gone = new Set(lines.map((line) => line.productId));
  return skipped.filter((line) => !gone.has(line.productId));
};

function passedOverAfter(before: BasketState, lines: BasketState['lines']) {
  const gone = Object.keys(before.lines).filter((productId) => !lines[productId]);
  if (gone.length === 0) return before.passedOver;
  return Object.keys(lines).length === 0 ? [] : [...before.passedOver, ...gone];
}

function forgetSent(state: BasketState, sentSeq: number) {
  const unsent = Object.entries(original(state.unsent) ?? state.unsent);
  const left = unsent.filter(([, edit]) => edit.seq > sentSeq);
  if (left.length < unsent.length) state.unsent = Object.fromEntries(left);
}

const slice = createSlice({
  name: 'basket',
  initialState,
  reducers: {
    // Copies the two records by hand: drafting each line of a large batch costs more than the batch does.
    linesEdited(state, { payload }: PayloadAction<{ edits: LineEdit[]; now: number; deviceId: string }>) {
      const before = original(state) ?? state;
      const lines = { ...before.lines };
      const unsent = { ...before.unsent };
      const now = Math.round(payload.now);
      // Counting on from the time means that no number is used twice, even if the last few were never stored.
      let lastSeq = Math.max(before.lastSeq, now);
      let lastPosition = Math.max(0, ...Object.values(lines).map((line) => line.position));

      for (const { productId, ...edit } of payload.edits) {
        const lastStamp = Math.max(before.serverStamp ?? 0, unsent[productId]?.updatedAt ?? 0);
        const updatedAt = Math.max(now, lastStamp + 1);
        const held = lines[productId] ?? {
          position: ++lastPosition,
          addedAt: updatedAt,
          seenPricePence: null,
        };
        const line = { ...held, ...edit, leftOver: false };
        if (line.qty > 0) lines[productId] = line;
        else delete lines[productId];
        unsent[productId] = { seq: ++lastSeq, updatedAt, addedAt: line.addedAt };
      }

      const stillSkipped = without(
        before.skipped,
        payload.edits.filter((edit) => edit.qty > 0),
      );
      const skipped = stillSkipped.length < before.skipped.length ? stillSkipped : before.skipped;
      // Immer would walk every line of a record that is not frozen already.
      for (const record of [lines, unsent]) Object.freeze(record);
      const passedOver = passedOverAfter(before, lines);
      return { ...before, lines, unsent, lastSeq, skipped, passedOver, deviceId: payload.deviceId };
    },

    basketReceived(state, { payload: { basket, sentSeq } }: PayloadAction<Received>) {
      const held = original(state.lines) ?? state.lines;
      forgetSent(state, sentSeq);
      const newer = new Set(Object.keys(state.unsent));
      const lines = Object.fromEntries(Object.entries(held).filter(([productId]) => newer.has(productId)));
      for (const { productId, addedAt, ...rest } of basket.lines) {
        if (newer.has(productId)) continue;
        const line = { ...rest, addedAt: Date.parse(addedAt) };
        const known = held[productId];
        // Keeping the same object spares the row a redraw.
        lines[productId] = known && shallowEqual(known, line) ? known : line;
      }
      if (!shallowEqual(held, lines)) state.lines = Object.freeze(lines);
      state.passedOver = passedOverAfter(original(state) ?? state, lines);
      state.serverStamp = Date.parse(basket.updatedAt);
    },

    editsAbandoned(state, { payload: sentSeq }: PayloadAction<number>) {
      forgetSent(state, sentSeq);
    },

    linesSkipped(state, { payload }: PayloadAction<SkippedLine[]>) {
      state.skipped = [...without(state.skipped, payload), ...payload];
    },

    skippedDismissed(state, { payload }: PayloadAction<readonly { productId: string }[]>) {
      state.skipped = without(state.skipped, payload);
    },

    productsPassedOver(state, { payload: productIds }: PayloadAction<string[]>) {
      state.passedOver.push(...productIds);
    },
  },
});

export const {
  linesEdited,
  basketReceived,
  editsAbandoned,
  linesSkipped,
  skippedDismissed,
  productsPassedOver,
} = slice.actions;
export const basketPart = storePart(slice.reducer, { persist: storedBasket });
