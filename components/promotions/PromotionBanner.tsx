import { StyleSheet, View } from 'react-native';
import { describeOfferEnd } from '@/components/product/describeOfferEnd';
import { ProductPicture } from '@/components/product/ProductPicture';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { areas, radius, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { HOUR_MS } from '@/domain/londonTime';
import { formatPence } from '@/domain/money';
import type { Promotion } from '@/domain/wire/catalogue';
import { useLayout } from '@/hooks/useLayout';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { selectProduct } from '@/store/catalogue';

interface Props {
  promotion: Promotion;
  /** A banner waiting out of sight is kept from screen readers and the Tab key. */
  inView: boolean;
  onPress: () => void;
}

const PICTURE = 84;
const { tint, text } = areas.promotions;

export function PromotionBanner({ promotion, inView, onPress }: Props) {
  const { productId, promoPricePence, endsAt, bannerImage } = promotion;
  const product = useAppSelector((state) => selectProduct(state, productId));
  const now = useNow(HOUR_MS);
  const { largeText } = useLayout();
  return (
    <Tappable
      role="link"
      aria-hidden={!inView}
      tabIndex={inView ? 0 : -1}
      onPress={onPress}
      style={styles.banner}
    >
      <View style={styles.words}>
        <AppText variant="caption" weight="bold" color={text} numberOfLines={1} style={styles.ends}>
          {describeOfferEnd(endsAt, now)}
        </AppText>
        <AppText variant="section" color={text} numberOfLines={2}>
          {product?.name}
        </AppText>
        <AppText variant="secondary" color={text} numberOfLines={largeText ? 2 : 1}>
          {t('home.promotions.now', { pack: product?.packSize ?? '', price: formatPence(promoPricePence) })}
        </AppText>
      </View>
      {!largeText && (
        <ProductPicture
          productId={productId}
          url={bannerImage ?? undefined}
          size={PICTURE}
          style={styles.picture}
        />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: tint,
  },
  words: { flex: 1, gap: 2 },
  ends: { textTransform: 'uppercase', letterSpacing: 0.4 },
  picture: { backgroundColor: tint },
});
