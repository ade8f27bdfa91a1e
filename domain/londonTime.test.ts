import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatLondon,
  HOUR_MS,
  londonDay,
  londonInstant,
  londonSpan,
  londonTimeOfDay,
  weekdayOf,
} from './londonTime';

const reference = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/London',
  dateStyle: 'short',
  timeStyle: 'short',
});

test('agrees with the time-zone database around every clock change to 2060', () => {
  const moment = fc
    .tuple(
      fc.integer({ min: 2000, max: 2060 }),
      fc.constantFrom(2, 9),
      fc.integer({ min: 24, max: 32 }),
      fc.nat(3),
      fc.constantFrom(-1, 0),
    )
    .map(([year, month, day, hour, ms]) => Date.UTC(year, month, day, hour) + ms);
  fc.assert(
    fc.property(moment, (time) => {
      expect(`${londonDay(time)} ${londonTimeOfDay(time)}`).toBe(reference.format(time));
      expect(formatLondon(time, 'yyyy-MM-dd HH:mm')).toBe(reference.format(time));
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test.each([
  ['2027-03-27', '06:00', '2027-03-27T06:00Z'],
  ['2027-03-28', '06:00', '2027-03-28T05:00Z'],
  ['2027-03-28', '02:00', '2027-03-28T01:00Z'],
  ['2027-10-31', '00:00', '2027-10-30T23:00Z'],
  ['2027-10-31', '02:00', '2027-10-31T02:00Z'],
])('%s %s in London is %s', (day, time, utc) => expect(londonInstant(day, time)).toBe(Date.parse(utc)));

test('weeks run from Monday, and a span that ends by its start runs overnight', () => {
  expect(['2027-01-04', '2027-01-10'].map(weekdayOf)).toEqual([1, 7]);
  const { start, end } = londonSpan('2027-01-04', '22:00', '02:00');
  expect(end - start).toBe(4 * HOUR_MS);
});
