import { router } from 'expo-router';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { t } from '@/constants/translations';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { dismissNotice } from '@/services/device/notices';
import { namesOf, removeFromBasket, selectBasketProductIds, selectUnavailableIds } from '@/store/basket';

interface Props {
  style?: StyleProp<ViewStyle>;
}

function openCheckout() {
  // An Undo left on screen would change the basket under the review.
  dismissNotice();
  router.navigate('/checkout');
}

export function CheckoutButton({ style }: Props) {
  const dispatch = useAppDispatch();
  const unavailable = useAppSelector(selectUnavailableIds, shallowEqual);
  const names = useAppSelector((state) => namesOf(state, unavailable));
  const lineCount = useAppSelector((state) => selectBasketProductIds(state).length);
  const [asking, setAsking] = useState(false);

  function removeAndContinue() {
    setAsking(false);
    dispatch(removeFromBasket(unavailable));
    router.navigate('/checkout');
  }

  return (
    <>
      <Button
        title={t('basket.checkout')}
        disabled={lineCount === unavailable.length}
        onPress={unavailable.length > 0 ? () => setAsking(true) : openCheckout}
        style={style}
      />
      <ConfirmSheet
        open={asking}
        title={t('basket.cannotOrder', { count: unavailable.length })}
        message={names}
        confirmLabel={t('basket.removeAndCheckOut')}
        cancelLabel={t('basket.backToBasket')}
        onConfirm={removeAndContinue}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
