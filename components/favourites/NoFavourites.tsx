import { router } from 'expo-router';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkButton } from '@/components/ui/LinkButton';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/constants/translations';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { favouriteAll, selectFavouritesStatus } from '@/store/favourites';
import { selectLastOrder } from '@/store/orders';
import { syncNow } from '@/store/sync';

export function NoFavourites() {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectFavouritesStatus);
  const lastOrder = useAppSelector(selectLastOrder);
  return (
    <Screen area="favourites" title={t('favourites.title')} scroll>
      {status === 'loading' && <EmptyState kind="loading" title={t('favourites.loading')} />}
      {status === 'error' && (
        <EmptyState
          kind="error"
          title={t('favourites.failed.title')}
          hint={t('favourites.failed.hint')}
          action={{ label: t('common.retry'), onPress: () => dispatch(syncNow('favourites')) }}
        />
      )}
      {status === 'ready' && (
        <EmptyState
          icon="heart-outline"
          title={t('favourites.empty.title')}
          hint={t('favourites.empty.hint')}
          action={{ label: t('favourites.empty.browse'), onPress: () => router.navigate('/catalogue') }}
        >
          {lastOrder && (
            <LinkButton
              title={t('favourites.empty.fromLastOrder')}
              onPress={() => dispatch(favouriteAll(lastOrder.lines))}
            />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
