import { Button } from '@/components/ui/Button';
import { t } from '@/constants/translations';
import type { Plan } from '@/domain/checkout/plan';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { acceptPrices, removeFromBasket, selectBasketQuote, selectPriceChanges } from '@/store/basket';
import { payForBasket, selectPaying } from '@/store/checkout';
import { PayButton } from './PayButton';

interface Props {
  plan: Plan;
}

/** Review's one valid action: whatever stands in the way of paying, or else paying. */
export function PayAction({ plan }: Props) {
  const dispatch = useAppDispatch();
  const quote = useAppSelector((state) => selectBasketQuote(state, plan.fulfilment));
  const pricesChanged = useAppSelector(selectPriceChanges).length > 0;
  const paying = useAppSelector(selectPaying);
  const { slot, card } = plan;

  if (!paying && quote.unavailable.length > 0) {
    return (
      <Button
        key="remove"
        tone="error"
        title={t('checkout.review.removeUnavailable', { count: quote.unavailable.length })}
        onPress={() => dispatch(removeFromBasket(quote.unavailable.map(({ productId }) => productId)))}
      />
    );
  }
  if (!paying && pricesChanged) {
    return (
      <Button
        key="accept"
        tone="warning"
        title={t('checkout.review.acceptPrices')}
        onPress={() => dispatch(acceptPrices())}
      />
    );
  }
  if (!card) return null;
  return (
    <PayButton
      totalPence={quote.totals.totalPence}
      card={card}
      onPay={slot && (() => dispatch(payForBasket({ slot, addressId: plan.address?.id, quote, card })))}
    />
  );
}
