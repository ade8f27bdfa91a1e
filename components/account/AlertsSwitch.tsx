import { useState } from 'react';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { t } from '@/constants/translations';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { failureOf } from '@/services/api/errors';
import { showNotice } from '@/services/device/notices';
import { requestNotificationPermission } from '@/services/device/notifications';
import { changeAccount } from '@/store/account';
import { selectCustomer } from '@/store/session';

export function AlertsSwitch() {
  const dispatch = useAppDispatch();
  const saved = useAppSelector(selectCustomer)?.notificationsEnabled ?? false;
  const [unsaved, setUnsaved] = useState<boolean>();

  async function change(notificationsEnabled: boolean) {
    if (unsaved !== undefined) return;
    setUnsaved(notificationsEnabled);
    const failure = await dispatch(changeAccount({ notificationsEnabled })).then(() => undefined, failureOf);
    setUnsaved(undefined);
    if (failure) showNotice({ title: t('account.notSaved'), detail: failure.message, tone: 'error' });
    else if (notificationsEnabled && !(await requestNotificationPermission())) {
      showNotice({
        title: t('account.notificationsBlocked'),
        detail: t('account.notificationsBlockedHint'),
        tone: 'info',
      });
    }
  }

  return (
    <SwitchRow
      icon="notifications"
      title={t('account.notifications')}
      detail={t('account.notificationsHint')}
      checked={unsaved ?? saved}
      onChange={change}
    />
  );
}
