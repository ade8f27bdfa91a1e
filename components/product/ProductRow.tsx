import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Box } from '@/components/ui/elements';
import { Highlighted } from '@/components/ui/Highlighted';
import { Tappable } from '@/components/ui/Tappable';
import { colors, spacing, tones } from '@/constants/theme';
import { t } from '@/constants/translations';
import { unavailableReason } from '@/domain/availability';
import { useLayout } from '@/hooks/useLayout';
import { useAppSelector } from '@/hooks/useStore';
import { selectProduct } from '@/store/catalogue';
import { openProduct } from './openProduct';
import { ProductPicture } from './ProductPicture';
import { ProductPrice } from './ProductPrice';

interface Props {
  productId: string;
  /** Text under the price, as a string or `AppText`s. It is part of the link to the product, so it holds no control. */
  note?: ReactNode;
  /** A stepper or a button, at the end of the row. */
  trailing?: ReactNode;
  /** A search to mark in the name. */
  highlight?: string;
  picture?: boolean;
  /** Replaces opening the product's page. */
  onOpen?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const PICTURE = 40;
/** In a narrower window a picture makes the words wrap, which leaves few rows in view. */
const PICTURED_WIDTH = 375;

export function ProductRow({
  productId,
  note,
  trailing,
  highlight,
  picture = true,
  onOpen,
  style,
  testID,
}: Props) {
  const { width, largeText } = useLayout();
  const product = useAppSelector((state) => selectProduct(state, productId));
  const unavailable = product && unavailableReason(product);
  const name = product?.name ?? t('product.unknown');
  return (
    <Box testID={testID} style={[styles.item, largeText ? styles.stack : styles.row, style]}>
      <Tappable
        role="link"
        onPress={onOpen ?? (() => openProduct(productId))}
        style={[styles.link, !largeText && styles.fill]}
      >
        {picture && width >= PICTURED_WIDTH && <ProductPicture productId={productId} size={PICTURE} />}
        <Box style={styles.fill}>
          <AppText variant="label" color={unavailable && colors.textSecondary} numberOfLines={4}>
            {highlight ? <Highlighted text={name} query={highlight} /> : name}
          </AppText>
          {product && (
            <AppText variant="small">
              {product.packSize && `${product.packSize} · `}
              <ProductPrice productId={productId} variant="small" muted={Boolean(unavailable)} />
            </AppText>
          )}
          {unavailable ? (
            <AppText variant="caption" weight="semibold" color={colors.error}>
              {t(`common.unavailable.${unavailable}`)}
            </AppText>
          ) : (
            product?.stockState === 'low' && (
              <AppText variant="caption" weight="semibold" color={tones.warning.text}>
                {t('product.stock.low')}
              </AppText>
            )
          )}
          {typeof note === 'string' ? note !== '' && <AppText variant="caption">{note}</AppText> : note}
        </Box>
      </Tappable>
      {largeText && trailing ? <Box style={styles.end}>{trailing}</Box> : trailing}
    </Box>
  );
}

const styles = StyleSheet.create({
  item: { padding: 10, backgroundColor: colors.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stack: { gap: spacing.sm },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  end: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    alignSelf: 'flex-end',
    maxWidth: '100%',
  },
});
