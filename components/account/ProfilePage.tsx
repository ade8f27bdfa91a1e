import { StyleSheet } from 'react-native';
import { FailureBanner } from '@/components/auth/FailureBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { useProfileForm } from '@/hooks/useProfileForm';
import { useAppSelector } from '@/hooks/useStore';
import { showNotice } from '@/services/device/notices';
import { selectCustomer } from '@/store/session';
import { DefaultBranchRow } from './DefaultBranchRow';
import type { PageProps } from './pageProps';
import { ProfileFields } from './ProfileFields';

export function ProfilePage({ back }: PageProps) {
  const email = useAppSelector(selectCustomer)?.email ?? undefined;
  const { form, save, busy, failure } = useProfileForm(() =>
    showNotice({ title: t('account.profileSaved') }),
  );
  return (
    <Screen
      area="more"
      title={t('account.profile')}
      subtitle={email}
      back={back}
      scroll
      readable
      footer={
        <>
          <FailureBanner failure={failure} />
          <Button title={t('account.saveProfile')} loading={busy} onPress={save} />
        </>
      }
    >
      <Card style={styles.fields}>
        <ProfileFields form={form} onDone={save} />
      </Card>
      <DefaultBranchRow />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
