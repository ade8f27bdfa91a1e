import { router } from 'expo-router';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/constants/translations';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectOrdersStatus } from '@/store/orders';
import { syncNow } from '@/store/sync';

export function NoUsualOrder() {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectOrdersStatus);
  return (
    <Screen back scroll area="home" title={t('home.usualOrder.title')}>
      {status === 'loading' && <EmptyState kind="loading" title={t('home.usualOrder.loading')} />}
      {status === 'error' && (
        <EmptyState
          kind="error"
          title={t('home.usualOrder.failed.title')}
          hint={t('home.usualOrder.failed.hint')}
          action={{ label: t('common.retry'), onPress: () => dispatch(syncNow('orders')) }}
        />
      )}
      {status === 'ready' && (
        <EmptyState
          icon="sparkles-outline"
          title={t('home.usualOrder.empty.title')}
          hint={t('home.usualOrder.empty.hint')}
          action={{ label: t('favourites.empty.browse'), onPress: () => router.dismissTo('/catalogue') }}
        />
      )}
    </Screen>
  );
}
