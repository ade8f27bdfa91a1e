import { HOUR_MS, londonDay, weekdayOf } from '../londonTime';
import type { ProductQuantity } from '../wire/common';

/** How many of a customer's latest paid orders predictions look at. */
export const HISTORY_DEPTH = 30;

/** Each order counts this much of the one after it, so a habit fades by half in about seven orders. */
const RECENCY = 0.9;
const ENOUGH_ON_A_WEEKDAY = 4;
const QUANTITIES_COMPARED = 5;

export interface PastOrder {
  /** The ordering day, as YYYY-MM-DD, where it is known. */
  day?: string;
  lines: readonly ProductQuantity[];
}

export interface Habit {
  productId: string;
  /** The estimated chance that the next order holds this product. */
  chance: number;
  timesOrdered: number;
  usualQty: number;
  lastQty: number;
}

/** An order sent after closing, at half past midnight, belongs to the evening before. */
export const orderingDay = (instant: number) => londonDay(instant - 4 * HOUR_MS);

/** The middle of the latest few quantities, which one slip or one banquet does not move. */
function usualQuantity(newestFirst: readonly number[]): number {
  const sorted = newestFirst.slice(0, QUANTITIES_COMPARED).sort((a, b) => a - b);
  const middle = sorted.slice((sorted.length - 1) >> 1, (sorted.length >> 1) + 1);
  return newestFirst.find((qty) => middle.includes(qty)) ?? 1;
}

/** Every product in `orders` (newest first), likeliest first. */
export function habitsOf(orders: readonly PastOrder[]): Habit[] {
  const seen = new Map<string, { weight: number; quantities: number[] }>();
  // One imagined order that holds nothing keeps a short history from looking certain.
  let totalWeight = 1;
  orders.slice(0, HISTORY_DEPTH).forEach(({ lines }, age) => {
    const weight = RECENCY ** age;
    totalWeight += weight;
    for (const { productId, qty } of lines) {
      const product = seen.get(productId) ?? { weight: 0, quantities: [] };
      product.weight += weight;
      product.quantities.push(qty);
      seen.set(productId, product);
    }
  });
  return Array.from(seen, ([productId, { weight, quantities }]) => ({
    productId,
    // A first purchase is as likely a trial as a habit, so it counts half.
    chance: (weight / totalWeight) * (1 - 0.5 / quantities.length),
    timesOrdered: quantities.length,
    usualQty: usualQuantity(quantities),
    lastQty: quantities[0] ?? 1,
  })).sort((a, b) => b.chance - a.chance);
}

const productSet = (order: PastOrder) => new Set(order.lines.map((line) => line.productId));

function meanOverlap(these: readonly Set<string>[], those: readonly Set<string>[]): number {
  let sum = 0;
  let pairs = 0;
  for (const one of these) {
    for (const other of those) {
      if (one === other) continue;
      let shared = 0;
      for (const productId of one) if (other.has(productId)) shared++;
      sum += shared / (one.size + other.size - shared);
      pairs++;
    }
  }
  return sum / pairs;
}

export interface Precedents {
  orders: readonly PastOrder[];
  /** Set when `orders` are those of one weekday only. */
  weekday?: number;
}

/**
 * The orders that say most about one placed `today`. That is the same weekday's, where there are enough and
 * they are more like each other than like the rest; otherwise the other days are evidence worth keeping.
 */
export function precedentsFor(history: readonly PastOrder[], today: string | undefined): Precedents {
  const orders = history.slice(0, HISTORY_DEPTH);
  if (!today) return { orders };
  const weekday = weekdayOf(today);
  const sameDay = orders.filter(({ day }) => day && weekdayOf(day) === weekday);
  if (sameDay.length < ENOUGH_ON_A_WEEKDAY) return { orders };
  const own = sameDay.map(productSet);
  const others = orders.filter((order) => !sameDay.includes(order)).map(productSet);
  const distinct = others.length === 0 || meanOverlap(own, own) >= meanOverlap(own, others);
  return distinct ? { orders: sameDay, weekday } : { orders };
}
