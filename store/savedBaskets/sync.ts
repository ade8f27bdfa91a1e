import { t } from '@/constants/translations';
import type { SavedBasket } from '@/domain/wire/savedBaskets';
import {
  getSavedBaskets,
  patchSavedBasket,
  postSavedBasket,
  removeSavedBasket,
} from '@/services/api/baskets';
import type { Http } from '@/services/api/client';
import { failureOf } from '@/services/api/errors';
import { showNotice } from '@/services/device/notices';
import type { Syncer } from '../types';
import { selectChangesToSend, selectSavedBasket } from './selectors';
import { changeConfirmed, changeRefused, foundDeleted, listReceived, type UnsentChange } from './slice';

function send(http: Http, { id, name, lines, lastUsedAt }: SavedBasket, { kind, fields }: UnsentChange) {
  const whole = { name, lines, lastUsedAt: lastUsedAt ?? undefined };
  if (kind === 'create') return postSavedBasket(http, { id, ...whole });
  return patchSavedBasket(http, id, Object.fromEntries(fields.map((field) => [field, whole[field]])));
}

export const savedBasketsSyncer: Syncer = {
  waiting: (state) => selectChangesToSend(state).length,

  async push(dispatch, getState, { http, sync }) {
    const [change] = selectChangesToSend(getState());
    if (!change) return;
    const { id, revision } = change;
    const basket = selectSavedBasket(getState(), id);
    try {
      const confirmed = basket ? await send(http, basket, change) : await removeSavedBasket(http, id);
      dispatch(changeConfirmed({ id, revision, basket: confirmed }));
    } catch (error) {
      const { refused, status, code, message } = failureOf(error);
      if (!refused) throw error;
      if (!basket) dispatch(changeConfirmed({ id, revision }));
      else if (status === 404 && change.kind === 'update') dispatch(foundDeleted(id));
      else {
        dispatch(changeRefused({ id, revision, refusal: { code, message } }));
        showNotice({
          title: t('savedBaskets.refused.notice', { name: basket.name }),
          detail: message,
          tone: 'warning',
        });
      }
    }
    // The list shows what stood in a refused basket's way, and whether it still does.
    if (Object.values(getState().savedBaskets.unsent).some(({ refusal }) => refusal))
      void sync('savedBaskets');
  },

  async pull(dispatch, _getState, { http }) {
    dispatch(listReceived(await getSavedBaskets(http)));
  },
};
