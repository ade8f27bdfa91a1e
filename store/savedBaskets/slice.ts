import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MAX_SAVED_BASKETS } from '@/domain/limits';
import type { ErrorReply } from '@/domain/wire/common';
import { basketNameKey, type SavedBasket, type SavedBasketChange } from '@/domain/wire/savedBaskets';
import { storePart } from '../persist';
import { sameJson } from '../sameJson';

/** What the server has yet to hear about one basket. Later changes fold into it. */
export interface UnsentChange {
  kind: 'create' | 'update' | 'delete';
  /** For an update, so that a rename here does not undo another device's change to the lines. */
  fields: (keyof SavedBasketChange)[];
  revision: number;
  /** Why the server would not take it. It is not sent again until the cause may have gone. */
  refusal?: Pick<ErrorReply, 'code' | 'message'>;
}

export interface SavedBasketsState {
  baskets: Record<string, SavedBasket>;
  unsent: Record<string, UnsentChange>;
  lastRevision: number;
  /** False until this device has seen the server's list once. */
  known: boolean;
}

type Answer<Extra = object> = PayloadAction<{ id: string; revision: number } & Extra>;

const initialState: SavedBasketsState = { baskets: {}, unsent: {}, lastRevision: 0, known: false };

function causeHasGone(code: string, mine: SavedBasket, theirs: SavedBasket[]): boolean {
  if (code === 'limit_reached') return theirs.length < MAX_SAVED_BASKETS;
  const sameName = (other: SavedBasket) =>
    other.id !== mine.id && basketNameKey(other.name) === basketNameKey(mine.name);
  return code === 'name_taken' && !theirs.some(sameName);
}

const slice = createSlice({
  name: 'savedBaskets',
  initialState,
  reducers: {
    basketSaved(state, { payload: basket }: PayloadAction<SavedBasket>) {
      state.baskets[basket.id] = basket;
      state.unsent[basket.id] = { kind: 'create', fields: [], revision: ++state.lastRevision };
    },

    savedBasketChanged(
      state,
      { payload: { id, change } }: PayloadAction<{ id: string; change: SavedBasketChange }>,
    ) {
      const basket = state.baskets[id];
      if (!basket) return;
      Object.assign(basket, change);
      const unsent = (state.unsent[id] ??= { kind: 'update', fields: [], revision: 0 });
      unsent.fields = [...new Set([...unsent.fields, ...(Object.keys(change) as UnsentChange['fields'])])];
      unsent.revision = ++state.lastRevision;
      if (change.name) delete unsent.refusal;
    },

    savedBasketDeleted(state, { payload: id }: PayloadAction<string>) {
      delete state.baskets[id];
      state.unsent[id] = { kind: 'delete', fields: [], revision: ++state.lastRevision };
    },

    changeConfirmed(state, { payload: { id, revision, basket } }: Answer<{ basket?: SavedBasket }>) {
      if (state.unsent[id]?.revision !== revision) return;
      delete state.unsent[id];
      if (basket) state.baskets[id] = basket;
    },

    changeRefused(state, { payload: { id, revision, refusal } }: Answer<Pick<UnsentChange, 'refusal'>>) {
      const unsent = state.unsent[id];
      if (unsent?.revision === revision) unsent.refusal = refusal;
    },

    /** Another device deleted it. Work done here brings it back; merely having loaded it does not. */
    foundDeleted(state, { payload: id }: PayloadAction<string>) {
      const unsent = state.unsent[id];
      if (unsent?.kind !== 'update') return;
      if (unsent.fields.some((field) => field !== 'lastUsedAt')) unsent.kind = 'create';
      else {
        delete state.unsent[id];
        delete state.baskets[id];
      }
    },

    listReceived(state, { payload: items }: PayloadAction<SavedBasket[]>) {
      const baskets = Object.fromEntries(items.map((basket) => [basket.id, basket]));
      for (const [id, unsent] of Object.entries(state.unsent)) {
        const mine = state.baskets[id];
        if (!mine) {
          delete baskets[id];
          continue;
        }
        const theirs = unsent.kind === 'update' ? baskets[id] : undefined;
        baskets[id] = theirs
          ? { ...theirs, ...Object.fromEntries(unsent.fields.map((field) => [field, mine[field]])) }
          : mine;
        if (unsent.refusal && causeHasGone(unsent.refusal.code, mine, items)) delete unsent.refusal;
      }
      for (const basket of Object.values(baskets)) {
        if (!sameJson(basket, state.baskets[basket.id])) state.baskets[basket.id] = basket;
      }
      for (const id of Object.keys(state.baskets)) if (!baskets[id]) delete state.baskets[id];
      state.known = true;
    },
  },
});

export const {
  basketSaved,
  savedBasketChanged,
  savedBasketDeleted,
  changeConfirmed,
  changeRefused,
  foundDeleted,
  listReceived,
} = slice.actions;
export const savedBasketsPart = storePart(slice.reducer, { persist: true });
