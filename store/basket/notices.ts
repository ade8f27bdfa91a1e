import { t } from '@/constants/translations';
import { MAX_BASKET_LINES, MAX_QUANTITY } from '@/domain/limits';
import { SKIP_REASONS, type SkippedLine } from '@/domain/wire/basket';
import { announce } from '@/services/device/announce';
import type { Notice } from '@/services/device/notices';
import type { RootState } from '../types';
import { selectCustomer } from '../session';
import { nameOf } from './editing';

/** A toast can outlast a session, and must not put one customer's lines in the next one's basket. */
export function offerUndo(getState: () => RootState, undo: () => void) {
  const customerId = selectCustomer(getState())?.id;
  return {
    label: t('common.undo'),
    onPress() {
      if (selectCustomer(getState())?.id !== customerId) return;
      undo();
      announce(t('basket.undone'));
    },
  };
}

export const namesOf = (state: RootState, productIds: readonly string[]) =>
  productIds.map((productId) => nameOf(state, productId)).join(', ');

export const cappedSentence = (state: RootState, productIds: readonly string[]) =>
  productIds.length > 0
    ? t('basket.capped', { max: MAX_QUANTITY, names: namesOf(state, productIds) })
    : undefined;

/** Names every line, grouped by the reason. */
export const skippedSentence = (state: RootState, skipped: readonly SkippedLine[]) =>
  SKIP_REASONS.flatMap((reason) => {
    const productIds = skipped.filter((line) => line.reason === reason).map((line) => line.productId);
    if (productIds.length === 0) return [];
    return t(`basket.skippedBecause.${reason}`, { names: namesOf(state, productIds), max: MAX_BASKET_LINES });
  }).join(' ');

export const refusalNotice = (state: RootState, { productId, reason }: SkippedLine): Notice => ({
  title: t('basket.notAdded', { name: nameOf(state, productId) }),
  detail: t(`basket.refusal.${reason}`, { max: MAX_BASKET_LINES }),
  tone: 'warning',
});
