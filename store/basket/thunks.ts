import { t } from '@/constants/translations';
import type { BatchLine, BatchMode, BatchPlan } from '@/domain/basketBatch';
import { MAX_QUANTITY } from '@/domain/limits';
import type { ProductQuantity } from '@/domain/wire/common';
import { announce } from '@/services/device/announce';
import { showNotice } from '@/services/device/notices';
import type { AppThunk } from '../types';
import { editLines, nameOf, planFor, setQuantities } from './editing';
import { cappedSentence, offerUndo, refusalNotice, skippedSentence } from './notices';
import { selectBasketLines, selectBasketQuantity, selectPriceChanges, selectSkippedLines } from './selectors';
import { linesSkipped, skippedDismissed } from './slice';

export const removeFromBasket =
  (productIds: readonly string[]): AppThunk =>
  (dispatch, getState) => {
    const held = productIds.filter((productId) => selectBasketQuantity(getState(), productId) > 0);
    if (held[0] === undefined) return;
    const undo = dispatch(setQuantities(held.map((productId) => ({ productId, qty: 0 }))));
    const title = t('basket.removed', { count: held.length, name: nameOf(getState(), held[0]) });
    showNotice({ title, tone: 'info', actions: [offerUndo(getState, undo)] });
  };

export const emptyBasket = (): AppThunk => (dispatch, getState) =>
  dispatch(removeFromBasket(selectBasketLines(getState()).map((line) => line.productId)));

/** What a stepper does: sets one line without a toast, unless that removes it or cannot be done. */
export const setBasketQuantity =
  (productId: string, qty: number): AppThunk =>
  (dispatch, getState) => {
    if (qty < 1) return dispatch(removeFromBasket([productId]));
    const state = getState();
    const { changes, skipped } = planFor(state, [{ productId, qty, exact: true }], 'raise');
    if (skipped[0]) return showNotice(refusalNotice(state, skipped[0]));
    dispatch(setQuantities(changes));
    announce(t('basket.quantitySet', { name: nameOf(state, productId), qty: Math.min(qty, MAX_QUANTITY) }));
  };

/** Adds to whatever the basket already holds of the product. */
export const addToBasket =
  (productId: string, qty = 1): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const { changes, skipped, capped } = planFor(state, [{ productId, qty }], 'sum');
    if (skipped[0]) return showNotice(refusalNotice(state, skipped[0]));
    const undo = dispatch(setQuantities(changes));
    showNotice({
      title: t('basket.quantitySet', {
        name: nameOf(state, productId),
        qty: selectBasketQuantity(getState(), productId),
      }),
      detail: cappedSentence(state, capped),
      tone: capped.length > 0 ? 'warning' : 'success',
      actions: changes.length > 0 ? [offerUndo(getState, undo)] : [],
    });
  };

/** Applies many lines at once, lists what was skipped, and says what happened in one toast. */
export const applyBatch =
  (batch: readonly BatchLine[], mode: BatchMode, title?: string): AppThunk<BatchPlan> =>
  (dispatch, getState) => {
    const state = getState();
    const plan = planFor(state, batch, mode);
    const { changes, skipped, capped, onTop, takenCount } = plan;
    const undoChanges = dispatch(setQuantities(changes));
    if (skipped.length > 0) dispatch(linesSkipped(skipped));

    const undo = offerUndo(getState, () => {
      undoChanges();
      dispatch(skippedDismissed(skipped));
    });
    const addOnTop = { label: t('basket.addOnTop'), onPress: () => dispatch(applyBatch(onTop, 'sum')) };
    const sentences = [
      onTop.length > 0 && t('basket.alreadyThere', { count: onTop.length }),
      cappedSentence(state, capped),
      skippedSentence(state, skipped),
    ];
    showNotice({
      title:
        title ?? (changes.length > 0 ? t('basket.added', { count: takenCount }) : t('basket.nothingAdded')),
      detail: sentences.filter(Boolean).join(' '),
      tone: skipped.length + capped.length > 0 ? 'warning' : changes.length > 0 ? 'success' : 'info',
      actions: [...(onTop.length > 0 ? [addOnTop] : []), ...(changes.length > 0 ? [undo] : [])],
    });
    return plan;
  };

/** Raises each line to at least the given quantity, so that doing it twice is harmless. */
export const addAllToBasket = (lines: readonly BatchLine[]) => applyBatch(lines, 'raise');

/** Puts the customer's chosen product in the place of one that was skipped or has become unavailable. */
export const swapLine =
  ({ productId, qty }: ProductQuantity, replacementId: string): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const { changes, skipped } = planFor(state, [{ productId: replacementId, qty }], 'sum');
    if (skipped[0]) return showNotice(refusalNotice(state, skipped[0]));
    const removal = selectBasketQuantity(state, productId) > 0 ? [{ productId, qty: 0 }] : [];
    const listed = selectSkippedLines(state).filter((line) => line.productId === productId);
    const undo = dispatch(setQuantities([...removal, ...changes]));
    dispatch(skippedDismissed(listed));
    showNotice({
      title: t('basket.swapped', { from: nameOf(state, productId), to: nameOf(state, replacementId) }),
      actions: [
        offerUndo(getState, () => {
          undo();
          dispatch(linesSkipped(listed));
        }),
      ],
    });
  };

/** Records that the customer has seen and accepted these prices: by default, all that have changed. */
export const acceptPrices =
  (prices?: readonly { productId: string; nowPence: number }[]): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const edits = (prices ?? selectPriceChanges(state)).map(({ productId, nowPence }) => ({
      productId,
      qty: selectBasketQuantity(state, productId),
      seenPricePence: nowPence,
    }));
    dispatch(editLines(edits.filter((edit) => edit.qty > 0)));
  };

/** Sends what is waiting and reads the server's basket. Resolves to whether that worked. */
export const refreshBasket =
  (): AppThunk<Promise<boolean>> =>
  (_dispatch, _getState, { sync }) =>
    sync('basket');
