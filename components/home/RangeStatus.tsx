import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/constants/translations';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectCatalogueStatus } from '@/store/catalogue';
import { syncNow } from '@/store/sync';

interface Props {
  /** What to show when the range is here, and there really is nothing. */
  children?: ReactNode;
}

export function RangeStatus({ children }: Props) {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectCatalogueStatus);
  if (status === 'ready') return children;
  if (status === 'loading') return <EmptyState kind="loading" title={t('home.rangeLoading')} />;
  return (
    <EmptyState
      kind="error"
      title={t('home.rangeFailed.title')}
      hint={t('home.rangeFailed.hint')}
      action={{ label: t('common.retry'), onPress: () => dispatch(syncNow('catalogue')) }}
    />
  );
}
