import { StyleSheet, View } from 'react-native';
import { BasketStepper } from '@/components/basket/BasketStepper';
import { openProduct } from '@/components/product/openProduct';
import { ProductPicture } from '@/components/product/ProductPicture';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { LinkButton } from '@/components/ui/LinkButton';
import { Tappable } from '@/components/ui/Tappable';
import { colors, spacing, tones } from '@/constants/theme';
import { t } from '@/constants/translations';
import { unavailableReason } from '@/domain/availability';
import { formatPence } from '@/domain/money';
import type { OrderLine } from '@/domain/wire/orders';
import { useLayout } from '@/hooks/useLayout';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { addToBasket, selectBasketQuantity } from '@/store/basket';
import { selectPrice, selectProduct } from '@/store/catalogue';
import { describeQuantity } from './describe';

interface Props {
  line: OrderLine;
  onSeeAlternatives: (line: OrderLine) => void;
}

/** The line as it was ordered, whatever the catalogue has since renamed, beside how it stands today. */
export function OrderLineRow({ line, onSeeAlternatives }: Props) {
  const dispatch = useAppDispatch();
  const { narrow, largeText } = useLayout();
  const { productId, nameSnapshot: name, qty, unitPricePence } = line;
  const product = useAppSelector((state) => selectProduct(state, productId));
  const nowPence = useAppSelector((state) => selectPrice(state, productId)?.unitPricePence) ?? unitPricePence;
  const inBasket = useAppSelector((state) => selectBasketQuantity(state, productId) > 0);
  const unavailable = product && unavailableReason(product);
  const rise = nowPence - unitPricePence;

  return (
    <View style={largeText ? styles.stack : styles.row}>
      <Tappable
        role="link"
        onPress={() => openProduct(productId)}
        style={[styles.link, !largeText && styles.fill]}
      >
        {!narrow && <ProductPicture productId={productId} size={40} />}
        <View style={styles.fill}>
          <AppText variant="label" color={unavailable && colors.textSecondary} numberOfLines={4}>
            {name}
          </AppText>
          <AppText variant="small">{describeQuantity(line.packSize, qty, unitPricePence)}</AppText>
          {unavailable ? (
            <AppText variant="caption" weight="semibold" color={colors.error}>
              {t(`common.unavailable.${unavailable}`)}
            </AppText>
          ) : (
            rise !== 0 && (
              <AppText
                variant="caption"
                weight="semibold"
                color={rise > 0 ? tones.warning.text : colors.price}
              >
                {t(rise > 0 ? 'orders.detail.nowDearer' : 'orders.detail.nowCheaper', {
                  price: formatPence(nowPence),
                  change: formatPence(Math.abs(rise)),
                })}
              </AppText>
            )
          )}
        </View>
      </Tappable>
      <View style={largeText && styles.end}>
        {unavailable ? (
          <LinkButton
            title={t('orders.detail.alternatives')}
            label={t('orders.detail.alternativesLabel', { name })}
            onPress={() => onSeeAlternatives(line)}
          />
        ) : inBasket ? (
          <BasketStepper productId={productId} />
        ) : (
          <IconButton
            variant="solid"
            icon="add"
            label={t('orders.detail.add', { qty, name })}
            onPress={() => dispatch(addToBasket(productId, qty))}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: 10 },
  stack: { gap: spacing.sm, padding: 10 },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  end: { alignSelf: 'flex-end' },
});
