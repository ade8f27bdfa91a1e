import { isTomorrow } from '@/components/orders/describe';
import { Banner } from '@/components/ui/Banner';
import { t } from '@/constants/translations';
import { minutesLeftForTomorrow } from '@/domain/checkout/slotChoice';
import type { Slot } from '@/domain/wire/branches';

interface Props {
  slot?: Slot;
  now: number;
}

/** Late at night, says how much longer a slot of tomorrow's can be booked. */
export function MidnightNotice({ slot, now }: Props) {
  const left = minutesLeftForTomorrow(now);
  if (!left || !slot || !isTomorrow(slot.start, now)) return null;
  const time = t(left < 60 ? 'checkout.slot.minutes' : 'checkout.slot.hours', {
    hours: Math.floor(left / 60),
    minutes: left % 60,
  });
  return <Banner tone="warning" icon="moon" message={t('checkout.slot.closing', { time })} />;
}
