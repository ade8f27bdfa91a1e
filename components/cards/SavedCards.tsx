import { Fragment, useState } from 'react';
import { FailureBanner } from '@/components/auth/FailureBanner';
import { describeCard } from '@/components/orders/describe';
import { FactRow } from '@/components/orders/FactRow';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkButton } from '@/components/ui/LinkButton';
import { colors } from '@/constants/theme';
import { t } from '@/constants/translations';
import type { SavedCard } from '@/domain/wire/payments';
import { useNow } from '@/hooks/useNow';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { showNotice } from '@/services/device/notices';
import { removeSavedCard, selectCards, selectCardsLoaded } from '@/store/cards';
import { selectOffline } from '@/store/connection';
import { syncNow } from '@/store/sync';
import { describeExpiry } from './describeExpiry';

export function SavedCards() {
  const dispatch = useAppDispatch();
  const now = useNow();
  const cards = useAppSelector(selectCards);
  const loaded = useAppSelector(selectCardsLoaded);
  const offline = useAppSelector(selectOffline);
  const [removing, setRemoving] = useState<SavedCard>();
  const { run, busy, failure } = useRequest();

  async function remove(card: SavedCard) {
    await dispatch(removeSavedCard(card.id));
    setRemoving(undefined);
    showNotice({ title: t('checkout.savedCards.removed', { card: describeCard(card) }) });
  }

  if (!loaded) {
    const action = { label: t('common.retry'), onPress: () => dispatch(syncNow('cards')) };
    return offline ? (
      <EmptyState kind="error" title={t('checkout.savedCards.failed')} action={action} />
    ) : (
      <EmptyState kind="loading" />
    );
  }
  if (cards.length === 0) {
    return (
      <EmptyState
        icon="card-outline"
        title={t('checkout.savedCards.none')}
        hint={t('checkout.savedCards.noneHint')}
      />
    );
  }
  return (
    <Card flush>
      {cards.map((card, index) => (
        <Fragment key={card.id}>
          {index > 0 && <Divider />}
          <FactRow icon="card" title={describeCard(card)} detail={describeExpiry(card, now)}>
            <LinkButton
              title={t('common.remove')}
              label={t('checkout.savedCards.remove', { card: describeCard(card) })}
              color={colors.error}
              onPress={() => setRemoving(card)}
            />
          </FactRow>
        </Fragment>
      ))}
      {removing && (
        <ConfirmSheet
          open
          destructive
          title={t('checkout.savedCards.removeTitle', { card: describeCard(removing) })}
          message={t('checkout.savedCards.removeMessage')}
          confirmLabel={t('checkout.savedCards.removeConfirm')}
          loading={busy}
          onConfirm={() => run(() => remove(removing))}
          onClose={() => setRemoving(undefined)}
        >
          <FailureBanner failure={failure} />
        </ConfirmSheet>
      )}
    </Card>
  );
}
