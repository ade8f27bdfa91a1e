import { expect, test } from 'vitest';
import { hoursOn, openingStatus } from './openingHours';

const on = (weekdays, opens, closes) =>
  weekdays.map((weekday) => ({ weekday, opens, closes, closed: false }));
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const WEEKDAYS = [
  ...on([1, 2, 3, 4, 5], '06:00', '18:00'),
  { weekday: 6, opens: '06:00', closes: '18:00', closed: true },
];

function status(hours, instant, closedDays = []) {
  const closures = closedDays.map((day) => ({ day, reason: 'Stocktake' }));
  const { open, changesAt } = openingStatus({ hours, closures }, Date.parse(instant));
  return [open ? 'open' : 'closed', changesAt && new Date(changesAt).toISOString().slice(0, 16)];
}

// 4 January 2027 is a Monday.
test('opens on the minute and closes on the minute', () => {
  expect(status(WEEKDAYS, '2027-01-04T05:59:59Z')).toEqual(['closed', '2027-01-04T06:00']);
  expect(status(WEEKDAYS, '2027-01-04T06:00:00Z')).toEqual(['open', '2027-01-04T18:00']);
  expect(status(WEEKDAYS, '2027-01-04T18:00:00Z')).toEqual(['closed', '2027-01-05T06:00']);
});

test('skips days that are marked closed or not listed', () => {
  expect(status(WEEKDAYS, '2027-01-09T10:00Z')).toEqual(['closed', '2027-01-11T06:00']);
});

test('hours that close at or before opening run overnight, from Sunday into Monday too', () => {
  const sundayNight = on([7], '22:00', '02:00');
  expect(status(sundayNight, '2027-01-04T01:00Z')).toEqual(['open', '2027-01-04T02:00']);
  expect(status(sundayNight, '2027-01-03T01:00Z')).toEqual(['closed', '2027-01-03T22:00']);
  expect(status(on([1], '06:00', '06:00'), '2027-01-05T05:00Z')).toEqual(['open', '2027-01-05T06:00']);
});

test('a day may have two spells', () => {
  const hours = [...on([1], '14:00', '18:00'), ...on([1], '06:00', '12:00')];
  expect(status(hours, '2027-01-04T07:00Z')).toEqual(['open', '2027-01-04T12:00']);
  expect(status(hours, '2027-01-04T13:00Z')).toEqual(['closed', '2027-01-04T14:00']);
});

test('a dated closure overrides the week', () => {
  expect(status(WEEKDAYS, '2027-01-04T10:00Z', ['2027-01-04', '2027-01-05'])).toEqual([
    'closed',
    '2027-01-06T06:00',
  ]);
  expect(hoursOn({ hours: WEEKDAYS, closures: [{ day: '2027-01-04', reason: '' }] }, '2027-01-04')).toEqual(
    [],
  );
});

test("follows London's clocks when they go forward", () => {
  const daily = on(EVERY_DAY, '06:00', '18:00');
  expect(status(daily, '2027-03-27T05:30Z')).toEqual(['closed', '2027-03-27T06:00']);
  expect(status(daily, '2027-03-28T05:30Z')).toEqual(['open', '2027-03-28T17:00']);
});

test('names no time for a branch that never closes or never opens', () => {
  const always = on(EVERY_DAY, '00:00', '00:00');
  expect(status(always, '2027-01-04T10:00Z')).toEqual(['open', undefined]);
  expect(status(always, '2027-01-04T10:00Z', ['2027-01-07'])).toEqual(['open', '2027-01-07T00:00']);
  expect(status([], '2027-01-04T10:00Z')).toEqual(['closed', undefined]);
});
