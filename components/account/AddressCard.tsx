import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FailureBanner } from '@/components/auth/FailureBanner';
import { unbroken } from '@/components/orders/describe';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { RowWords } from '@/components/ui/RowWords';
import { t } from '@/constants/translations';
import type { Address } from '@/domain/wire/account';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch } from '@/hooks/useStore';
import { failureOf } from '@/services/api/errors';
import { showNotice } from '@/services/device/notices';
import { removeAddress, saveAddress } from '@/store/account';
import { AddressSheet } from './AddressSheet';

interface Props {
  address: Address;
}

export function AddressCard({ address }: Props) {
  const dispatch = useAppDispatch();
  const [editing, setEditing] = useState(false);
  const { run, failure } = useRequest();
  const { id, label, line1, line2, town, postcode, isDefault } = address;

  const restore = () =>
    dispatch(saveAddress(id, address)).catch((error: unknown) =>
      showNotice({
        title: t('account.notSaved'),
        detail: failureOf(error).message,
        tone: 'error',
        actions: [{ label: t('common.retry'), onPress: restore }],
      }),
    );
  const remove = () =>
    run(async () => {
      await dispatch(removeAddress(id));
      showNotice({
        title: t('account.addressRemoved', { label }),
        actions: [{ label: t('common.undo'), onPress: restore }],
      });
    });

  return (
    <Card>
      <View style={styles.row}>
        <RowWords
          title={label}
          detail={[line1, line2, town, unbroken(postcode)].filter(Boolean).join(', ')}
        />
        <IconButton
          icon="create-outline"
          label={t('account.editNamed', { label })}
          onPress={() => setEditing(true)}
        />
        <IconButton icon="trash-outline" label={t('account.removeNamed', { label })} onPress={remove} />
      </View>
      {isDefault && <Pill label={t('account.isDefault')} tone="success" style={styles.pill} />}
      <FailureBanner failure={failure} />
      <AddressSheet open={editing} address={address} onClose={() => setEditing(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  pill: { alignSelf: 'flex-start' },
});
