import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Favourite, FavouriteEdit } from '@/domain/wire/favourites';
import { storePart } from '../persist';

interface FavouritesState {
  /** The server's list, as it last gave it. */
  confirmed: Favourite[];
  /** Edits that the server has not answered, oldest first. */
  queue: FavouriteEdit[];
  loaded: boolean;
}

const initialState: FavouritesState = { confirmed: [], queue: [], loaded: false };

const slice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    favouritesEdited(state, { payload }: PayloadAction<FavouriteEdit[]>) {
      state.queue.push(...payload);
    },
    /** `answered` counts the edits at the head of the queue that this reply settles. */
    favouritesReceived(state, { payload }: PayloadAction<{ items: Favourite[]; answered: number }>) {
      state.confirmed = payload.items;
      state.queue.splice(0, payload.answered);
      state.loaded = true;
    },
  },
});

export const { favouritesEdited, favouritesReceived } = slice.actions;
export const favouritesPart = storePart(slice.reducer, { persist: true });
