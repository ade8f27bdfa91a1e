import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { ProductRow } from '@/components/product/ProductRow';
import { AppText } from '@/components/ui/AppText';
import { CardRow } from '@/components/ui/CardRow';
import { RowList } from '@/components/ui/RowList';
import { SwipeToRemove } from '@/components/ui/SwipeToRemove';
import { sizes, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSavedBasket, setSavedQuantity } from '@/store/savedBaskets';
import { SavedStepper } from './SavedStepper';

interface Props {
  basketId: string;
  header: ReactElement;
}

export function SavedLines({ basketId, header }: Props) {
  const dispatch = useAppDispatch();
  const productIds = useAppSelector(
    (state) => selectSavedBasket(state, basketId)?.lines.map((line) => line.productId),
    shallowEqual,
  );
  const lastId = productIds?.at(-1);
  return (
    <RowList
      rowHeight={sizes.row}
      data={productIds ?? []}
      keyExtractor={(productId) => productId}
      renderItem={({ item, index }) => (
        <CardRow first={index === 0} last={item === lastId}>
          <SwipeToRemove onRemove={() => dispatch(setSavedQuantity(basketId, item, 0))}>
            <ProductRow productId={item} trailing={<SavedStepper basketId={basketId} productId={item} />} />
          </SwipeToRemove>
        </CardRow>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        <AppText variant="secondary" style={styles.hint}>
          {t('savedBaskets.editHint')}
        </AppText>
      }
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: spacing.md },
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
