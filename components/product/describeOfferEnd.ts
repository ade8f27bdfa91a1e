import { t } from '@/constants/translations';
import { formatLondon, londonDay, shiftDay } from '@/domain/londonTime';

/** Names the last day on which the offer can be had: one that ends at Monday 00:00 "Ends Sunday". */
export function describeOfferEnd(endsAt: string, now: number): string {
  const lastMoment = Date.parse(endsAt) - 1;
  const lastDay = londonDay(lastMoment);
  const today = londonDay(now);
  if (lastDay <= today) return t('product.ends.today');
  return t('product.ends.on', {
    day: formatLondon(lastMoment, lastDay < shiftDay(today, 7) ? 'EEEE' : 'd MMMM'),
  });
}
