import { HOUR_MS } from './londonTime';

/** A product bought at least this often is worth a reminder when it is missing. */
const HABIT_CHANCE = 0.6;

/** A second order this soon after the last may be a colleague's, or a double. */
export const RECENT_ORDER_MS = 12 * HOUR_MS;

/** Catches a doubled or an extra digit, and lets an ordinary busy week pass. */
export const looksMistyped = (qty: number, usualQty: number) => qty >= usualQty * 3 && qty - usualQty >= 8;

/** Habits missing from a basket that is otherwise the usual order. A small top-up gets no reminders. */
export function forgottenHabits<Line extends { productId: string; chance: number }>(
  usualOrder: readonly Line[],
  inBasket: (productId: string) => boolean,
): Line[] {
  const habits = usualOrder.filter((line) => line.chance >= HABIT_CHANCE);
  const missing = habits.filter((line) => !inBasket(line.productId));
  return missing.length <= habits.length / 2 ? missing : [];
}
