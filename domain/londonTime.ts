import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

type Instant = number | string | Date;

function lastSundayAtOneUtc(year: number, month: number): number {
  const lastDay = new Date(Date.UTC(year, month + 1, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY_MS;
}

// The statutory rule for British Summer Time. Time-zone libraries need Intl features that Hermes lacks.
function londonOffsetMs(time: number): number {
  const year = new Date(time).getUTCFullYear();
  return time >= lastSundayAtOneUtc(year, 2) && time < lastSundayAtOneUtc(year, 9) ? HOUR_MS : 0;
}

function wallClock(instant: Instant): Date {
  const time = new Date(instant).getTime();
  return new UTCDateMini(time + londonOffsetMs(time));
}

/** Formats with a date-fns pattern as a clock in London shows it, whatever zone this device is in. */
export const formatLondon = (instant: Instant, pattern: string) => format(wallClock(instant), pattern);

/** The calendar day in London, as YYYY-MM-DD. */
export const londonDay = (instant: Instant) => wallClock(instant).toISOString().slice(0, 10);

/** The time of day in London, as HH:mm. */
export const londonTimeOfDay = (instant: Instant) => wallClock(instant).toISOString().slice(11, 16);

/** The moment at which London's clocks read `time` (HH:mm) on `day`. */
export function londonInstant(day: string, time = '00:00'): number {
  const asUtc = Date.parse(`${day}T${time}:00Z`);
  return asUtc - londonOffsetMs(asUtc - HOUR_MS);
}

export const shiftDay = (day: string, days: number) =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (day: string) => new Date(day).getUTCDay() || 7;

/** A span that ends at or before its start runs overnight. */
export function londonSpan(day: string, from: string, to: string): { start: number; end: number } {
  return { start: londonInstant(day, from), end: londonInstant(to <= from ? shiftDay(day, 1) : day, to) };
}
