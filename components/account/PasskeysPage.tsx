import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FailureBanner } from '@/components/auth/FailureBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconBadge } from '@/components/ui/IconBadge';
import { IconButton } from '@/components/ui/IconButton';
import { RowWords } from '@/components/ui/RowWords';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/constants/translations';
import { formatLondon } from '@/domain/londonTime';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch } from '@/hooks/useStore';
import { showNotice } from '@/services/device/notices';
import { passkeysSupported } from '@/services/device/passkeys';
import { addPasskey, removePasskey, usePasskeysQuery } from '@/store/session/passkeys';
import type { PageProps } from './pageProps';

export function PasskeysPage({ back }: PageProps) {
  const dispatch = useAppDispatch();
  const { data, isError, refetch } = usePasskeysQuery(undefined, { refetchOnMountOrArgChange: true });
  const adding = useRequest();
  const removing = useRequest();
  const [idToRemove, setIdToRemove] = useState<string>();

  const add = () =>
    adding.run(async () => {
      const added = await dispatch(addPasskey());
      showNotice(
        added
          ? { title: t('account.passkeyAdded') }
          : { title: t('account.passkeyNotAdded'), tone: 'warning' },
      );
    });
  const remove = () =>
    removing.run(async () => {
      if (idToRemove) await dispatch(removePasskey(idToRemove));
      setIdToRemove(undefined);
    });

  const footer = passkeysSupported() ? (
    <Button
      title={t('account.addPasskey')}
      icon="finger-print"
      loading={adding.busy}
      disabled={!data}
      onPress={add}
    />
  ) : (
    <Banner message={t('account.passkeysUnsupported')} />
  );
  const retry = { label: t('common.retry'), onPress: () => void refetch() };

  return (
    <Screen area="more" title={t('account.passkeys')} back={back} scroll readable footer={footer}>
      <FailureBanner failure={adding.failure} />
      {!data &&
        (isError ? (
          <EmptyState kind="error" title={t('account.passkeysNotLoaded')} action={retry} />
        ) : (
          <EmptyState kind="loading" />
        ))}
      {data?.items.length === 0 && (
        <EmptyState icon="finger-print" title={t('account.noPasskeys')} hint={t('account.passkeysHint')} />
      )}
      {data?.items.map(({ id, createdAt }) => {
        const label = t('account.passkeyMade', { date: formatLondon(createdAt, 'd MMM yyyy, HH:mm') });
        return (
          <Card key={id} style={styles.row}>
            <IconBadge icon="key" tone="info" />
            <RowWords title={label} />
            <IconButton
              icon="trash-outline"
              label={t('account.removeNamed', { label })}
              onPress={() => setIdToRemove(id)}
            />
          </Card>
        );
      })}
      <ConfirmSheet
        open={idToRemove !== undefined}
        title={t('account.removePasskeyTitle')}
        message={t('account.removePasskeyHint')}
        confirmLabel={t('account.removePasskey')}
        destructive
        loading={removing.busy}
        onConfirm={remove}
        onClose={() => setIdToRemove(undefined)}
      >
        <FailureBanner failure={removing.failure} />
      </ConfirmSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
