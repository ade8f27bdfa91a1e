import { useState } from 'react';
import { describeBranch } from '@/components/orders/describe';
import { Banner } from '@/components/ui/Banner';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { LinkButton } from '@/components/ui/LinkButton';
import { t } from '@/constants/translations';
import { locatePostcode, nearestFirst } from '@/domain/postcodes';
import { useAppSelector } from '@/hooks/useStore';
import { selectCustomer } from '@/store/session';
import { selectBranches } from '@/store/branches';
import { ChoiceGroup } from './ChoiceGroup';

interface Props {
  chosenId?: string;
  onChoose: (branchId: string) => void;
}

const NEAREST_SHOWN = 3;

export function BranchChoices({ chosenId, onChoose }: Props) {
  const branches = useAppSelector(selectBranches);
  const business = locatePostcode(useAppSelector(selectCustomer)?.postcode ?? '');
  const [all, setAll] = useState(!business);
  const shown = (business ? nearestFirst(branches, business) : branches).filter(
    ({ id }, index) => all || index < NEAREST_SHOWN || id === chosenId,
  );
  if (branches.length === 0) return <Banner tone="warning" message={t('checkout.fulfilment.noBranches')} />;
  return (
    <>
      <ChoiceGroup title={t('checkout.fulfilment.branches')}>
        {shown.map((branch) => (
          <ChoiceRow
            key={branch.id}
            title={branch.name}
            detail={describeBranch(branch)}
            selected={branch.id === chosenId}
            onPress={() => onChoose(branch.id)}
          />
        ))}
      </ChoiceGroup>
      {shown.length < branches.length && (
        <LinkButton
          title={t('checkout.fulfilment.otherBranches', { count: branches.length })}
          onPress={() => setAll(true)}
        />
      )}
    </>
  );
}
