import { useEffect, useState } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/constants/translations';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectBranchesLoaded } from '@/store/branches';
import { syncNow } from '@/store/sync';

export function NoBranches() {
  const dispatch = useAppDispatch();
  const loaded = useAppSelector(selectBranchesLoaded);
  const [fetching, setFetching] = useState(true);
  useEffect(() => {
    if (fetching) void dispatch(syncNow('branches')).then(() => setFetching(false));
  }, [dispatch, fetching]);

  if (loaded)
    return (
      <EmptyState
        icon="storefront-outline"
        title={t('branches.empty.title')}
        hint={t('branches.empty.hint')}
      />
    );
  if (fetching) return <EmptyState kind="loading" />;
  return (
    <EmptyState
      kind="error"
      title={t('branches.error.title')}
      hint={t('branches.error.hint')}
      action={{ label: t('common.retry'), onPress: () => setFetching(true) }}
    />
  );
}
