import { StyleSheet, View } from 'react-native';
import { describeQuantity } from '@/components/orders/describe';
import { ProductPicture } from '@/components/product/ProductPicture';
import { AppText } from '@/components/ui/AppText';
import { RowList } from '@/components/ui/RowList';
import { sizes, spacing } from '@/constants/theme';
import { formatPence } from '@/domain/money';
import { useLayout } from '@/hooks/useLayout';
import { useAppSelector } from '@/hooks/useStore';
import { selectBasketQuote } from '@/store/basket';
import { selectProductLookup } from '@/store/catalogue';

/** The lines about to be ordered, to read and not to edit. */
export function QuotedLines() {
  const { largeText } = useLayout();
  const { lines } = useAppSelector((state) => selectBasketQuote(state));
  const productOf = useAppSelector(selectProductLookup);
  return (
    <RowList
      rowHeight={sizes.row}
      data={lines}
      tabIndex={0}
      keyExtractor={({ productId }) => productId}
      renderItem={({ item: { productId, qty, unitPricePence } }) => {
        const product = productOf(productId);
        return (
          <View style={styles.line}>
            {!largeText && <ProductPicture productId={productId} size={40} />}
            <View style={styles.words}>
              <AppText variant="label" numberOfLines={4}>
                {product?.name}
              </AppText>
              <View style={styles.figures}>
                <AppText variant="secondary" style={styles.quantity}>
                  {describeQuantity(product?.packSize, qty, unitPricePence)}
                </AppText>
                <AppText variant="label" style={styles.total}>
                  {formatPence(qty * unitPricePence)}
                </AppText>
              </View>
            </View>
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
  words: { flex: 1, gap: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  quantity: { flexShrink: 1 },
  total: { marginLeft: 'auto' },
});
