import { matchesText } from '../search';
import type { Order, OrderLine } from '../wire/orders';

interface FoundOrder {
  order: Order;
  /** The lines that matched, or all of them when it was the order's number. */
  lines: OrderLine[];
}

export function searchOrders(orders: readonly Order[], query: string): FoundOrder[] {
  const typed = query.toLowerCase();
  const holds = (text: string) => text.toLowerCase().includes(typed);
  // Order after order repeats the same products, so each is judged once.
  const verdicts = new Map<string, boolean>();
  function matches({ productId, nameSnapshot, sku }: OrderLine) {
    const verdict =
      verdicts.get(productId) ??
      (holds(nameSnapshot) || holds(sku) || (/\p{L}/u.test(query) && matchesText(nameSnapshot, query)));
    verdicts.set(productId, verdict);
    return verdict;
  }
  return orders
    .map((order) => ({ order, lines: holds(order.number) ? order.lines : order.lines.filter(matches) }))
    .filter(({ lines }) => lines.length > 0);
}
