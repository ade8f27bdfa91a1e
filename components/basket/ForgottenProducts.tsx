import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { Banner } from '@/components/ui/Banner';
import { t } from '@/constants/translations';
import { forgottenHabits } from '@/domain/basketSlips';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { addToBasket, nameOf, selectBasketProductIds, selectSkippedLines } from '@/store/basket';
import { selectUsualOrder } from '@/store/prediction';

const MOST_REMINDERS = 2;

export function ForgottenProducts() {
  const dispatch = useAppDispatch();
  const productIds = useAppSelector(selectBasketProductIds);
  const skipped = useAppSelector(selectSkippedLines);
  const usualOrder = useAppSelector((state) => selectUsualOrder(state).lines);

  // A line that the customer has just taken out was not forgotten.
  const [considered, setConsidered] = useState<ReadonlySet<string>>(new Set());
  const fresh = [...productIds, ...skipped.map((line) => line.productId)].filter((id) => !considered.has(id));
  if (fresh.length > 0) setConsidered(new Set([...considered, ...fresh]));

  const forgotten = forgottenHabits(usualOrder, (id) => considered.has(id)).slice(0, MOST_REMINDERS);
  const names = useAppSelector(
    (state) => forgotten.map((line) => nameOf(state, line.productId)),
    shallowEqual,
  );
  return forgotten.map(({ productId, qty }, index) => (
    <Banner
      key={productId}
      icon="bulb-outline"
      message={t('basket.forgotten', { name: names[index] ?? '' })}
      action={{
        label: t('basket.addQuantity', { qty }),
        onPress: () => dispatch(addToBasket(productId, qty)),
      }}
      onDismiss={() => setConsidered(new Set([...considered, productId]))}
    />
  ));
}
