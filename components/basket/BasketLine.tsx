import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ProductRow } from '@/components/product/ProductRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Box } from '@/components/ui/elements';
import { IconButton } from '@/components/ui/IconButton';
import { LinkButton } from '@/components/ui/LinkButton';
import { SwipeToRemove } from '@/components/ui/SwipeToRemove';
import { colors, sizes, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { unavailableReason } from '@/domain/availability';
import type { ProductQuantity } from '@/domain/wire/common';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { nameOf, removeFromBasket, selectBasketQuantity } from '@/store/basket';
import { selectProduct } from '@/store/catalogue';
import { BasketStepper } from './BasketStepper';
import { LineNotes } from './LineNotes';

/** A narrow row has room for a stepper or a remove button; a wide one shows both. */
export type LineControls = 'stepper' | 'remove' | 'both';

interface Props {
  productId: string;
  controls: LineControls;
  /** Without the picture and the line's total, as in the pane. */
  brief?: boolean;
  onSwap: (line: ProductQuantity) => void;
  style?: StyleProp<ViewStyle>;
}

export function BasketLine({ productId, controls, brief, onSwap, style }: Props) {
  const dispatch = useAppDispatch();
  const name = useAppSelector((state) => nameOf(state, productId));
  const unavailable = useAppSelector((state) => {
    const product = selectProduct(state, productId);
    return product && unavailableReason(product);
  });
  // A stepper reads its own quantity, so that stepping leaves the rest of the row alone.
  const qty = useAppSelector((state) =>
    unavailable || controls === 'remove' ? selectBasketQuantity(state, productId) : 0,
  );

  const remove = () => dispatch(removeFromBasket([productId]));
  const removeLabel = t('basket.removeLine', { name });
  const bin = <IconButton icon="close" label={removeLabel} color={colors.textSecondary} onPress={remove} />;

  const trailing = unavailable ? (
    <>
      <LinkButton
        title={t('basket.skipped.swap')}
        label={t('basket.skipped.swapName', { name })}
        onPress={() => onSwap({ productId, qty })}
      />
      {bin}
    </>
  ) : controls === 'remove' ? (
    <Box style={styles.removing}>
      <AppText weight="bold">{qty}</AppText>
      <Button
        compact
        variant="tinted"
        tone="error"
        title={t('common.remove')}
        label={removeLabel}
        onPress={remove}
      />
    </Box>
  ) : (
    <>
      <BasketStepper productId={productId} />
      {controls === 'both' && bin}
    </>
  );

  return (
    <SwipeToRemove onRemove={remove}>
      <ProductRow
        testID="basket-line"
        productId={productId}
        picture={!brief}
        note={
          unavailable ? (
            t('basket.notInTotal', { qty })
          ) : (
            <LineNotes productId={productId} showTotal={!brief} />
          )
        }
        trailing={trailing}
        style={style}
      />
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  // As wide as the stepper that it replaces, so that no name wraps differently and no row moves.
  removing: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minWidth: sizes.stepper,
    gap: spacing.md,
  },
});
