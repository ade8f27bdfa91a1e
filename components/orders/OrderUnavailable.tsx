import { router } from 'expo-router';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/constants/translations';
import type { ApiFailure } from '@/services/api/errors';

interface Props {
  /** Undefined while the order is still loading. */
  failure?: ApiFailure;
  onRetry: () => void;
}

export function OrderUnavailable({ failure, onRetry }: Props) {
  if (!failure) return <EmptyState kind="loading" />;
  return failure.refused ? (
    <EmptyState
      icon="receipt-outline"
      title={t('orders.detail.missing')}
      hint={t('orders.detail.missingHint')}
      action={{ label: t('orders.detail.seeAll'), onPress: () => router.dismissTo('/orders') }}
    />
  ) : (
    <EmptyState
      kind="error"
      title={t('orders.detail.failed')}
      hint={t('orders.list.failedHint')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
