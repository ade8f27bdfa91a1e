import type { AppThunk } from '../types';
import { repriced } from './slice';

/** Moves prices on if a promotion has started or ended. Returns how long it is until the next one does. */
export const reprice: AppThunk<number> = (dispatch, getState, services) => {
  const { promotions, pricedAt } = getState().catalogue;
  const now = services.now();
  const turns = promotions.flatMap(({ startsAt, endsAt }) => [Date.parse(startsAt), Date.parse(endsAt)]);
  // A corrected clock can also go back over one.
  if (turns.some((turn) => turn <= now !== turn <= pricedAt)) dispatch(repriced(now));
  return turns.reduce((soonest, turn) => (turn > now ? Math.min(soonest, turn - now) : soonest), Infinity);
};
