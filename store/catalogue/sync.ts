import { customerForgotten } from '../persist';
import type { Syncer } from '../types';
import { followFeed, readOffers } from './feed';
import { loadStoredRange } from './loading';
import { fetchOwnProducts, storeOwnProducts } from './ownProducts';
import { reprice } from './priceClock';
import { searchAhead } from './searchAhead';
import { refreshEnded } from './slice';

export const catalogueSyncer: Syncer = {
  async pull(dispatch, getState) {
    try {
      dispatch(reprice);
      await dispatch(loadStoredRange);
      // On a new device, prices must be right before the first product is shown at one.
      if (getState().catalogue.categories.length === 0) await dispatch(readOffers);
      await dispatch(fetchOwnProducts);
      await dispatch(followFeed);
      // Some of them may have just changed.
      await dispatch(fetchOwnProducts);
      dispatch(refreshEnded({ failed: false }));
    } catch (error) {
      dispatch(refreshEnded({ failed: true }));
      throw error;
    } finally {
      void dispatch(searchAhead);
      await dispatch(storeOwnProducts);
    }
  },
  listen: (listen) =>
    listen({
      actionCreator: customerForgotten,
      effect: (_action, { dispatch }) => dispatch(storeOwnProducts),
    }),
};
