import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CardChoices } from '@/components/cards/CardChoices';
import { ProcessorPage } from '@/components/cards/ProcessorPage';
import { Screen } from '@/components/ui/Screen';
import { SplitView } from '@/components/ui/SplitView';
import { sizes, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { STEPS, type Choices, type Step } from '@/domain/checkout/plan';
import { useCardEntry } from '@/hooks/useCardEntry';
import { useCheckoutPlan } from '@/hooks/useCheckoutPlan';
import { useLayout } from '@/hooks/useLayout';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectBasketQuote } from '@/store/basket';
import { choicesMade, selectChoices, selectPaying } from '@/store/checkout';
import { selectUnpaidOrder } from '@/store/orders';
import { BasketChanges } from './BasketChanges';
import { CheckoutNotices } from './CheckoutNotices';
import { FulfilmentStep } from './FulfilmentStep';
import { ReviewStep } from './ReviewStep';
import { SlotStep } from './SlotStep';
import { StepAction } from './StepAction';
import { StepTrail } from './StepTrail';
import { SummaryCard } from './SummaryCard';
import { SummaryPane } from './SummaryPane';
import { UnpaidOrderActions } from './UnpaidOrderActions';

export function CheckoutSteps() {
  const dispatch = useAppDispatch();
  const now = useNow();
  const { plan, reloadSlots } = useCheckoutPlan(now);
  const { wide } = useLayout();
  const choices = useAppSelector(selectChoices);
  const paying = useAppSelector(selectPaying);
  const unpaid = useAppSelector(selectUnpaidOrder);
  const { lines, totals } = useAppSelector((state) => selectBasketQuote(state, plan.fulfilment));

  // The step that the customer is working on stays put as their choices make it valid.
  const [opened, setOpened] = useState<Step>();
  // Our own order may have taken the slot's last place, which is no reason to leave Review.
  const furthest = paying ? 'review' : plan.firstOpenStep;
  const step = opened && STEPS.indexOf(opened) < STEPS.indexOf(furthest) ? opened : furthest;
  const previous = STEPS[STEPS.indexOf(step) - 1];

  // Held here because rotating moves its button between the footer and the summary.
  const entry = useCardEntry(() => setOpened(undefined));

  // Whatever comes of a tap on Pay is explained at the top.
  const scroller = useRef<ScrollView>(null);
  useEffect(() => void scroller.current?.scrollTo({ y: 0, animated: false }), [step, paying]);

  function choose(change: Partial<Choices>, stay?: Step) {
    dispatch(choicesMade(change));
    setOpened(stay);
  }

  // Once a slot has been shown on Review it is the customer's, and is never swapped for the next best.
  const shownSlot = step === 'review' && !choices.slot ? plan.slot : undefined;
  useEffect(() => {
    if (shownSlot) dispatch(choicesMade({ slot: shownSlot }));
  }, [dispatch, shownSlot]);

  const action =
    unpaid && !paying ? (
      <UnpaidOrderActions order={unpaid} />
    ) : (
      <StepAction step={step} plan={plan} choices={choices} entry={entry} onContinue={choose} />
    );

  function backTo() {
    if (step === 'review' || !previous) return true;
    return () => setOpened(furthest === 'review' ? undefined : previous);
  }

  return (
    <Screen
      area="basket"
      title={t(`checkout.steps.${step}`)}
      subtitle={t('checkout.stepOf', { number: STEPS.indexOf(step) + 1, total: STEPS.length })}
      back={backTo()}
      readable={!wide}
      footer={!wide && action}
    >
      <SplitView
        kind="summary"
        aside={
          <SummaryPane lineCount={lines.length} totals={totals}>
            {action}
          </SummaryPane>
        }
      >
        <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <StepTrail
            current={step}
            furthest={furthest}
            hasSlot={paying || Boolean(plan.slot)}
            onOpen={(next) => !paying && setOpened(next)}
          />
          <CheckoutNotices onReloadSlots={reloadSlots} />
          {step === 'fulfilment' && (
            <FulfilmentStep
              plan={plan}
              onChoose={(choice) => choose({ destination: { ...choices.destination, ...choice } }, step)}
            />
          )}
          {step === 'slot' && !reloadSlots && (
            <SlotStep
              plan={plan}
              now={now}
              onChoose={(slot) => choose({ slot }, step)}
              onChangeFulfilment={() => setOpened('fulfilment')}
            />
          )}
          {step === 'payment' && (
            <CardChoices
              selection={choices.card}
              card={plan.card}
              entry={entry}
              now={now}
              onChange={(card) => choose({ card }, step)}
            />
          )}
          {step === 'review' && (
            <>
              <BasketChanges />
              <ReviewStep
                plan={plan}
                saveCard={choices.card.save}
                now={now}
                locked={paying}
                slotsFailed={Boolean(reloadSlots)}
                onChange={setOpened}
              />
              {!wide && <SummaryCard lines={lines} totals={totals} />}
            </>
          )}
        </ScrollView>
      </SplitView>
      {entry.page && <ProcessorPage {...entry.page} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.readable,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
