import { router } from 'expo-router';
import { CancelOrderButton } from '@/components/orders/CancelOrderButton';
import { ActionPair } from '@/components/ui/ActionPair';
import { Button } from '@/components/ui/Button';
import { t } from '@/constants/translations';
import type { Order } from '@/domain/wire/orders';

interface Props {
  order: Order;
}

/** A customer has one unpaid order at most, so it must be paid or given up before the next. */
export function UnpaidOrderActions({ order }: Props) {
  return (
    <ActionPair
      main={
        <Button
          title={t('checkout.unpaid.resume')}
          onPress={() => router.replace(`/confirmation/${order.id}`)}
        />
      }
      other={<CancelOrderButton order={order} title={t('checkout.unpaid.cancel')} />}
    />
  );
}
