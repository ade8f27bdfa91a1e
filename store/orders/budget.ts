import { MAX_BASKET_LINES } from '@/domain/limits';
import type { OrderSummary } from '@/domain/wire/orders';

export const MAX_KEPT_ORDERS = 40;
/** A stored line takes about 250 bytes, so this is 750 KB of the 2 MB that Android allows an entry. */
const MAX_KEPT_LINES = 3000;

/** As many of the newest orders as the device keeps in full. */
export function withinBudget<Item extends OrderSummary>(newestFirst: readonly Item[]): Item[] {
  let lines = 0;
  return newestFirst
    .slice(0, MAX_KEPT_ORDERS)
    .filter(({ lineCount }) => (lines += lineCount) <= MAX_KEPT_LINES);
}

export const hasRoomForAnother = (kept: readonly OrderSummary[]) =>
  kept.length < MAX_KEPT_ORDERS &&
  kept.reduce((lines, { lineCount }) => lines + lineCount, MAX_BASKET_LINES) <= MAX_KEPT_LINES;
