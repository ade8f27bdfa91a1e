import { useEffect } from 'react';
import { OrderUnavailable } from '@/components/orders/OrderUnavailable';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/constants/translations';
import { awaitsBank } from '@/domain/checkout/awaitsBank';
import { isUnpaid } from '@/domain/orderStatus';
import { useOrder } from '@/hooks/useOrder';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { outcomeSeen, selectFollowedOrderId } from '@/store/checkout';
import { OpenPayment } from './OpenPayment';
import { RetryPayment } from './RetryPayment';
import { SettledOrder } from './SettledOrder';

interface Props {
  orderId: string;
}

/** Where every payment ends up, showing whatever the server last said about it. */
export function Confirmation({ orderId }: Props) {
  const dispatch = useAppDispatch();
  const { order, failure, reload } = useOrder(orderId);
  const followed = useAppSelector(selectFollowedOrderId) === orderId;
  const open = !!order && awaitsBank(order);
  const ended = order ? !open : !!failure?.refused;

  useEffect(() => {
    if (followed && ended) dispatch(outcomeSeen(orderId));
  }, [dispatch, followed, ended, orderId]);

  if (!order) {
    return (
      <Screen scroll back area="orders" title={t('checkout.confirmation.title')}>
        <OrderUnavailable failure={failure} onRetry={reload} />
      </Screen>
    );
  }
  if (open) return <OpenPayment order={order} onRecheck={reload} />;
  return isUnpaid(order.status) ? <RetryPayment order={order} /> : <SettledOrder order={order} />;
}
