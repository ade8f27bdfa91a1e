import type { ProductRow } from './wire/catalogue';

export const UNAVAILABLE_REASONS = ['out_of_stock', 'discontinued'] as const;
export type UnavailableReason = (typeof UNAVAILABLE_REASONS)[number];

/** Why a product cannot be ordered, or undefined when it can. Low stock can be ordered. */
export function unavailableReason(
  product: Pick<ProductRow, 'active' | 'stockState'>,
): UnavailableReason | undefined {
  if (!product.active) return 'discontinued';
  return product.stockState === 'out' ? 'out_of_stock' : undefined;
}
