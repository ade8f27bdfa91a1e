import { habitsOf, precedentsFor, type Habit, type PastOrder } from './history';

export const TAPS_TO_ADD = 6;
export const TAPS_TO_DROP = 1;

/** Listing a line risks a drop and leaving it out risks an add. At this chance the two cost the same. */
const WORTH_LISTING = TAPS_TO_DROP / (TAPS_TO_ADD + TAPS_TO_DROP);

export interface UsualOrder {
  /** Likeliest first. */
  lines: (Habit & { qty: number })[];
  /** How many orders it was drawn from. */
  orderCount: number;
  /** Set when those orders are one weekday's. 1 is Monday. */
  weekday?: number;
}

/** The draft that should take the fewest taps to turn into today's order. `history` is newest first. */
export function usualOrder(history: readonly PastOrder[], today: string | undefined): UsualOrder {
  const { orders, weekday } = precedentsFor(history, today);
  const lines = habitsOf(orders)
    .filter(({ chance }) => chance > WORTH_LISTING)
    .map((habit) => ({ ...habit, qty: habit.usualQty }));
  return { lines, orderCount: orders.length, weekday };
}
