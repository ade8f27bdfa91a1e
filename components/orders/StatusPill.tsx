import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/theme';
import { t } from '@/constants/translations';
import type { Order, OrderStatus, OrderSummary } from '@/domain/wire/orders';

interface Props {
  order: Order | OrderSummary;
}

const TONES: Record<OrderStatus, Tone> = {
  placed: 'warning',
  payment_failed: 'error',
  paid: 'success',
  picking: 'info',
  ready: 'info',
  out_for_delivery: 'info',
  completed: 'neutral',
  cancelled: 'error',
};

export function StatusPill({ order }: Props) {
  const confirming = 'payment' in order && order.payment.state === 'confirming';
  return (
    <Pill label={t(`orders.status.${confirming ? 'confirming' : order.status}`)} tone={TONES[order.status]} />
  );
}
