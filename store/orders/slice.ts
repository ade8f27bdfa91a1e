import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Order } from '@/domain/wire/orders';
import { storePart } from '../persist';
import { sameJson } from '../sameJson';
import { withinBudget } from './budget';

interface OrdersState {
  /** Newest first, and kept on the device. */
  recent: Order[];
  /** Opened since launch, but past the storage budget. */
  older: Order[];
  loaded: boolean;
  failed: boolean;
}

const initialState: OrdersState = { recent: [], older: [], loaded: false, failed: false };

// Events only accumulate, so a reply with fewer was overtaken on its way here.
const isNews = (order: Order, held?: Order) =>
  !held || (order.events.length >= held.events.length && !sameJson(order, held));

const slice = createSlice({
  name: 'orders',
  initialState,
  reducers: {
    ordersReceived(state, { payload }: PayloadAction<Order[]>) {
      const { recent, older } = original(state);
      const held = new Map([...recent, ...older].map((order) => [order.id, order]));
      const news = payload.filter((order) => isNews(order, held.get(order.id)));
      if (news.length === 0) return;
      for (const order of news) held.set(order.id, order);
      const all = [...held.values()].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
      const kept = withinBudget(all);
      if (kept.length !== recent.length || kept.some((order, index) => order !== recent[index]))
        state.recent = kept;
      state.older = all.slice(kept.length);
    },
    ordersRefreshed(state) {
      state.loaded = true;
      state.failed = false;
    },
    ordersFailed(state) {
      state.failed = true;
    },
  },
});

export const { ordersReceived, ordersRefreshed, ordersFailed } = slice.actions;
export const ordersPart = storePart(slice.reducer, { persist: { whitelist: ['recent', 'loaded'] } });
