import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/constants/translations';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectOffline } from '@/store/connection';
import { selectSavedBasketsKnown } from '@/store/savedBaskets';
import { syncNow } from '@/store/sync';

interface Props {
  /** What to say once the server has confirmed that there is nothing. */
  children: ReactNode;
}

export function NoSavedBasket({ children }: Props) {
  const dispatch = useAppDispatch();
  const known = useAppSelector(selectSavedBasketsKnown);
  const offline = useAppSelector(selectOffline);
  if (known) return children;
  if (!offline) return <EmptyState kind="loading" />;
  return (
    <EmptyState
      kind="error"
      title={t('savedBaskets.notLoaded.title')}
      hint={t('savedBaskets.notLoaded.hint')}
      action={{ label: t('common.retry'), onPress: () => void dispatch(syncNow('savedBaskets')) }}
    />
  );
}
