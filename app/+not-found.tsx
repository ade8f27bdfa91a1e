import { router } from 'expo-router';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/constants/translations';

export default function NotFoundRoute() {
  return (
    <Screen title={t('common.notFound.title')} area="home" back scroll>
      <EmptyState
        icon="link-outline"
        title={t('common.notFound.heading')}
        hint={t('common.notFound.hint')}
        action={{ label: t('common.notFound.home'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
