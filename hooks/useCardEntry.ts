import { useState } from 'react';
import { t } from '@/constants/translations';
import type { CardSetup } from '@/domain/wire/payments';
import { showNotice } from '@/services/device/notices';
import { beginCardEntry, finishCardEntry } from '@/store/cards';
import { cardEntered } from '@/store/checkout';
import { useAppDispatch } from './useStore';

export type CardEntry = ReturnType<typeof useCardEntry>;

/** A visit to the processor's page, which ends with the card typed there chosen for the next payment. */
export function useCardEntry(onEntered?: () => void) {
  const dispatch = useAppDispatch();
  const [setup, setSetup] = useState<CardSetup>();
  const [busy, setBusy] = useState(false);

  function open() {
    setBusy(true);
    void dispatch(beginCardEntry())
      .then(setSetup, () => showNotice({ title: t('checkout.card.pageFailed'), tone: 'error' }))
      .finally(() => setBusy(false));
  }

  function collect(setupId: string) {
    setSetup(undefined);
    setBusy(true);
    const actions = [{ label: t('common.retry'), onPress: () => collect(setupId) }];
    void dispatch(finishCardEntry(setupId))
      .then((card) => {
        if (!card) return;
        dispatch(cardEntered(card));
        onEntered?.();
      })
      .catch(() => showNotice({ title: t('checkout.card.readFailed'), tone: 'error', actions }))
      .finally(() => setBusy(false));
  }

  return {
    open,
    busy,
    /** The props of the processor's page, while it is open. */
    page: setup && { url: setup.url, title: t('checkout.card.pageTitle'), onReturn: () => collect(setup.id) },
  };
}
