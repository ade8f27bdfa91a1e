import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { FailureBanner } from '@/components/auth/FailureBanner';
import { Button } from '@/components/ui/Button';
import { CheckRow } from '@/components/ui/CheckRow';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/constants/translations';
import { addressInputSchema, type Address } from '@/domain/wire/account';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { randomUUID } from '@/services/device/ids';
import { saveAddress, selectAddresses } from '@/store/account';
import { selectCustomer } from '@/store/session';
import { postcodeKeyboard } from './postcodeKeyboard';

interface Props {
  open: boolean;
  /** The address to change. Without it the sheet adds one. */
  address?: Address;
  onClose: () => void;
  onSaved?: (address: Address) => void;
}

/** What was typed stays in the sheet when it is closed unsaved. */
export function AddressSheet({ open, address, onClose, onSaved }: Props) {
  const dispatch = useAppDispatch();
  const isFirst = useAppSelector(selectAddresses).length === 0;
  const registeredPostcode = useAppSelector(selectCustomer)?.postcode;
  // Chosen here, so that saving again after a lost reply adds no second copy.
  const [newId, setNewId] = useState(() => randomUUID());
  const { run, busy, failure } = useRequest();
  const { control, handleSubmit, setFocus, reset } = useForm({
    resolver: zodResolver(addressInputSchema),
    mode: 'onTouched',
    values: {
      label: address?.label ?? (isFirst ? t('account.address.firstLabel') : ''),
      line1: address?.line1 ?? '',
      line2: address?.line2 ?? '',
      town: address?.town ?? '',
      postcode: address?.postcode ?? ((isFirst && registeredPostcode) || ''),
      isDefault: address?.isDefault ?? isFirst,
    },
  });

  const save = handleSubmit((input) =>
    run(async () => {
      const saved = await dispatch(saveAddress(address?.id ?? newId, input));
      setNewId(randomUUID());
      reset();
      onSaved?.(saved);
      onClose();
    }),
  );
  const field = (name: 'label' | 'line1' | 'line2' | 'town', next: 'line1' | 'line2' | 'town' | 'postcode') =>
    ({
      control,
      name,
      label: t(`account.address.${name}`),
      autoCapitalize: 'words',
      enterKeyHint: 'next',
      onSubmitEditing: () => setFocus(next),
    }) as const;

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t(address ? 'account.editAddress' : 'account.addAddress')}
      footer={
        <>
          <FailureBanner failure={failure} />
          <Button title={t('account.saveAddress')} loading={busy} onPress={() => save()} />
        </>
      }
    >
      <FormField {...field('label', 'line1')} />
      <FormField {...field('line1', 'line2')} autoComplete="address-line1" />
      <FormField {...field('line2', 'town')} autoComplete="address-line2" />
      <FormField {...field('town', 'postcode')} />
      <FormField
        control={control}
        name="postcode"
        label={t('account.postcode')}
        {...postcodeKeyboard}
        enterKeyHint="done"
        onSubmitEditing={() => save()}
      />
      {!isFirst && !address?.isDefault && (
        <Controller
          control={control}
          name="isDefault"
          render={({ field: { value, onChange } }) => (
            <CheckRow title={t('account.makeDefault')} checked={value === true} onChange={onChange} />
          )}
        />
      )}
    </Sheet>
  );
}
