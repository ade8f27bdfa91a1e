import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { colors, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { unavailableReason } from '@/domain/availability';
import { formatPence } from '@/domain/money';
import type { ProductRow } from '@/domain/wire/catalogue';
import { useLayout } from '@/hooks/useLayout';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { selectPrice } from '@/store/catalogue';
import { describeOfferEnd } from './describeOfferEnd';
import { ProductGallery } from './ProductGallery';
import { ProductPrice } from './ProductPrice';

interface Props {
  product: ProductRow;
}

export function ProductSummary({ product }: Props) {
  const { tablet, height } = useLayout();
  const now = useNow();
  const price = useAppSelector((state) => selectPrice(state, product.id));
  const unavailable = unavailableReason(product);
  const stock = product.stockState === 'low' ? 'low' : 'in_stock';
  return (
    <Card>
      <ProductGallery product={product} height={tablet ? 280 : Math.round(height * 0.22)} />
      <View style={styles.name}>
        <AppText role="heading" aria-level={2} variant="heading">
          {product.name}
        </AppText>
        <AppText color={colors.textSecondary}>{product.packSize}</AppText>
      </View>
      <View>
        <ProductPrice productId={product.id} variant="title" muted={Boolean(unavailable)} />
        <AppText variant="caption">
          {product.vatRate > 0
            ? t('product.exVat', { percent: Math.round(product.vatRate * 100) })
            : t('product.noVat')}
        </AppText>
      </View>
      <View style={styles.pills}>
        {unavailable ? (
          <Pill label={t(`common.unavailable.${unavailable}`)} tone="error" />
        ) : (
          <Pill label={t(`product.stock.${stock}`)} tone={stock === 'low' ? 'warning' : 'success'} />
        )}
        {price?.endsAt && (
          <>
            <Pill
              icon="pricetag"
              tone="warning"
              label={t('product.saving', {
                amount: formatPence(price.listPricePence - price.unitPricePence),
              })}
            />
            <Pill icon="time" tone="warning" label={describeOfferEnd(price.endsAt, now)} />
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { gap: 2, marginTop: spacing.xs },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
