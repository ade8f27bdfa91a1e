import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { BasketStepper } from '@/components/basket/BasketStepper';
import { AppText } from '@/components/ui/AppText';
import { Box } from '@/components/ui/elements';
import { Highlighted } from '@/components/ui/Highlighted';
import { Pill } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { colors, radius, shadows, sizes, spacing, tones } from '@/constants/theme';
import { t } from '@/constants/translations';
import { unavailableReason } from '@/domain/availability';
import { useLayout } from '@/hooks/useLayout';
import { useAppSelector } from '@/hooks/useStore';
import { selectBasketQuantity } from '@/store/basket';
import { selectPrice, selectProduct } from '@/store/catalogue';
import { openProduct } from './openProduct';
import { ProductPicture } from './ProductPicture';
import { ProductPrice } from './ProductPrice';

interface Props {
  productId: string;
  /** Decides whether a whole stepper fits. */
  width: number;
  /** A search to mark in the name. */
  highlight?: string;
  style?: StyleProp<ViewStyle>;
}

export const TILE_PADDING = 10;

/** From here a price is too long to stand beside the button of a narrow tile. */
const LONG_PRICE_PENCE = 100_000;

/** The narrowest tile that holds a whole stepper. */
export const ROOMY_TILE_WIDTH = sizes.stepper + 2 * TILE_PADDING;

export function ProductTile({ productId, width, highlight, style }: Props) {
  const { largeText, short } = useLayout();
  const product = useAppSelector((state) => selectProduct(state, productId));
  const onOffer = useAppSelector((state) => Boolean(selectPrice(state, productId)?.endsAt));
  const inBasket = useAppSelector((state) => selectBasketQuantity(state, productId) > 0);
  if (!product) return null;

  const unavailable = unavailableReason(product);
  const compact = width < ROOMY_TILE_WIDTH;
  const stacked =
    Boolean(unavailable) || largeText || (compact ? product.unitPricePence >= LONG_PRICE_PENCE : inBasket);
  // A phone on its side goes without the picture, or no tile would fit in view with its price.
  return (
    <Box testID="product-tile" style={[styles.tile, style]}>
      <Tappable role="link" onPress={() => openProduct(productId)} style={styles.link}>
        {!short && <ProductPicture productId={productId} size={84} style={styles.picture} />}
        <AppText
          variant="secondary"
          weight="semibold"
          color={unavailable ? colors.textSecondary : colors.text}
          numberOfLines={largeText ? 4 : 3}
          style={styles.name}
        >
          {highlight ? <Highlighted text={product.name} query={highlight} /> : product.name}
        </AppText>
        <AppText variant="caption">
          {product.packSize}
          {!unavailable && product.stockState === 'low' && (
            <AppText variant="caption" weight="semibold" color={tones.warning.text}>
              {` · ${t('product.stock.low')}`}
            </AppText>
          )}
        </AppText>
        {onOffer && !short && <Pill label={t('product.offer')} tone="warning" style={styles.offer} />}
      </Tappable>
      <Box style={[styles.buy, compact && styles.low, stacked ? styles.stacked : styles.inline]}>
        <Box style={styles.price}>
          <ProductPrice
            productId={productId}
            variant={compact ? 'secondary' : 'body'}
            muted={Boolean(unavailable)}
          />
        </Box>
        {unavailable ? (
          <Pill label={t(`common.unavailable.${unavailable}`)} tone="error" style={styles.reason} />
        ) : (
          <BasketStepper productId={productId} compact={compact} snug />
        )}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  tile: {
    padding: TILE_PADDING,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  link: { position: 'relative', flexGrow: 1, gap: 2 },
  picture: { width: '100%', marginBottom: spacing.xs },
  name: { flexGrow: 1, minHeight: 38 },
  offer: { position: 'absolute', top: spacing.xs, left: spacing.xs },
  // As tall with a plus as with a stepper, so that adding never moves the grid.
  buy: { minHeight: sizes.target + 24, gap: 2 },
  low: { minHeight: sizes.target, marginTop: spacing.xs },
  inline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stacked: { justifyContent: 'space-between' },
  price: { flexShrink: 1 },
  reason: { marginBottom: spacing.md },
});
