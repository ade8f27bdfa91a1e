import { describeExpiry } from '@/components/cards/describeExpiry';
import { describeCard, describeDay, describeDestination, describeHours } from '@/components/orders/describe';
import { FactRow } from '@/components/orders/FactRow';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { LinkButton } from '@/components/ui/LinkButton';
import { t } from '@/constants/translations';
import type { Plan, Step } from '@/domain/checkout/plan';
import { startsAt } from '@/domain/checkout/slotChoice';
import { MidnightNotice } from './MidnightNotice';

interface Props {
  plan: Plan;
  saveCard: boolean;
  now: number;
  /** While a payment is on its way, nothing can be changed. */
  locked: boolean;
  slotsFailed: boolean;
  onChange: (step: Step) => void;
}

function describeSlot({ slot, usualTime }: Plan, now: number, failed: boolean) {
  if (!slot) return { title: t(failed ? 'checkout.slot.notLoaded' : 'checkout.slot.finding') };
  const time = describeHours(slot.start, slot.end);
  const detail = startsAt(slot, usualTime) ? t('checkout.slot.usualAt', { time }) : time;
  return { title: describeDay(slot.start, now), detail };
}

export function ReviewStep({ plan, saveCard, now, locked, slotsFailed, onChange }: Props) {
  const { card } = plan;
  const change = (step: Exclude<Step, 'review'>) => (
    <LinkButton
      title={t('common.change')}
      label={t(`checkout.review.changeLabel.${step}`)}
      disabled={locked}
      onPress={() => onChange(step)}
    />
  );
  return (
    <>
      <MidnightNotice slot={plan.slot} now={now} />
      <Card flush>
        <FactRow {...describeDestination(plan.fulfilment, plan.branch, plan.address)}>
          {change('fulfilment')}
        </FactRow>
        <Divider />
        <FactRow icon="time" {...describeSlot(plan, now, slotsFailed)}>
          {change('slot')}
        </FactRow>
        <Divider />
        {card && (
          <FactRow
            icon="card"
            title={describeCard(card)}
            detail={
              'token' in card
                ? t(saveCard ? 'checkout.card.willSave' : 'checkout.card.willNotSave')
                : describeExpiry(card, now)
            }
          >
            {change('payment')}
          </FactRow>
        )}
      </Card>
    </>
  );
}
