import { router } from 'expo-router';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/constants/translations';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { refreshBasket, selectBasketKnown } from '@/store/basket';
import { selectOffline } from '@/store/connection';

interface Props {
  /** Beside the tabs, which need no link to them. */
  pane?: boolean;
}

export function EmptyBasket({ pane }: Props) {
  const dispatch = useAppDispatch();
  const known = useAppSelector(selectBasketKnown);
  const offline = useAppSelector(selectOffline);

  if (!known && !offline) return <EmptyState kind="loading" title={t('basket.loading')} />;
  if (!known) {
    const retry = { label: t('common.retry'), onPress: () => void dispatch(refreshBasket()) };
    return (
      <EmptyState
        kind="error"
        title={t('basket.notLoaded.title')}
        hint={t('basket.notLoaded.hint')}
        action={retry}
      />
    );
  }
  return (
    <EmptyState
      icon="cart-outline"
      title={t('basket.empty.title')}
      hint={t(pane ? 'basket.empty.paneHint' : 'basket.empty.hint')}
      action={
        pane
          ? undefined
          : { label: t('basket.empty.favourites'), onPress: () => router.dismissTo('/favourites') }
      }
    />
  );
}
