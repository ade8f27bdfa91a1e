import { useState } from 'react';
import { FailureBanner } from '@/components/auth/FailureBanner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { MenuRow } from '@/components/ui/MenuRow';
import { t } from '@/constants/translations';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch } from '@/hooks/useStore';
import { showNotice } from '@/services/device/notices';
import { deleteMyData } from '@/store/account';

export function DeleteDataRow() {
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const { run, busy, failure } = useRequest();

  const confirm = () =>
    run(async () => {
      await dispatch(deleteMyData());
      showNotice({ title: t('account.deleted') });
    });

  return (
    <>
      <MenuRow icon="trash" tone="neutral" title={t('account.deleteData')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        title={t('account.deleteTitle')}
        message={t('account.deleteWarning')}
        confirmLabel={t('account.deleteConfirm')}
        destructive
        loading={busy}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      >
        <FailureBanner failure={failure} />
      </ConfirmSheet>
    </>
  );
}
