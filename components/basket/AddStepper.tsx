import { useState } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { QuantityStepper } from '@/components/ui/QuantityStepper';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { colors, radius, tones } from '@/constants/theme';
import { t } from '@/constants/translations';
import { unavailableReason } from '@/domain/availability';
import { useAppSelector } from '@/hooks/useStore';
import { selectProduct } from '@/store/catalogue';

export interface AddStepperProps {
  productId: string;
  /** Too narrow for a stepper: shows one quantity button, which opens it. */
  compact?: boolean;
  /** In a tile, where the stepper cannot widen. */
  snug?: boolean;
  /** Applies to the stepper, and not to the plus or the quantity button. */
  style?: StyleProp<ViewStyle>;
}

interface Props extends AddStepperProps {
  qty: number;
  onChange: (qty: number) => void;
}

/** A plus that adds one and turns into a stepper. An unavailable product can only be taken out. */
export function AddStepper({ productId, qty, onChange, compact, snug, style }: Props) {
  const product = useAppSelector((state) => selectProduct(state, productId));
  const [openFor, setOpenFor] = useState<string>();
  const name = product?.name ?? t('basket.unknownProduct');

  function change(next: number) {
    if (next === 0) setOpenFor(undefined);
    onChange(next);
  }

  if (product && unavailableReason(product)) {
    if (qty === 0) return null;
    return (
      <IconButton
        icon="trash-outline"
        label={t('common.quantity.remove', { name })}
        onPress={() => change(0)}
      />
    );
  }

  const stepper = (
    <QuantityStepper
      id={productId}
      name={name}
      value={qty}
      onChange={change}
      removable
      addLabel={t('basket.add', { name })}
      snug={snug && !compact}
      style={compact ? undefined : style}
    />
  );
  if (!compact || qty === 0) return stepper;
  const close = () => setOpenFor(undefined);
  return (
    <>
      <Tappable
        label={t('basket.changeQuantity', { name, qty })}
        onPress={() => setOpenFor(productId)}
        style={styles.quantity}
      >
        <AppText weight="bold" color={colors.primary} maxFontSizeMultiplier={1.3}>
          {qty}
        </AppText>
      </Tappable>
      <Sheet
        open={openFor === productId}
        onClose={close}
        title={name}
        subtitle={product?.packSize}
        footer={<Button title={t('common.done')} onPress={close} />}
      >
        {stepper}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  quantity: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radius.round,
    backgroundColor: tones.success.tint,
  },
});
