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

export const linesAndTotal = (count: number, { totals }: Quote) =>
  `${t('common.lines', { count })} · ${formatPence(totals.totalPence)}`;
