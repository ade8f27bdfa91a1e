import { useState } from 'react';
import { ProcessorPage } from '@/components/cards/ProcessorPage';
import { CancelOrderButton } from '@/components/orders/CancelOrderButton';
import { OrderFacts } from '@/components/orders/OrderFacts';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/constants/translations';
import type { Order } from '@/domain/wire/orders';
import { OrderTicket } from './OrderTicket';
import { Outcome } from './Outcome';

interface Props {
  order: Order;
  onRecheck: () => void;
}

/** A charge that the bank has not decided yet. No retry is offered, since it may still go through. */
export function OpenPayment({ order, onRecheck }: Props) {
  const { actionUrl } = order.payment;
  const [visitedUrl, setVisitedUrl] = useState<string>();

  function returnFromBank(url: string) {
    setVisitedUrl(url);
    onRecheck();
  }

  return (
    <Screen
      scroll
      readable
      back
      area="orders"
      title={t('checkout.steps.payment')}
      footer={
        actionUrl && (
          <>
            <Button
              icon="shield-checkmark"
              title={t('checkout.payment.bankOpen')}
              onPress={() => setVisitedUrl(undefined)}
            />
            <CancelOrderButton order={order} title={t('checkout.payment.cancel')} />
          </>
        )
      }
    >
      {actionUrl ? (
        <Outcome
          tone="info"
          icon="shield-checkmark"
          title={t('checkout.payment.bank')}
          message={t('checkout.payment.bankHint')}
        />
      ) : (
        <Outcome
          tone="info"
          title={t('checkout.payment.confirming')}
          message={t('checkout.payment.confirmingHint')}
        />
      )}
      <OrderTicket order={order} />
      <OrderFacts order={order} />
      {actionUrl && actionUrl !== visitedUrl && (
        <ProcessorPage
          url={actionUrl}
          title={t('checkout.payment.bankTitle')}
          onReturn={() => returnFromBank(actionUrl)}
        />
      )}
    </Screen>
  );
}
