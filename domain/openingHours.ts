import { londonDay, londonSpan, shiftDay, weekdayOf } from './londonTime';
import type { Branch, OpeningHours } from './wire/branches';

const DAYS_AHEAD = 14;

export interface Timetable {
  hours: readonly OpeningHours[];
  closures: Branch['closures'];
}

export interface OpeningStatus {
  open: boolean;
  /** When it next closes or opens. Absent when that is not in the coming fortnight. */
  changesAt?: number;
}

/** A day's spells of opening, earliest first. A dated closure overrides the week. */
export function hoursOn({ hours, closures }: Timetable, day: string): OpeningHours[] {
  if (closures.some((closure) => closure.day === day)) return [];
  return hours
    .filter(({ weekday, closed }) => !closed && weekday === weekdayOf(day))
    .sort((a, b) => a.opens.localeCompare(b.opens));
}

export function openingStatus(timetable: Timetable, now: number): OpeningStatus {
  const today = londonDay(now);
  let openUntil: number | undefined;
  // Yesterday's hours may run overnight, and one spell may run straight into the next.
  for (let ahead = -1; ahead <= DAYS_AHEAD; ahead++) {
    const day = shiftDay(today, ahead);
    for (const { opens, closes } of hoursOn(timetable, day)) {
      const { start, end } = londonSpan(day, opens, closes);
      if (start > (openUntil ?? now)) return { open: openUntil !== undefined, changesAt: openUntil ?? start };
      if (end > (openUntil ?? now)) openUntil = end;
    }
  }
  const neverCloses = openUntil !== undefined && londonDay(openUntil) > shiftDay(today, DAYS_AHEAD);
  return { open: openUntil !== undefined, changesAt: neverCloses ? undefined : openUntil };
}
