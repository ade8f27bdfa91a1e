import { t } from '@/constants/translations';
import { MAX_EDITS_PER_REQUEST, type Basket, type BasketEdit } from '@/domain/wire/basket';
import { getBasket, putBasket } from '@/services/api/baskets';
import { failureOf } from '@/services/api/errors';
import { showNotice } from '@/services/device/notices';
import type { AppThunk, Syncer } from '../types';
import { namesOf, skippedSentence } from './notices';
import { selectUnsentEditCount } from './selectors';
import { basketReceived, editsAbandoned, linesSkipped, type BasketState } from './slice';

const instant = (time: number) => new Date(time).toISOString();

function oldestEdits({ lines, unsent }: BasketState): BasketEdit[] {
  return Object.entries(unsent)
    .sort(([, a], [, b]) => a.seq - b.seq)
    .slice(0, MAX_EDITS_PER_REQUEST)
    .map(([productId, { seq, updatedAt, addedAt }]) => ({
      productId,
      seq,
      qty: lines[productId]?.qty ?? 0,
      updatedAt: instant(updatedAt),
      addedAt: instant(addedAt),
      position: lines[productId]?.position,
      seenPricePence: lines[productId]?.seenPricePence,
    }));
}

const receive =
  (basket: Basket, sentSeq: number): AppThunk =>
  (dispatch, getState) => {
    const before = getState().basket.lines;
    dispatch(basketReceived({ basket, sentSeq }));
    const state = getState();
    const leftOver = Object.entries(state.basket.lines)
      .filter(([productId, line]) => line.leftOver && before[productId]?.leftOver === false)
      .map(([productId]) => productId);
    if (leftOver.length === 0) return;
    const detail = t('basket.leftOver.detail', { names: namesOf(state, leftOver) });
    showNotice({ title: t('basket.leftOver.title'), detail, tone: 'info' });
  };

export const basketSyncer: Syncer = {
  waiting: selectUnsentEditCount,

  async push(dispatch, getState, { http, now, sync }) {
    const { basket } = getState();
    const edits = oldestEdits(basket);
    const sentSeq = edits.at(-1)?.seq ?? 0;
    try {
      const { refused, ...reply } = await putBasket(http, {
        deviceId: basket.deviceId,
        sentAt: instant(now()),
        edits,
      });
      dispatch(receive(reply, sentSeq));
      if (refused.length === 0) return;
      dispatch(linesSkipped(refused));
      showNotice({
        title: t('basket.refused'),
        detail: skippedSentence(getState(), refused),
        tone: 'warning',
      });
    } catch (error) {
      const failure = failureOf(error);
      if (!failure.refused) throw error;
      dispatch(editsAbandoned(sentSeq));
      showNotice({ title: t('basket.refused'), detail: failure.message, tone: 'error' });
      void sync('basket');
    }
  },

  async pull(dispatch, _getState, { http }) {
    dispatch(receive(await getBasket(http), 0));
  },
};
