import { shiftDay } from '../../domain/londonTime';
import type { PastOrder } from '../../domain/prediction/history';
import {
  POPULAR_PRODUCTS_KEPT,
  POPULARITY_DAYS,
  rankSuggestions,
  SUGGESTIONS_SHOWN,
} from '../../domain/prediction/suggestions';
import { TAPS_TO_ADD, TAPS_TO_DROP, usualOrder } from '../../domain/prediction/usualOrder';

/** The best sellers as the server's snapshot would have had them on a day. Undated orders always count. */
function bestSellersAmong(orders: readonly PastOrder[]) {
  const byDay = new Map<string | undefined, string[]>();
  return (today: string | undefined) => {
    const known = byDay.get(today);
    if (known) return known;
    const from = today && shiftDay(today, -POPULARITY_DAYS);
    const counts = new Map<string, number>();
    for (const { day, lines } of orders) {
      if (day && from && (day < from || day >= today)) continue;
      for (const { productId } of lines) counts.set(productId, (counts.get(productId) ?? 0) + 1);
    }
    const ranked = [...counts].sort((a, b) => b[1] - a[1]).slice(0, POPULAR_PRODUCTS_KEPT);
    const productIds = ranked.map(([productId]) => productId);
    byDay.set(today, productIds);
    return productIds;
  };
}

function tapsBetween(start: PastOrder['lines'], wanted: ReadonlySet<string>): number {
  const kept = start.filter(({ productId }) => wanted.has(productId)).length;
  return (wanted.size - kept) * TAPS_TO_ADD + (start.length - kept) * TAPS_TO_DROP;
}

/**
 * Hides each customer's last order and scores the app's predictions of it. They are told its date, as the
 * app knows what day it is, and nothing else: no hidden order counts towards anyone's best sellers.
 */
export function evaluate(histories: readonly (readonly PastOrder[])[]) {
  const bestSellersOn = bestSellersAmong(histories.flatMap((orders) => orders.slice(1)));
  const trials = histories.flatMap(([hidden, ...history]) => {
    if (!hidden || !history[0]) return [];
    const wanted = new Set(hidden.lines.map(({ productId }) => productId));
    const shown = rankSuggestions(history, hidden.day, bestSellersOn(hidden.day)).slice(0, SUGGESTIONS_SHOWN);
    return {
      recall: shown.filter((productId) => wanted.has(productId)).length / wanted.size,
      usualOrder: tapsBetween(usualOrder(history, hidden.day).lines, wanted),
      lastOrder: tapsBetween(history[0].lines, wanted),
      emptyBasket: tapsBetween([], wanted),
    };
  });
  if (trials.length === 0) throw new Error('no customer has two orders, so there is nothing to predict');

  const mean = (key: keyof (typeof trials)[number]) =>
    trials.reduce((sum, trial) => sum + trial[key], 0) / trials.length;
  return {
    customers: trials.length,
    skipped: histories.length - trials.length,
    recall: mean('recall'),
    taps: { usualOrder: mean('usualOrder'), lastOrder: mean('lastOrder'), emptyBasket: mean('emptyBasket') },
  };
}
