import { useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { MenuRow } from '@/components/ui/MenuRow';
import { t } from '@/constants/translations';
import { useAppDispatch } from '@/hooks/useStore';
import { signOut } from '@/store/session';
import { selectChangesWaiting } from '@/store/sync';

export function SignOutRow() {
  const dispatch = useAppDispatch();
  const [unsent, setUnsent] = useState(0);

  function leave() {
    // Read on the press, so that this tab does not redraw for every basket tap.
    const count = dispatch((_dispatch, getState) => selectChangesWaiting(getState()));
    if (count > 0) setUnsent(count);
    else void dispatch(signOut());
  }

  return (
    <>
      <MenuRow icon="log-out" tone="error" title={t('account.signOut')} trailing={<></>} onPress={leave} />
      <ConfirmSheet
        open={unsent > 0}
        title={t('account.signOutTitle')}
        message={t('account.signOutWarning', { count: unsent })}
        confirmLabel={t('account.signOutAnyway')}
        destructive
        onConfirm={() => dispatch(signOut())}
        onClose={() => setUnsent(0)}
      />
    </>
  );
}
