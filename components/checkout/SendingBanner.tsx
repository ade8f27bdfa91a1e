import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { t } from '@/constants/translations';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { paymentAbandoned, selectPendingPayment } from '@/store/checkout';

interface Props {
  style?: StyleProp<ViewStyle>;
}

/** Shown while a payment has gone unanswered and is being sent again. */
export function SendingBanner({ style }: Props) {
  const dispatch = useAppDispatch();
  const pending = useAppSelector(selectPendingPayment);
  if (!pending?.unanswered) return null;
  // No card is charged until the order's id is known, so until then it is safe to stop.
  const stop = { label: t('checkout.sending.stop'), onPress: () => dispatch(paymentAbandoned()) };
  return (
    <Banner
      style={style}
      title={t(pending.orderId ? 'checkout.payment.confirming' : 'checkout.sending.title')}
      message={t('checkout.sending.message')}
      action={pending.orderId ? undefined : stop}
    />
  );
}
