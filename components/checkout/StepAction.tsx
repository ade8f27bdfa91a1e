import { EnterCardButton } from '@/components/cards/EnterCardButton';
import { Button } from '@/components/ui/Button';
import { t } from '@/constants/translations';
import type { Choices, Plan, Step } from '@/domain/checkout/plan';
import type { CardEntry } from '@/hooks/useCardEntry';
import { useAppSelector } from '@/hooks/useStore';
import { selectOffline } from '@/store/connection';
import { PayAction } from './PayAction';

interface Props {
  step: Step;
  plan: Plan;
  choices: Choices;
  entry: CardEntry;
  /** Goes on, taking what the step shows as the customer's own choice. */
  onContinue: (choices: Partial<Choices>) => void;
}

export function StepAction({ step, plan, choices, entry, onContinue }: Props) {
  const offline = useAppSelector(selectOffline);
  const { fulfilment, slotQuery, slot, card } = plan;
  if (step === 'review') return <PayAction plan={plan} />;
  if (step === 'payment' && !card) {
    return <EnterCardButton title={t('checkout.card.enter')} entry={entry} />;
  }
  const shown = {
    fulfilment: slotQuery && { destination: { ...choices.destination, fulfilment } },
    slot: slot && { slot },
    payment: {},
  }[step];
  return (
    <Button
      title={t('checkout.continue')}
      disabled={offline || !shown}
      onPress={() => shown && onContinue(shown)}
    />
  );
}
