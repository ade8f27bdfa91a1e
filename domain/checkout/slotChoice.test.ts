import { describe, expect, it } from 'vitest';
import { londonInstant } from '../londonTime';
import { bookableSlots, minutesLeftForTomorrow, preselectSlot, slotsByDay, usualTime } from './slotChoice';
import { at, sampleOrder, sampleSlot } from './testing/samples';

const bookedAt = (...times: string[]) =>
  times.map((time) => sampleOrder({ slotStart: at('2027-01-04', time) }));

describe('the usual time', () => {
  it('outlasts a one-off', () => {
    expect(usualTime(bookedAt('14:00', '08:00', '08:00'), 'deliver')).toBe('08:00');
  });

  it('is the more recent of two that tie', () => {
    expect(usualTime(bookedAt('14:00', '08:00', '08:00', '14:00'), 'deliver')).toBe('14:00');
  });

  it('follows a change of habit', () => {
    const orders = bookedAt(...Array(6).fill('10:00'), ...Array(30).fill('08:00'));
    expect(usualTime(orders, 'deliver')).toBe('10:00');
  });

  it('differs between collection and delivery', () => {
    expect(usualTime(bookedAt('08:00'), 'collect')).toBeUndefined();
  });

  it('keeps to the London clock when the clocks go forward', () => {
    const usual = usualTime([sampleOrder({ slotStart: '2027-03-27T06:00:00Z' })], 'deliver');
    const slots = [sampleSlot('2027-03-28', '05:00'), sampleSlot('2027-03-28', '06:00')];
    expect(preselectSlot(slots, usual)?.start).toBe('2027-03-28T05:00:00.000Z');
  });
});

it('offers only slots from tomorrow with room, in order', () => {
  const slots = [
    sampleSlot('2027-01-08', '06:00'),
    sampleSlot('2027-01-06', '18:00'),
    sampleSlot('2027-01-07', '06:00', { booked: 5 }),
    sampleSlot('2027-01-07', '08:00', { booked: 4 }),
  ];
  expect(bookableSlots(slots, londonInstant('2027-01-06', '09:00'))).toEqual([slots[3], slots[0]]);
});

it("groups slots by London's day", () => {
  const days = slotsByDay([sampleSlot('2027-07-01', '23:00'), sampleSlot('2027-07-02', '00:30')]);
  expect([...days.keys()]).toEqual(['2027-07-01', '2027-07-02']);
});

it.each([
  ['2027-01-06T20:59:00Z', undefined],
  ['2027-01-06T21:00:00Z', 180],
  ['2027-01-06T23:59:30Z', 1],
  ['2027-01-07T00:00:00Z', undefined],
  ['2027-07-06T22:15:00Z', 45],
])("at %s the minutes left for tomorrow's slots are %s", (now, minutes) => {
  expect(minutesLeftForTomorrow(Date.parse(now))).toBe(minutes);
});
