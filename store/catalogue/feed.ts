import { unpackRows } from '@/domain/packedRows';
import { getCategories, getChanges, getPromotions } from '@/services/api/catalogue';
import { sameJson } from '../sameJson';
import type { AppThunk } from '../types';
import { indexShelved, loadStoredRange } from './loading';
import { shelfOf } from './shelves';
import {
  categoriesReceived,
  feedAdvanced,
  productsChanged,
  promotionsReceived,
  rangeDropped,
  revisionRead,
} from './slice';

const dropRange: AppThunk<Promise<void>> = (dispatch, _getState, { catalogueCache }) => {
  dispatch(rangeDropped());
  return catalogueCache.dropRange();
};

export const readOffers: AppThunk<Promise<void>> = async (dispatch, getState, { http, now }) => {
  const [categories, promotions] = await Promise.all([getCategories(http), getPromotions(http)]);
  const held = getState().catalogue;
  if (!sameJson(categories, held.categories)) dispatch(categoriesReceived(categories));
  if (!sameJson(promotions, held.promotions)) dispatch(promotionsReceived({ promotions, now: now() }));
};

/** Reads the changes feed to its end. Each page is stored as it comes, so an interrupted download carries on. */
export const followFeed: AppThunk<Promise<void>> = async (dispatch, getState, { http, catalogueCache }) => {
  const unusableCursor = await dispatch(loadStoredRange);
  // The download starts again, over what is left. The old cursor still tells whether that is this database's.
  if (unusableCursor && !getState().catalogue.cursor && (await getChanges(http, unusableCursor)).reset) {
    await dispatch(dropRange);
  }

  for (let more = true; more;) {
    const before = getState().catalogue;
    const page = await getChanges(http, before.cursor);
    more = page.more;
    if (page.reset) await dispatch(dropRange);
    if (page.revision !== before.revision) {
      await dispatch(readOffers);
      dispatch(revisionRead(page.revision));
    }
    if (page.cursor === before.cursor) continue;

    const rows = unpackRows(page);
    dispatch(productsChanged(rows));
    await dispatch(indexShelved);
    const progress = { cursor: page.cursor, complete: getState().catalogue.complete || !more };
    dispatch(feedAdvanced(progress));
    const changed = new Set(rows.map(({ id }) => shelfOf(id)));
    await catalogueCache.saveRange(getState().catalogue.shelves, changed, progress);
  }
};
