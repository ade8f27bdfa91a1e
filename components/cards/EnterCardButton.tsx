import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { t } from '@/constants/translations';
import type { EnteredCard } from '@/domain/checkout/cardChoice';
import type { CardSetup } from '@/domain/wire/payments';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { showNotice } from '@/services/device/notices';
import { beginCardEntry, finishCardEntry } from '@/store/cards';
import { selectOffline } from '@/store/connection';
import { ProcessorPage } from './ProcessorPage';

interface Props {
  title: string;
  variant?: 'secondary';
  onEntered: (card: EnteredCard) => void;
}

/** Takes the customer to the processor's page, and comes back with a token for the card that they typed. */
export function EnterCardButton({ title, variant, onEntered }: Props) {
  const dispatch = useAppDispatch();
  const offline = useAppSelector(selectOffline);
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
      .then(
        (card) => card && onEntered(card),
        () => showNotice({ title: t('checkout.card.readFailed'), tone: 'error', actions }),
      )
      .finally(() => setBusy(false));
  }

  return (
    <>
      <Button title={title} icon="card" variant={variant} loading={busy} disabled={offline} onPress={open} />
      {setup && (
        <ProcessorPage
          url={setup.url}
          title={t('checkout.card.pageTitle')}
          onReturn={() => collect(setup.id)}
        />
      )}
    </>
  );
}
