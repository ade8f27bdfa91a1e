import { View } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { t } from '@/constants/translations';
import type { Order } from '@/domain/wire/orders';
import { useNow } from '@/hooks/useNow';

interface Props {
  order: Order;
  align?: 'center' | 'flex-start';
}

/** The time left to pay before the order is cancelled. */
export function HoldCountdown({ order, align = 'center' }: Props) {
  const now = useNow(1000);
  const { payBy } = order.payment;
  if (!payBy) return null;
  const seconds = Math.max(0, Math.floor((Date.parse(payBy) - now) / 1000));
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <View role="timer" aria-live="off" style={{ alignSelf: align }}>
      <Pill tone="warning" icon="time" label={t('checkout.payment.timeLeft', { time })} />
    </View>
  );
}
