import { describeAddress } from '@/components/orders/describe';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { t } from '@/constants/translations';
import { deliveringBranch } from '@/domain/postcodes';
import { useAppSelector } from '@/hooks/useStore';
import { selectAddresses } from '@/store/account';
import { selectBranches } from '@/store/branches';
import { ChoiceGroup } from './ChoiceGroup';

interface Props {
  chosenId?: string;
  onChoose: (addressId: string) => void;
}

export function AddressChoices({ chosenId, onChoose }: Props) {
  const addresses = useAppSelector(selectAddresses);
  const branches = useAppSelector(selectBranches);
  if (addresses.length === 0) return null;
  return (
    <ChoiceGroup title={t('checkout.fulfilment.addresses')}>
      {addresses.map((address) => {
        const covered = !!deliveringBranch(branches, address.postcode);
        const where = describeAddress(address);
        return (
          <ChoiceRow
            key={address.id}
            title={address.label}
            detail={covered ? where : `${where}\n${t('checkout.fulfilment.notCovered')}`}
            selected={covered && address.id === chosenId}
            disabled={!covered}
            onPress={() => onChoose(address.id)}
          />
        );
      })}
    </ChoiceGroup>
  );
}
