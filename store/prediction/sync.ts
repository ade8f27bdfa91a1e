import { MINUTE_MS } from '@/domain/londonTime';
import { orderingDay } from '@/domain/prediction/history';
import { getBestSellerIds, getPeerProducts } from '@/services/api/peers';
import { customerReceived } from '../session/slice';
import type { Syncer } from '../types';
import { dayBegan, popularityReceived } from './slice';

/** The server takes a new snapshot no more often than this. */
const FRESH_FOR_MS = 15 * MINUTE_MS;

export const predictionSyncer: Syncer = {
  async pull(dispatch, getState, { http, now }) {
    const { prediction, session } = getState();
    // Before any request, so that the day turns offline too.
    const today = orderingDay(now());
    if (today !== prediction.today) dispatch(dayBegan(today));

    const businessType = session.customer?.businessType;
    const { fetched } = prediction;
    if (!businessType || (fetched?.businessType === businessType && now() - fetched.at < FRESH_FOR_MS))
      return;
    const [peers, bestSellerIds] = await Promise.all([getPeerProducts(http), getBestSellerIds(http)]);
    const peerIds = peers.map(({ id }) => id);
    dispatch(popularityReceived({ peerIds, bestSellerIds, fetched: { at: now(), businessType } }));
  },

  listen: (listen) =>
    listen({
      predicate: (action, state) =>
        customerReceived.match(action) &&
        state.session.customer?.businessType !== state.prediction.fetched?.businessType,
      effect: (_action, { extra }) => void extra.sync('prediction'),
    }),
};
