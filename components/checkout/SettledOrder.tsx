import { router } from 'expo-router';
import { OrderFacts } from '@/components/orders/OrderFacts';
import { ActionPair } from '@/components/ui/ActionPair';
import { Button } from '@/components/ui/Button';
import { LinkButton } from '@/components/ui/LinkButton';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/constants/translations';
import type { Order } from '@/domain/wire/orders';
import { AlertsOffer } from './AlertsOffer';
import { OrderTicket } from './OrderTicket';
import { Outcome } from './Outcome';

interface Props {
  order: Order;
}

/** The end of checkout: paid, or cancelled. */
export function SettledOrder({ order }: Props) {
  const cancelled = order.status === 'cancelled';
  const { state } = order.payment;
  const next = cancelled
    ? { title: t('checkout.confirmation.backToBasket'), onPress: () => router.replace('/basket') }
    : { title: t('checkout.confirmation.view'), onPress: () => router.replace(`/order/${order.id}`) };
  return (
    <Screen
      scroll
      readable
      back
      area="orders"
      title={t('checkout.confirmation.title')}
      footer={
        <ActionPair
          main={<Button {...next} />}
          other={<LinkButton title={t('checkout.confirmation.home')} onPress={() => router.dismissTo('/')} />}
        />
      }
    >
      {cancelled ? (
        <Outcome
          tone="neutral"
          icon="close"
          title={t('checkout.payment.cancelled')}
          message={t(
            `checkout.payment.${state === 'refunding' || state === 'refunded' ? state : 'cancelledHint'}`,
          )}
        />
      ) : (
        <Outcome
          tone="success"
          icon="checkmark"
          title={t('checkout.confirmation.placed')}
          message={t('checkout.confirmation.thanks')}
        />
      )}
      <OrderTicket order={order} />
      {!cancelled && <OrderFacts order={order} />}
      {!cancelled && <AlertsOffer />}
    </Screen>
  );
}
