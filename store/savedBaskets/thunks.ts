import { randomUUID } from 'expo-crypto';
import { t } from '@/constants/translations';
import { MAX_BASKET_LINES } from '@/domain/limits';
import type { ProductQuantity } from '@/domain/wire/common';
import type { SavedBasketChange } from '@/domain/wire/savedBaskets';
import { showNotice, type Notice } from '@/services/device/notices';
import type { AppThunk } from '../types';
import { applyBatch, nameOf, offerUndo } from '../basket';
import { selectSavedBasket } from './selectors';
import { basketSaved, savedBasketChanged, savedBasketDeleted } from './slice';

const copyLines = (lines: readonly ProductQuantity[]) =>
  lines.map(({ productId, qty }) => ({ productId, qty }));

/** `id` is that of a basket which the server refused, when this save takes its place. */
export const saveBasketAs =
  (name: string, lines: readonly ProductQuantity[], id: string = randomUUID()): AppThunk =>
  (dispatch, _getState, { now }) => {
    dispatch(
      basketSaved({
        id,
        name,
        lines: copyLines(lines),
        updatedAt: new Date(now()).toISOString(),
        lastUsedAt: null,
      }),
    );
    showNotice({ title: t('savedBaskets.saved', { name }) });
  };

const changeWithUndo =
  (
    id: string,
    change: Pick<SavedBasketChange, 'name' | 'lines'>,
    notice: Notice,
    alsoUndo?: () => void,
  ): AppThunk =>
  (dispatch, getState) => {
    const before = selectSavedBasket(getState(), id);
    if (!before) return;
    const back = { ...(change.name && { name: before.name }), ...(change.lines && { lines: before.lines }) };
    dispatch(savedBasketChanged({ id, change }));
    const undo = offerUndo(getState, () => {
      dispatch(savedBasketChanged({ id, change: back }));
      alsoUndo?.();
    });
    showNotice({ ...notice, actions: [undo] });
  };

/** Gives a saved basket other lines and, at the limit, another name. `refusedId` is a refused copy to drop. */
export const overwriteSavedBasket =
  (id: string, name: string, lines: readonly ProductQuantity[], refusedId?: string): AppThunk =>
  (dispatch, getState) => {
    const before = selectSavedBasket(getState(), id);
    const refused = refusedId ? selectSavedBasket(getState(), refusedId) : undefined;
    if (refused) dispatch(savedBasketDeleted(refused.id));
    const renamed = name !== before?.name;
    const title = t(renamed ? 'savedBaskets.savedOver' : 'savedBaskets.updated', {
      name,
      old: before?.name ?? '',
    });
    const change = { lines: copyLines(lines), ...(renamed && { name }) };
    dispatch(changeWithUndo(id, change, { title }, () => refused && dispatch(basketSaved(refused))));
  };

export const renameSavedBasket = (id: string, name: string) =>
  changeWithUndo(id, { name }, { title: t('savedBaskets.renamed', { name }) });

export const deleteSavedBasket =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    const basket = selectSavedBasket(getState(), id);
    if (!basket) return;
    dispatch(savedBasketDeleted(id));
    showNotice({
      title: t('savedBaskets.deleted', { name: basket.name }),
      tone: 'info',
      actions: [offerUndo(getState, () => dispatch(basketSaved(basket)))],
    });
  };

export const setSavedQuantity =
  (id: string, productId: string, qty: number): AppThunk =>
  (dispatch, getState) => {
    const held = selectSavedBasket(getState(), id)?.lines ?? [];
    const lines = held.some((line) => line.productId === productId)
      ? held
          .map((line) => (line.productId === productId ? { productId, qty } : line))
          .filter((line) => line.qty > 0)
      : [...held, { productId, qty }];

    if (lines.length === 0) showNotice({ title: t('savedBaskets.lastLine'), tone: 'warning' });
    else if (lines.length > MAX_BASKET_LINES) {
      showNotice({ title: t('basket.refusal.basket_full', { max: MAX_BASKET_LINES }), tone: 'warning' });
    } else if (qty > 0) dispatch(savedBasketChanged({ id, change: { lines } }));
    else {
      const title = t('basket.removed', { count: 1, name: nameOf(getState(), productId) });
      dispatch(changeWithUndo(id, { lines }, { title, tone: 'info' }));
    }
  };

/** The sums are made here and sent as plain quantities, so a request that is repeated cannot sum twice. */
export const loadSavedBasket =
  (id: string, mode: 'replace' | 'sum'): AppThunk =>
  (dispatch, getState, { now }) => {
    const basket = selectSavedBasket(getState(), id);
    if (!basket) return;
    dispatch(applyBatch(basket.lines, mode, t(`savedBaskets.loaded.${mode}`, { name: basket.name })));
    dispatch(savedBasketChanged({ id, change: { lastUsedAt: new Date(now()).toISOString() } }));
  };
