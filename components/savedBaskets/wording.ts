import { t } from '@/constants/translations';
import type { Quote } from '@/domain/basketQuote';
import { formatLondon, londonDay, shiftDay } from '@/domain/londonTime';
import { formatPence } from '@/domain/money';
import type { SavedBasket } from '@/domain/wire/savedBaskets';

export function lastUse({ lastUsedAt }: SavedBasket, now: number): string {
  if (!lastUsedAt) return t('savedBaskets.neverUsed');
  const day = londonDay(lastUsedAt);
  const today = londonDay(now);
  if (day >= today) return t('savedBaskets.usedToday');
  if (day === shiftDay(today, -1)) return t('savedBaskets.usedYesterday');
  return t('savedBaskets.usedOn', { day: formatLondon(lastUsedAt, 'EEE d MMM') });
}

/** A total that left out lines still on their way to this device would mislead. */
export const totalOf = ({ totals, unknown }: Quote) =>
  unknown.length > 0 ? t('savedBaskets.unpriced') : formatPence(totals.totalPence);

export const linesAndTotal = (count: number, quote: Quote) =>
  `${t('common.lines', { count })} · ${totalOf(quote)}`;
