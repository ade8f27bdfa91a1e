import { t } from '@/constants/translations';
import { MAX_FAVOURITES } from '@/domain/limits';
import type { ProductQuantity } from '@/domain/wire/common';
import { showNotice } from '@/services/device/notices';
import { offerUndo, selectBasketQuantity } from '../basket';
import { selectProduct } from '../catalogue/selectors';
import { selectUsualQuantity } from '../prediction';
import type { AppThunk } from '../types';
import { showFavouritesFull } from './notices';
import { selectFavourites, selectFavouritesById, selectIsFavourite } from './selectors';
import { favouritesEdited } from './slice';

type Change =
  | { kind: 'add'; productId: string; defaultQty: number; before?: string }
  | { kind: 'quantity'; productId: string; defaultQty: number }
  | { kind: 'remove'; productId: string };

/** Stamps each change later than the favourite that the customer was looking at, however slow the clock. */
export const changeFavourites =
  (changes: Change[]): AppThunk =>
  (dispatch, getState, { now }) => {
    const seen = selectFavouritesById(getState());
    const edits = changes.map((change) => {
      const updatedAt = seen.get(change.productId)?.updatedAt;
      const at = Math.max(now(), updatedAt ? Date.parse(updatedAt) + 1 : 0);
      return { ...change, at: new Date(at).toISOString() };
    });
    if (edits.length > 0) dispatch(favouritesEdited(edits));
  };

/** Adds as many as there is room for, says so if that is not all, and returns whether it was. */
const addWithinLimit =
  (lines: readonly (ProductQuantity & { before?: string })[]): AppThunk<boolean> =>
  (dispatch, getState) => {
    const fitting = lines.slice(0, MAX_FAVOURITES - selectFavourites(getState()).length);
    dispatch(
      changeFavourites(
        fitting.map(({ productId, qty, before }) => ({ kind: 'add', productId, defaultQty: qty, before })),
      ),
    );
    if (fitting.length < lines.length) showFavouritesFull(lines.length - fitting.length);
    return fitting.length === lines.length;
  };

export const removeFavourite =
  (productId: string): AppThunk =>
  (dispatch, getState) => {
    const favourites = selectFavourites(getState());
    const [removed, next] = favourites.slice(favourites.findIndex((each) => each.productId === productId));
    if (removed?.productId !== productId) return;
    dispatch(changeFavourites([{ kind: 'remove', productId }]));
    const undo = () =>
      dispatch(addWithinLimit([{ productId, qty: removed.defaultQty, before: next?.productId }]));
    showNotice({
      tone: 'info',
      title: t('favourites.removed'),
      detail: selectProduct(getState(), productId)?.name,
      actions: [offerUndo(getState, undo)],
    });
  };

export const toggleFavourite =
  (productId: string): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    if (selectIsFavourite(state, productId)) return dispatch(removeFavourite(productId));
    const qty = selectUsualQuantity(state, productId) ?? (selectBasketQuantity(state, productId) || 1);
    if (dispatch(addWithinLimit([{ productId, qty }]))) showNotice({ title: t('favourites.added') });
  };

/** Makes favourites of an order's lines at its quantities, leaving present favourites as they are. */
export const favouriteAll =
  (lines: readonly ProductQuantity[]): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const fresh = lines.filter(
      ({ productId }) =>
        !selectIsFavourite(state, productId) && selectProduct(state, productId)?.active !== false,
    );
    if (fresh.length === 0) return showNotice({ tone: 'info', title: t('favourites.nothingToAdd') });
    if (!dispatch(addWithinLimit(fresh))) return;
    const undo = () =>
      dispatch(changeFavourites(fresh.map(({ productId }) => ({ kind: 'remove', productId }))));
    showNotice({
      title: t('favourites.addedAll', { count: fresh.length }),
      actions: [offerUndo(getState, undo)],
    });
  };

/** Gives a favourite the place of another, which shifts towards where the first one was. */
export const moveFavourite =
  (productId: string, targetId: string): AppThunk =>
  (dispatch, getState) => {
    const order = selectFavourites(getState()).map((favourite) => favourite.productId);
    const target = order.indexOf(targetId);
    const before = order.indexOf(productId) < target ? (order[target + 1] ?? null) : targetId;
    dispatch(favouritesEdited([{ kind: 'move', productId, before }]));
  };
