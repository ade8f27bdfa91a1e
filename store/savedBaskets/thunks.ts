import { t } from '@/constants/translations';
import { MAX_BASKET_LINES } from '@/domain/limits';
import type { ProductQuantity } from '@/domain/wire/common';
import type { SavedBasketChange } from '@/domain/wire/savedBaskets';
import { randomUUID } from '@/services/device/ids';
import { showNotice, type Notice } from '@/services/device/notices';
import type { AppThunk } from '../types';
import { applyBatch, nameOf, offerUndo, selectBasketLines } from '../basket';
import { selectSavedBasket } from './selectors';
import { basketSaved, savedBasketChanged, savedBasketDeleted } from './slice';

export type LoadMode = 'replace' | 'sum';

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

/** `droppedId` is another saved basket that this change makes needless. Undo brings it back too. */
const changeWithUndo =
  (
    id: string,
    change: Pick<SavedBasketChange, 'name' | 'lines'>,
    notice: Notice,
    droppedId?: string,
  ): AppThunk =>
  (dispatch, getState) => {
    const before = selectSavedBasket(getState(), id);
    if (!before) return;
    const back = { ...(change.name && { name: before.name }), ...(change.lines && { lines: before.lines }) };
    const dropped = droppedId ? selectSavedBasket(getState(), droppedId) : undefined;
    if (dropped) dispatch(savedBasketDeleted(dropped.id));
    dispatch(savedBasketChanged({ id, change }));
    const undo = offerUndo(getState, () => {
      dispatch(savedBasketChanged({ id, change: back }));
      if (dropped) dispatch(basketSaved(dropped));
    });
    showNotice({ ...notice, actions: [undo] });
  };

/** Gives a saved basket other lines and, at the limit, another name. `refusedId` is a refused copy to drop. */
export const overwriteSavedBasket =
  (id: string, name: string, lines: readonly ProductQuantity[], refusedId?: string): AppThunk =>
  (dispatch, getState) => {
    const old = selectSavedBasket(getState(), id)?.name ?? name;
    const title = t(name === old ? 'savedBaskets.updated' : 'savedBaskets.savedOver', { name, old });
    dispatch(
      changeWithUndo(id, { lines: copyLines(lines), ...(name !== old && { name }) }, { title }, refusedId),
    );
  };

export const updateFromBasket =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    const basket = selectSavedBasket(getState(), id);
    const lines = selectBasketLines(getState());
    if (lines.length === 0) showNotice({ title: t('savedBaskets.nothingToUpdate'), tone: 'warning' });
    else if (basket) dispatch(overwriteSavedBasket(id, basket.name, lines));
  };

/** `namesakeId` is the basket that holds the name now, which the customer has chosen to overwrite. */
export const renameSavedBasket = (id: string, name: string, namesakeId?: string) =>
  changeWithUndo(id, { name }, { title: t('savedBaskets.renamed', { name }) }, namesakeId);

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
  (id: string, mode: LoadMode): AppThunk =>
  (dispatch, getState, { now }) => {
    const basket = selectSavedBasket(getState(), id);
    if (!basket) return;
    dispatch(applyBatch(basket.lines, mode, t(`savedBaskets.loaded.${mode}`, { name: basket.name })));
    dispatch(savedBasketChanged({ id, change: { lastUsedAt: new Date(now()).toISOString() } }));
  };
