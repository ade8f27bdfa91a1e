import { habitsOf, precedentsFor, type PastOrder } from './history';

export const SUGGESTIONS_SHOWN = 10;
export const POPULARITY_DAYS = 90;
export const POPULAR_PRODUCTS_KEPT = 200;

/** What being the best seller adds to a chance: enough to settle near ties, never to beat a live habit. */
const BEST_SELLER_CHANCE = 0.02;

/** Products by their chance of being in today's order. `history` is newest first, `popular` best first. */
export function rankSuggestions(
  history: readonly PastOrder[],
  today: string | undefined,
  popular: readonly string[],
): string[] {
  const scores = new Map<string, number>();
  for (const { productId, chance } of habitsOf(precedentsFor(history, today).orders)) {
    scores.set(productId, chance);
  }
  popular.forEach((productId, rank) => {
    const boost = BEST_SELLER_CHANCE * (1 - rank / popular.length);
    scores.set(productId, (scores.get(productId) ?? 0) + boost);
  });
  return [...scores].sort((a, b) => b[1] - a[1]).map(([productId]) => productId);
}
