import { router, useLocalSearchParams } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BasketPane } from '@/components/basket/BasketPane';
import { FloatingBasket } from '@/components/basket/FloatingBasket';
import { Screen } from '@/components/ui/Screen';
import { SplitView } from '@/components/ui/SplitView';
import { TabFrameContext } from '@/components/ui/surroundings';
import { t } from '@/constants/translations';
import { useLayout } from '@/hooks/useLayout';
import { ProductSearch } from './ProductSearch';

export function SearchScreen() {
  const { q = '' } = useLocalSearchParams<{ q?: string }>();
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  // Search is often opened from the basket, which must not be stacked a second time.
  const floating = wide ? null : <FloatingBasket onPress={() => router.dismissTo('/basket')} />;
  return (
    <SplitView kind="summary" aside={<BasketPane />}>
      <TabFrameContext value={{ insets, floating }}>
        <Screen area="catalogue" title={t('catalogue.search.title')} back readable>
          <ProductSearch initialQuery={String(q)} />
        </Screen>
      </TabFrameContext>
    </SplitView>
  );
}
