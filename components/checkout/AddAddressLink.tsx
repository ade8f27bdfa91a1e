import { useState } from 'react';
import { AddressSheet } from '@/components/account/AddressSheet';
import { LinkButton } from '@/components/ui/LinkButton';
import { t } from '@/constants/translations';

interface Props {
  onAdded: (addressId: string) => void;
}

export function AddAddressLink({ onAdded }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <LinkButton icon="add" title={t('checkout.fulfilment.addAddress')} onPress={() => setOpen(true)} />
      <AddressSheet open={open} onClose={() => setOpen(false)} onSaved={({ id }) => onAdded(id)} />
    </>
  );
}
