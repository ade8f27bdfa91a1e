import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { UnpaidOrderBanner } from '@/components/orders/UnpaidOrderBanner';
import { PromotionCarousel } from '@/components/promotions/PromotionCarousel';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { HOUR_MS, londonTimeOfDay } from '@/domain/londonTime';
import { useLayout } from '@/hooks/useLayout';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { selectBranches } from '@/store/branches';
import { selectBannerOffers } from '@/store/prediction';
import { selectCustomer } from '@/store/session';
import { PeerStrip } from './PeerStrip';
import { ReorderCard } from './ReorderCard';
import { SearchButton } from './SearchButton';
import { Shortcuts } from './Shortcuts';
import { SuggestedStrip } from './SuggestedStrip';

function partOfDay(time: string) {
  if (time < '04:00' || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

export function HomeScreen() {
  const { width, largeText } = useLayout();
  const now = useNow(HOUR_MS);
  const customer = useAppSelector(selectCustomer);
  const branch = useAppSelector(selectBranches).find(({ id }) => id === customer?.defaultBranchId);
  const offers = useAppSelector(selectBannerOffers, shallowEqual);
  const sideBySide = width >= 740 && !largeText;
  const column = sideBySide && styles.column;
  return (
    <Screen
      scroll
      area="home"
      title={t(`home.greeting.${partOfDay(londonTimeOfDay(now))}`)}
      subtitle={customer?.businessName ?? undefined}
      action={{
        label: branch?.name ?? t('home.branches'),
        icon: 'storefront',
        onPress: () => router.navigate('/branches'),
      }}
    >
      <SearchButton prompt={t('home.search')} />
      <UnpaidOrderBanner />
      <View style={[styles.stack, sideBySide && styles.row]}>
        <View style={[styles.stack, column]}>
          <ReorderCard />
          <Shortcuts />
        </View>
        {offers.length > 0 && <PromotionCarousel promotions={offers} tall={sideBySide} style={column} />}
      </View>
      <SuggestedStrip />
      <PeerStrip />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
