import { getCards } from '@/services/api/payments';
import { sameJson } from '../sameJson';
import type { Syncer } from '../types';
import { cardsReceived } from './slice';

export const cardsSyncer: Syncer = {
  async pull(dispatch, getState, { http }) {
    const before = getState().cards;
    const items = await getCards(http);
    // A card removed while the list was on its way must not come back.
    if (getState().cards.items !== before.items) return;
    if (!before.loaded || !sameJson(items, before.items)) dispatch(cardsReceived(items));
  },
};
