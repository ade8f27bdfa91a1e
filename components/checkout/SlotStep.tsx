import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeDay, describeHours } from '@/components/orders/describe';
import { Banner } from '@/components/ui/Banner';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pill } from '@/components/ui/Pill';
import { t } from '@/constants/translations';
import type { Plan } from '@/domain/checkout/plan';
import { preselectSlot, slotsByDay, startsAt } from '@/domain/checkout/slotChoice';
import { formatLondon, londonDay, londonTimeOfDay } from '@/domain/londonTime';
import type { Slot } from '@/domain/wire/branches';
import { ChoiceGroup } from './ChoiceGroup';
import { DayStrip } from './DayStrip';
import { MidnightNotice } from './MidnightNotice';

interface Props {
  plan: Plan;
  now: number;
  onChoose: (slot: Slot) => void;
  onChangeFulfilment: () => void;
}

const FEW_PLACES = 3;

export function SlotStep({ plan, now, onChoose, onChangeFulfilment }: Props) {
  const { slots, slot, lostSlot, usualTime } = plan;
  const [browsedDay, setBrowsedDay] = useState<string>();
  if (!slots) return <EmptyState kind="loading" />;

  const days = slotsByDay(slots);
  const shown = slot ?? lostSlot;
  const day = [!slot && browsedDay, shown && londonDay(shown.start), ...days.keys()].find(
    (candidate) => candidate && days.has(candidate),
  );
  if (!day) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('checkout.slot.none')}
        hint={t('checkout.slot.noneHint')}
        action={{ label: t('checkout.review.changeLabel.fulfilment'), onPress: onChangeFulfilment }}
      />
    );
  }

  // The time goes with the customer to the new day, so that moving an order by a day is one tap.
  function openDay(next: string) {
    setBrowsedDay(next);
    const choice = slot && preselectSlot(days.get(next) ?? [], londonTimeOfDay(slot.start));
    if (choice) onChoose(choice);
  }

  return (
    <>
      {lostSlot && (
        <Banner
          tone="error"
          message={t('checkout.slot.lost', {
            slot: `${formatLondon(lostSlot.start, 'EEEE d MMM')}, ${describeHours(lostSlot.start, lostSlot.end)}`,
          })}
        />
      )}
      <MidnightNotice slot={slots[0]} now={now} />
      <DayStrip days={[...days.keys()]} chosen={day} now={now} onChoose={openDay} />
      <ChoiceGroup title={describeDay(day, now)}>
        {days.get(day)?.map((option) => {
          const places = option.capacity - option.booked;
          return (
            <ChoiceRow
              key={option.id}
              title={describeHours(option.start, option.end)}
              detail={startsAt(option, usualTime) ? t('checkout.slot.usual') : undefined}
              trailing={
                places <= FEW_PLACES && (
                  <Pill
                    tone="warning"
                    label={t('checkout.slot.placesLeft', { count: places })}
                    style={styles.places}
                  />
                )
              }
              selected={option.id === slot?.id}
              onPress={() => onChoose(option)}
            />
          );
        })}
      </ChoiceGroup>
    </>
  );
}

const styles = StyleSheet.create({
  places: { alignSelf: 'center', maxWidth: '40%' },
});
