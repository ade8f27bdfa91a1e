import { AppText } from '@/components/ui/AppText';
import { tones } from '@/constants/theme';
import { t } from '@/constants/translations';
import type { Order } from '@/domain/wire/orders';
import { useNow } from '@/hooks/useNow';

interface Props {
  order: Order;
  align?: 'center';
}

/** The time left to pay before the order is cancelled. */
export function HoldCountdown({ order, align }: Props) {
  const now = useNow(1000);
  const { payBy } = order.payment;
  if (!payBy) return null;
  const seconds = Math.max(0, Math.floor((Date.parse(payBy) - now) / 1000));
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <AppText
      role="timer"
      aria-live="off"
      variant="secondary"
      weight="semibold"
      color={tones.warning.text}
      align={align}
    >
      {t('checkout.payment.timeLeft', { time })}
    </AppText>
  );
}
