import type { EnteredCard } from '@/domain/checkout/cardChoice';
import type { CardSetup } from '@/domain/wire/payments';
import { failureOf } from '@/services/api/errors';
import { createCardSetup, readCardSetup, removeCard } from '@/services/api/payments';
import type { AppThunk, RootState } from '../types';
import { cardRemoved } from './slice';

/** The last used comes first. */
export const selectCards = (state: RootState) => state.cards.items;

export const selectCardsLoaded = (state: RootState) => state.cards.loaded;

export const beginCardEntry =
  (): AppThunk<Promise<CardSetup>> =>
  (_dispatch, _getState, { http }) =>
    createCardSetup(http);

export const finishCardEntry =
  (setupId: string): AppThunk<Promise<EnteredCard | null>> =>
  (_dispatch, _getState, { http }) =>
    readCardSetup(http, setupId);

export const removeSavedCard =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { http }) => {
    await removeCard(http, id).catch((error: unknown) => {
      // Already gone, by another device's hand or a request whose reply was lost.
      if (failureOf(error).status !== 404) throw error;
    });
    dispatch(cardRemoved(id));
  };
