import { londonDay, londonInstant, shiftDay } from './londonTime';

export const SLOT_DAYS_AHEAD = 14;

/** A slot can be booked when it starts in [from, until): London's tomorrow to 14 days ahead. */
export function bookingWindow(now: number): { from: number; until: number } {
  const today = londonDay(now);
  return {
    from: londonInstant(shiftDay(today, 1)),
    until: londonInstant(shiftDay(today, SLOT_DAYS_AHEAD + 1)),
  };
}
