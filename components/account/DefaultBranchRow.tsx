import { useState } from 'react';
import { FailureBanner } from '@/components/auth/FailureBanner';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/constants/translations';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { changeAccount } from '@/store/account';
import { selectBranches } from '@/store/branches';
import { selectCustomer } from '@/store/session';

export function DefaultBranchRow() {
  const dispatch = useAppDispatch();
  const chosenId = useAppSelector(selectCustomer)?.defaultBranchId ?? null;
  const branches = useAppSelector(selectBranches);
  const [open, setOpen] = useState(false);
  const { run, failure } = useRequest();
  const choices = [{ id: null, name: t('account.noDefaultBranch'), address: undefined }, ...branches];

  const choose = (defaultBranchId: string | null) =>
    run(async () => {
      await dispatch(changeAccount({ defaultBranchId }));
      setOpen(false);
    });

  return (
    <Card flush>
      <MenuRow
        icon="storefront"
        tone="branches"
        title={t('account.defaultBranch')}
        detail={choices.find(({ id }) => id === chosenId)?.name}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('account.defaultBranch')}
        footer={failure && <FailureBanner failure={failure} />}
      >
        {choices.map(({ id, name, address }) => (
          <ChoiceRow
            key={id}
            title={name}
            detail={address}
            selected={id === chosenId}
            onPress={() => choose(id)}
          />
        ))}
      </Sheet>
    </Card>
  );
}
