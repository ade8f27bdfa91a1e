import { t } from '@/constants/translations';
import { MAX_FAVOURITE_EDITS } from '@/domain/wire/favourites';
import { failureOf } from '@/services/api/errors';
import { getFavourites, patchFavourites } from '@/services/api/favourites';
import { showNotice } from '@/services/device/notices';
import { sameJson } from '../sameJson';
import type { Syncer } from '../types';
import { showFavouritesFull } from './notices';
import { favouritesReceived } from './slice';

export const favouritesSyncer: Syncer = {
  waiting: (state) => state.favourites.queue.length,

  async push(dispatch, getState, { http }) {
    const { queue, confirmed } = getState().favourites;
    const edits = queue.slice(0, MAX_FAVOURITE_EDITS);
    const { items, refused } = await patchFavourites(http, edits).catch((error: unknown) => {
      const failure = failureOf(error);
      if (!failure.refused) throw error;
      showNotice({ tone: 'error', title: t('favourites.refused'), detail: failure.message });
      return { items: confirmed, refused: [] };
    });
    // Another window's queue may have taken this one's place meanwhile.
    const answered = getState().favourites.queue[0] === edits[0] ? edits.length : 0;
    dispatch(favouritesReceived({ items, answered }));

    const overLimit = refused.filter(({ reason }) => reason === 'limit_reached').length;
    if (overLimit > 0) showFavouritesFull(overLimit);
    else if (refused.length > 0) {
      showNotice({ tone: 'warning', title: t('favourites.unknown', { count: refused.length }) });
    }
  },

  async pull(dispatch, getState, { http }) {
    const items = await getFavourites(http);
    const { confirmed, loaded } = getState().favourites;
    if (!loaded || !sameJson(items, confirmed)) dispatch(favouritesReceived({ items, answered: 0 }));
  },
};
