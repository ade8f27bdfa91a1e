import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/constants/translations';
import { useAppSelector } from '@/hooks/useStore';
import { selectAddresses, selectAddressesLoaded } from '@/store/account';
import { selectOffline } from '@/store/connection';
import { AddressCard } from './AddressCard';
import { AddressSheet } from './AddressSheet';
import type { PageProps } from './pageProps';

export function AddressesPage({ back }: PageProps) {
  const addresses = useAppSelector(selectAddresses);
  const loaded = useAppSelector(selectAddressesLoaded);
  const offline = useAppSelector(selectOffline);
  const [adding, setAdding] = useState(false);
  return (
    <Screen
      area="more"
      title={t('account.addresses')}
      back={back}
      scroll
      readable
      footer={<Button title={t('account.addAddress')} icon="add" onPress={() => setAdding(true)} />}
    >
      {!loaded &&
        (offline ? (
          <EmptyState kind="error" title={t('account.addressesNotLoaded')} hint={t('auth.unreachable')} />
        ) : (
          <EmptyState kind="loading" />
        ))}
      {loaded && addresses.length === 0 && (
        <EmptyState
          icon="location-outline"
          title={t('account.noAddresses')}
          hint={t('account.noAddressesHint')}
        />
      )}
      {addresses.map((address) => (
        <AddressCard key={address.id} address={address} />
      ))}
      <AddressSheet open={adding} onClose={() => setAdding(false)} />
    </Screen>
  );
}
