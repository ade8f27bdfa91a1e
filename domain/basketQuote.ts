import { unavailableReason, type UnavailableReason } from './availability';
import { priceLines, type LineToPrice, type Totals } from './pricing';
import type { Fulfilment } from './wire/branches';
import type { ProductRow } from './wire/catalogue';
import type { ProductQuantity } from './wire/common';

export interface PriceBook {
  product: (id: string) => Pick<ProductRow, 'active' | 'stockState' | 'vatRate'> | undefined;
  price: (id: string) => Pick<LineToPrice, 'listPricePence' | 'unitPricePence'> | undefined;
}

export interface Quote {
  /** The lines that can be ordered. Only these count towards the totals. */
  lines: (ProductQuantity & LineToPrice)[];
  unavailable: (ProductQuantity & { reason: UnavailableReason })[];
  /** Lines whose product has not reached this device's catalogue yet. */
  unknown: ProductQuantity[];
  totals: Totals;
  fulfilment: Fulfilment;
}

export function quoteLines(
  wanted: readonly ProductQuantity[],
  book: PriceBook,
  fulfilment: Fulfilment,
): Quote {
  const lines: Quote['lines'] = [];
  const unavailable: Quote['unavailable'] = [];
  const unknown: Quote['unknown'] = [];
  for (const { productId, qty } of wanted) {
    const product = book.product(productId);
    const price = book.price(productId);
    const reason = product && unavailableReason(product);
    if (reason) unavailable.push({ productId, qty, reason });
    else if (!product || !price) unknown.push({ productId, qty });
    else {
      const { listPricePence, unitPricePence } = price;
      lines.push({ productId, qty, listPricePence, unitPricePence, vatRate: product.vatRate });
    }
  }
  return { lines, unavailable, unknown, totals: priceLines(lines, fulfilment), fulfilment };
}
