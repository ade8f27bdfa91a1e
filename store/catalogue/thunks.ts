import type { PublishedProduct } from '@/domain/wire/catalogue';
import { getProduct, getSuggestions } from '@/services/api/catalogue';
import { failureOf } from '@/services/api/errors';
import type { AppThunk, RootState } from '../types';
import { loadStoredDetails } from './loading';
import { selectProduct, selectProductDetail } from './selectors';
import { detailsReceived, productsReceived, productViewed } from './slice';

/** Fetches what has changed. Resolves to whether the catalogue is now up to date. */
export const refreshCatalogue =
  (): AppThunk<Promise<boolean>> =>
  (_dispatch, _getState, { sync }) =>
    sync('catalogue');

export const fetchSuggestions =
  (query: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { http }) => {
    // A failure has already raised the offline bar, and the device's own matches stand.
    const rows = await getSuggestions(http, query).catch(() => []);
    dispatch(productsReceived(rows));
  };

export const receiveInFull =
  (products: PublishedProduct[]): AppThunk =>
  (dispatch) => {
    const rows = products.map(({ ingredients, gtin, nutrientRef, nutrients, ...row }) => row);
    dispatch(productsReceived(rows));
    dispatch(detailsReceived(products));
  };

export function hasCurrentDetail(state: RootState, id: string): boolean {
  const product = selectProduct(state, id);
  return product !== undefined && (selectProductDetail(state, id)?.version ?? -1) >= product.version;
}

/** Brings a product's full detail, from the device if that is current, and keeps it as recently viewed. */
export const viewProduct =
  (id: string): AppThunk<Promise<'ready' | 'offline' | 'missing'>> =>
  async (dispatch, getState, { http, now }) => {
    try {
      await dispatch(loadStoredDetails);
      if (!hasCurrentDetail(getState(), id)) dispatch(receiveInFull([await getProduct(http, id)]));
      return 'ready';
    } catch (error) {
      return failureOf(error).refused ? 'missing' : 'offline';
    } finally {
      dispatch(productViewed({ id, at: now() }));
    }
  };
