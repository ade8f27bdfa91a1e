import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { colors, type typography } from '@/constants/theme';
import { formatPence } from '@/domain/money';
import { useAppSelector } from '@/hooks/useStore';
import { selectPrice } from '@/store/catalogue';

interface Props {
  productId: string;
  variant?: keyof typeof typography;
  /** Grey, for a product that cannot be ordered. */
  muted?: boolean;
}

/** Today's price, with the list price struck through during an offer. It can stand inside a line of text. */
export function ProductPrice({ productId, variant = 'secondary', muted }: Props) {
  const price = useAppSelector((state) => selectPrice(state, productId));
  if (!price) return null;
  const list = price.unitPricePence < price.listPricePence && formatPence(price.listPricePence);
  return (
    <AppText variant={variant} weight="bold" color={muted ? colors.textSecondary : colors.price}>
      {formatPence(price.unitPricePence)}
      {list && ' '}
      {list && (
        <AppText variant={variant === 'title' ? 'body' : 'caption'} style={styles.struck}>
          {list}
        </AppText>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  struck: { color: colors.textSecondary, textDecorationLine: 'line-through' },
});
