import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlternativesSheet } from '@/components/search/AlternativesSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { LinkButton } from '@/components/ui/LinkButton';
import { QuantityStepper } from '@/components/ui/QuantityStepper';
import { spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { unavailableReason } from '@/domain/availability';
import type { ProductRow } from '@/domain/wire/catalogue';
import { useLayout } from '@/hooks/useLayout';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { addToBasket, selectBasketQuantity } from '@/store/basket';

interface Props {
  product: ProductRow;
}

/** The bar under a product: how many to add, or the way to something else when it cannot be ordered. */
export function ProductPurchase({ product }: Props) {
  const dispatch = useAppDispatch();
  const { tablet, short, largeText } = useLayout();
  const inBasket = useAppSelector((state) => selectBasketQuantity(state, product.id));
  const [quantity, setQuantity] = useState(1);
  const [swapping, setSwapping] = useState(false);
  const oneLine = (tablet || short) && !largeText;

  return (
    <View style={oneLine && styles.oneLine}>
      {inBasket > 0 && (
        <View style={[styles.held, !oneLine && styles.above]}>
          <AppText variant="label" style={styles.words}>
            {t('product.inBasket', { count: inBasket })}
          </AppText>
          <LinkButton title={t('product.viewBasket')} onPress={() => router.dismissTo('/basket')} />
        </View>
      )}
      <View style={[styles.controls, oneLine && styles.beside]}>
        {unavailableReason(product) ? (
          <Button
            title={t('product.alternatives')}
            icon="swap-horizontal"
            onPress={() => setSwapping(true)}
            style={styles.main}
          />
        ) : (
          <>
            <QuantityStepper name={product.name} value={quantity} min={1} onChange={setQuantity} />
            <Button
              title={t('product.add')}
              onPress={() => dispatch(addToBasket(product.id, quantity))}
              style={styles.main}
            />
          </>
        )}
      </View>
      <AlternativesSheet
        productId={swapping ? product.id : undefined}
        onPick={(id) => dispatch(addToBasket(id))}
        onClose={() => setSwapping(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  oneLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  held: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    flexShrink: 1,
  },
  above: { marginTop: -spacing.md },
  words: { flexShrink: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  beside: { flex: 1, maxWidth: 460, minWidth: 320, marginLeft: 'auto' },
  main: { flex: 1, paddingHorizontal: spacing.sm },
});
