import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { ProductPicture } from '@/components/product/ProductPicture';
import { AppText } from '@/components/ui/AppText';
import { RowWords } from '@/components/ui/RowWords';
import { spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { formatPence } from '@/domain/money';
import { useAppSelector } from '@/hooks/useStore';
import { selectBasketQuote } from '@/store/basket';
import { selectProductLookup } from '@/store/catalogue';

/** The lines about to be ordered, to read and not to edit. */
export function QuotedLines() {
  const { lines } = useAppSelector((state) => selectBasketQuote(state));
  const productOf = useAppSelector(selectProductLookup);
  return (
    <FlashList
      data={lines}
      tabIndex={0}
      keyExtractor={({ productId }) => productId}
      renderItem={({ item: { productId, qty, unitPricePence } }) => {
        const product = productOf(productId);
        const price = formatPence(unitPricePence);
        return (
          <View style={styles.line}>
            <ProductPicture productId={productId} size={40} />
            <RowWords
              title={product?.name ?? ''}
              detail={t('checkout.review.quantity', { qty, price, pack: product?.packSize ?? '' })}
            />
            <AppText variant="label">{formatPence(qty * unitPricePence)}</AppText>
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
