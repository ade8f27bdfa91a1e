import { customerForgotten } from '../persist';
import type { Syncer } from '../types';
import { followFeed } from './feed';
import { loadStoredRange } from './loading';
import { fetchOwnProducts, storeOwnProducts } from './ownProducts';
import { reprice } from './priceClock';
import { refreshEnded } from './slice';

export const catalogueSyncer: Syncer = {
  async pull(dispatch) {
    try {
      dispatch(reprice);
      await dispatch(loadStoredRange);
      await dispatch(fetchOwnProducts);
      await dispatch(followFeed);
      // Some of them may have just changed.
      await dispatch(fetchOwnProducts);
      dispatch(refreshEnded({ failed: false }));
    } catch (error) {
      dispatch(refreshEnded({ failed: true }));
      throw error;
    } finally {
      await dispatch(storeOwnProducts);
    }
  },
  listen: (listen) =>
    listen({
      actionCreator: customerForgotten,
      effect: (_action, { dispatch }) => dispatch(storeOwnProducts),
    }),
};
