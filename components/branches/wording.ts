import { t } from '@/constants/translations';
import { formatLondon, londonDay, londonTimeOfDay, shiftDay } from '@/domain/londonTime';
import type { OpeningStatus } from '@/domain/openingHours';
import { distanceKm, type Position } from '@/domain/postcodes';
import type { OpeningHours } from '@/domain/wire/branches';
import type { Origin } from '@/hooks/useBranchOrigin';

const KM_PER_MILE = 1.609344;

/** A postcode is placed only roughly, so distances from one are whole miles and say "about". */
export function describeDistance(origin: Origin, branch: Position): string {
  const miles = distanceKm(origin, branch) / KM_PER_MILE;
  if (origin.postcode)
    return t('branches.about', { distance: t('branches.miles', { count: Math.max(1, Math.round(miles)) }) });
  return t('branches.miles', { count: Number(miles.toFixed(miles < 10 ? 1 : 0)) });
}

export const describeHours = (spells: OpeningHours[]) =>
  spells.map(({ opens, closes }) => `${opens}–${closes}`).join(', ');

export function describeNextOpening({ open, changesAt }: OpeningStatus, now: number): string | undefined {
  if (open || changesAt === undefined) return undefined;
  const today = londonDay(now);
  const day = londonDay(changesAt);
  const when = day === today ? 'today' : day === shiftDay(today, 1) ? 'tomorrow' : 'later';
  return t(`branches.opens.${when}`, {
    time: londonTimeOfDay(changesAt),
    day: formatLondon(changesAt, 'EEE d MMM'),
  });
}
