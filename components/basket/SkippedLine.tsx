import { Banner } from '@/components/ui/Banner';
import { t } from '@/constants/translations';
import { unavailableReason } from '@/domain/availability';
import type { SkippedLine as Skipped } from '@/domain/wire/basket';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { addToBasket, nameOf, skippedDismissed } from '@/store/basket';
import { selectProduct } from '@/store/catalogue';

interface Props {
  line: Skipped;
  onSwap: (line: Skipped) => void;
}

export function SkippedLine({ line, onSwap }: Props) {
  const dispatch = useAppDispatch();
  const product = useAppSelector((state) => selectProduct(state, line.productId));
  const name = useAppSelector((state) => nameOf(state, line.productId));
  const unavailable = product && unavailableReason(product);
  const backInStock = product && !unavailable && line.reason !== 'basket_full';

  const swap = { label: t('basket.skipped.swap'), onPress: () => onSwap(line) };
  const add = {
    label: t('basket.skipped.add'),
    onPress: () => dispatch(addToBasket(line.productId, line.qty)),
  };
  return (
    <Banner
      tone="warning"
      message={t(`basket.skipped.${backInStock ? 'available' : (unavailable ?? line.reason)}`, { name })}
      action={product && (unavailable ? swap : add)}
      onDismiss={() => dispatch(skippedDismissed([line]))}
    />
  );
}
