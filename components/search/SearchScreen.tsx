import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FloatingBasket } from '@/components/basket/FloatingBasket';
import { Screen } from '@/components/ui/Screen';
import { TabFrameContext } from '@/components/ui/surroundings';
import { t } from '@/constants/translations';
import { ProductSearch } from './ProductSearch';

export function SearchScreen() {
  const insets = useSafeAreaInsets();
  return (
    <TabFrameContext value={{ insets, floating: <FloatingBasket /> }}>
      <Screen area="catalogue" title={t('catalogue.search.title')} back readable>
        <ProductSearch />
      </Screen>
    </TabFrameContext>
  );
}
