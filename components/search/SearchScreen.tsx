import { useLocalSearchParams } from 'expo-router';
import { BesideBasket } from '@/components/basket/BesideBasket';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/constants/translations';
import { ProductSearch } from './ProductSearch';

export function SearchScreen() {
  const { q = '' } = useLocalSearchParams<{ q?: string }>();
  return (
    <BesideBasket>
      <Screen area="catalogue" title={t('catalogue.search.title')} back readable>
        <ProductSearch initialQuery={String(q)} />
      </Screen>
    </BesideBasket>
  );
}
