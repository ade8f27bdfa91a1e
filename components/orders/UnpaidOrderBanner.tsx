import { router } from 'expo-router';
import type { StyleProp, ViewStyle } from 'react-native';
import { SendingBanner } from '@/components/checkout/SendingBanner';
import { Banner } from '@/components/ui/Banner';
import { t } from '@/constants/translations';
import { awaitsBank } from '@/domain/checkout/awaitsBank';
import { useAppSelector } from '@/hooks/useStore';
import { selectPaying } from '@/store/checkout';
import { selectUnpaidOrder } from '@/store/orders';
import { HoldCountdown } from './HoldCountdown';

interface Props {
  style?: StyleProp<ViewStyle>;
}

/** Draws nothing unless an order is waiting for its payment. */
export function UnpaidOrderBanner({ style }: Props) {
  const order = useAppSelector(selectUnpaidOrder);
  const paying = useAppSelector(selectPaying);
  if (paying) return <SendingBanner style={style} />;
  if (!order) return null;
  const { number, payment } = order;
  const onPress = () => router.push(`/confirmation/${order.id}`);
  if (payment.state === 'confirming') {
    return (
      <Banner
        style={style}
        title={t('checkout.unpaid.confirming', { number })}
        message={t('checkout.unpaid.confirmingHint')}
        action={{ label: t('checkout.unpaid.view'), onPress }}
      />
    );
  }
  return (
    <Banner
      style={style}
      tone="warning"
      title={t('checkout.unpaid.title', { number })}
      message={
        awaitsBank(order)
          ? t('checkout.payment.bank')
          : (payment.failureReason ?? t('checkout.payment.awaiting'))
      }
      action={{ label: t('orders.pay'), onPress }}
    >
      {!awaitsBank(order) && <HoldCountdown order={order} />}
    </Banner>
  );
}
