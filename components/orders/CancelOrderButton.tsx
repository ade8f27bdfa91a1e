import { useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { LinkButton } from '@/components/ui/LinkButton';
import { colors } from '@/constants/theme';
import { t } from '@/constants/translations';
import type { Order } from '@/domain/wire/orders';
import { useAppDispatch } from '@/hooks/useStore';
import { cancelUnpaidOrder } from '@/store/checkout';

interface Props {
  order: Order;
  title: string;
  onCancelled?: () => void;
}

export function CancelOrderButton({ order, title, onCancelled }: Props) {
  const dispatch = useAppDispatch();
  const [stage, setStage] = useState<'closed' | 'asking' | 'cancelling'>('closed');

  async function cancel() {
    setStage('cancelling');
    const cancelled = await dispatch(cancelUnpaidOrder(order.id));
    setStage('closed');
    if (cancelled) onCancelled?.();
  }

  return (
    <>
      <LinkButton title={title} color={colors.error} onPress={() => setStage('asking')} />
      <ConfirmSheet
        destructive
        open={stage !== 'closed'}
        loading={stage === 'cancelling'}
        title={t('checkout.payment.cancelTitle', { number: order.number })}
        message={t('checkout.payment.cancelMessage')}
        confirmLabel={t('checkout.payment.cancelConfirm')}
        cancelLabel={t('checkout.payment.keep')}
        onConfirm={cancel}
        onClose={() => setStage('closed')}
      />
    </>
  );
}
