import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { spacing, tones } from '@/constants/theme';
import { t } from '@/constants/translations';
import { formatPence } from '@/domain/money';
import { useAppSelector } from '@/hooks/useStore';
import { selectBasketQuote, selectPriceChanges } from '@/store/basket';
import { selectProductLookup } from '@/store/catalogue';

/** What has changed under the basket since the customer last looked: stock first, then each price. */
export function BasketChanges() {
  const { unavailable } = useAppSelector((state) => selectBasketQuote(state));
  const priceChanges = useAppSelector(selectPriceChanges);
  const productOf = useAppSelector(selectProductLookup);

  function row(productId: string, change: string, color: string) {
    const product = productOf(productId);
    return (
      <View key={productId} style={styles.row}>
        <AppText variant="secondary" color={color} style={styles.name}>
          {product?.name}, {product?.packSize}
        </AppText>
        <AppText variant="secondary" weight="semibold" color={color}>
          {change}
        </AppText>
      </View>
    );
  }

  return (
    <>
      {unavailable.length > 0 && (
        <Banner
          tone="error"
          title={t('checkout.review.unavailable', { count: unavailable.length })}
          message={t('checkout.review.unavailableHint')}
        >
          {unavailable.map(({ productId, reason }) =>
            row(productId, t(`common.unavailable.${reason}`), tones.error.text),
          )}
        </Banner>
      )}
      {priceChanges.length > 0 && (
        <Banner
          tone="warning"
          title={t('checkout.review.pricesChanged', { count: priceChanges.length })}
          message={t('checkout.review.pricesHint')}
        >
          {priceChanges.map(({ productId, wasPence, nowPence }) =>
            row(
              productId,
              t('checkout.review.priceMove', { was: formatPence(wasPence), now: formatPence(nowPence) }),
              tones.warning.text,
            ),
          )}
        </Banner>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, paddingTop: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
});
