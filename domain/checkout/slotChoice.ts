import { addToGroup } from '../addToGroup';
import { HOUR_MS, londonDay, londonTimeOfDay, MINUTE_MS } from '../londonTime';
import { bookingWindow } from '../slots';
import type { Fulfilment, Slot } from '../wire/branches';
import type { OrderSummary } from '../wire/orders';

const ORDERS_THAT_SET_THE_HABIT = 10;
const LATE_NIGHT_MS = 3 * HOUR_MS;

export type PastOrder = Pick<OrderSummary, 'fulfilment' | 'slotStart' | 'branchId' | 'addressId'>;

/** The London start time (HH:mm) booked most often of late. Orders are newest first, and the newer wins a tie. */
export function usualTime(orders: readonly PastOrder[], fulfilment: Fulfilment): string | undefined {
  const times = orders
    .filter((order) => order.fulfilment === fulfilment)
    .slice(0, ORDERS_THAT_SET_THE_HABIT)
    .map((order) => londonTimeOfDay(order.slotStart));
  const bookings = (time?: string) => times.filter((other) => other === time).length;
  return times.reduce((best, time) => (bookings(time) > bookings(best) ? time : best), times[0]);
}

/** A list fetched before midnight still holds slots that can no longer be booked. */
export function bookableSlots(slots: readonly Slot[], now: number): Slot[] {
  const { from } = bookingWindow(now);
  return slots
    .filter((slot) => Date.parse(slot.start) >= from && slot.booked < slot.capacity)
    .sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
}

export const startsAt = (slot: Slot, time: string | undefined) => londonTimeOfDay(slot.start) === time;

/** The earliest at the usual time, else the earliest of all. */
export const preselectSlot = (slots: readonly Slot[], usual: string | undefined) =>
  slots.find((slot) => startsAt(slot, usual)) ?? slots[0];

export function slotsByDay(slots: readonly Slot[]): Map<string, Slot[]> {
  const days = new Map<string, Slot[]>();
  for (const slot of slots) addToGroup(days, londonDay(slot.start), slot);
  return days;
}

/** Late at night, the minutes until tomorrow's slots close at London's midnight. Undefined earlier in the day. */
export function minutesLeftForTomorrow(now: number): number | undefined {
  const left = bookingWindow(now).from - now;
  return left <= LATE_NIGHT_MS ? Math.ceil(left / MINUTE_MS) : undefined;
}
