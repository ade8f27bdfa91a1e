import { router } from 'expo-router';
import { CardChoices } from '@/components/cards/CardChoices';
import { EnterCardButton } from '@/components/cards/EnterCardButton';
import { ProcessorPage } from '@/components/cards/ProcessorPage';
import { CancelOrderButton } from '@/components/orders/CancelOrderButton';
import { describeCard } from '@/components/orders/describe';
import { HoldCountdown } from '@/components/orders/HoldCountdown';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/constants/translations';
import { chooseCard, type CardSelection } from '@/domain/checkout/cardChoice';
import type { Order } from '@/domain/wire/orders';
import { useCardEntry } from '@/hooks/useCardEntry';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectCards } from '@/store/cards';
import {
  choicesMade,
  payForOrder,
  selectBasketDiffers,
  selectChoices,
  selectPaying,
  selectRefusal,
} from '@/store/checkout';
import { OrderTicket } from './OrderTicket';
import { Outcome } from './Outcome';
import { PayButton } from './PayButton';
import { SendingBanner } from './SendingBanner';

interface Props {
  order: Order;
}

/** An order that holds its slot and waits for a card: declined, or placed and never charged. */
export function RetryPayment({ order }: Props) {
  const dispatch = useAppDispatch();
  const now = useNow();
  const selection = useAppSelector(selectChoices).card;
  const card = chooseCard(selection, useAppSelector(selectCards), now);
  const paying = useAppSelector(selectPaying);
  const refusal = useAppSelector(selectRefusal);
  const basketDiffers = useAppSelector((state) => selectBasketDiffers(state, order));
  const entry = useCardEntry();
  const { failureReason, card: tried } = order.payment;
  const failed = order.status === 'payment_failed';
  const select = (next: CardSelection) => dispatch(choicesMade({ card: next }));

  const action = card ? (
    <PayButton
      totalPence={order.totalPence}
      card={card}
      retry={failed}
      onPay={() => dispatch(payForOrder(order, card))}
    />
  ) : (
    <EnterCardButton title={t(failed ? 'checkout.payment.retryNew' : 'checkout.card.enter')} entry={entry} />
  );

  return (
    <Screen scroll readable back area="orders" title={t('checkout.steps.payment')} footer={action}>
      {failed ? (
        <Outcome
          tone="error"
          icon="alert"
          title={t('checkout.payment.failed')}
          message={[failureReason, tried && t('checkout.payment.notCharged', { card: describeCard(tried) })]
            .filter(Boolean)
            .join('\n')}
        />
      ) : (
        <Outcome
          tone="warning"
          icon="card"
          title={t('checkout.payment.awaiting')}
          message={t('checkout.payment.awaitingHint')}
        />
      )}
      <HoldCountdown order={order} align="center" />
      <SendingBanner />
      {refusal && <Banner tone="error" message={refusal} />}
      {basketDiffers && !paying && (
        <Banner message={t('checkout.payment.basketChanged')}>
          <CancelOrderButton
            order={order}
            title={t('checkout.payment.orderAfresh')}
            onCancelled={() => router.replace('/checkout')}
          />
        </Banner>
      )}
      <OrderTicket order={order} />
      <CardChoices selection={selection} card={card} now={now} entry={entry} onChange={select} />
      {!basketDiffers && !paying && <CancelOrderButton order={order} title={t('checkout.payment.cancel')} />}
      {entry.page && <ProcessorPage {...entry.page} />}
    </Screen>
  );
}
