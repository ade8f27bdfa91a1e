import { unavailableReason } from '@/domain/availability';
import { priceLines, shortOfDelivery, type Totals } from '@/domain/pricing';
import type { NewOrder } from '@/domain/wire/orders';
import type { LineToOrder } from '../basket/ordering';
import { refuse } from './refusals';

/** Prices the basket, and refuses unless it is exactly what the customer reviewed. */
export function priceAsReviewed(basket: LineToOrder[], reviewed: NewOrder): Totals {
  const seen = new Map(reviewed.lines.map((line) => [line.productId, line]));
  const sameLines =
    basket.length === reviewed.lines.length &&
    basket.every(({ productId, qty }) => seen.get(productId)?.qty === qty);

  // Named first, because the app leaves lines that it knows to be unavailable out of its review.
  const unavailable = basket.flatMap((line) => {
    const reason = unavailableReason(line);
    return reason ? [{ productId: line.productId, name: line.name, reason }] : [];
  });
  if (unavailable.length > 0) throw refuse('lines_unavailable', { lines: unavailable });
  if (!sameLines) throw refuse('basket_changed');

  const totals = priceLines(basket, reviewed.fulfilment);
  const repriced = basket.flatMap(({ productId, unitPricePence: nowPence }) => {
    const wasPence = seen.get(productId)?.unitPricePence;
    return wasPence === nowPence ? [] : [{ productId, wasPence, nowPence }];
  });
  if (repriced.length > 0 || totals.totalPence !== reviewed.totalPence) {
    throw refuse('price_changed', { lines: repriced, totalPence: totals.totalPence });
  }

  const shortPence = shortOfDelivery(totals.subtotalPence);
  if (reviewed.fulfilment === 'deliver' && shortPence > 0)
    throw refuse('below_delivery_minimum', { shortPence });
  return totals;
}
