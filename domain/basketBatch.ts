import { MAX_BASKET_LINES, MAX_QUANTITY } from './limits';
import type { SkippedLine, SkipReason } from './wire/basket';
import type { ProductQuantity } from './wire/common';

export interface BatchLine extends ProductQuantity {
  /** Sets the line to this quantity even when the basket holds more. */
  exact?: boolean;
}

/** `raise` makes each line at least the batch's quantity, `sum` adds to it, and `replace` starts afresh. */
export type BatchMode = 'raise' | 'sum' | 'replace';

export interface BatchPlan {
  /** The whole basket afterwards. */
  lines: ProductQuantity[];
  /** The quantities that differ from the basket's, with 0 for a removal. */
  changes: ProductQuantity[];
  /** How many of the batch's lines are in the basket afterwards. */
  takenCount: number;
  skipped: SkippedLine[];
  /** Products held at the largest quantity that a line can have. */
  capped: string[];
  /** For lines that were already there, what summing would add to the result. */
  onTop: ProductQuantity[];
}

export function planBatch(
  basket: readonly ProductQuantity[],
  batch: readonly BatchLine[],
  mode: BatchMode,
  cannotAdd: (productId: string) => SkipReason | undefined,
): BatchPlan {
  const before = new Map(basket.map((line) => [line.productId, line.qty]));
  const after = new Map(mode === 'replace' ? [] : before);
  const skipped: SkippedLine[] = [];
  const capped: string[] = [];
  const onTop: ProductQuantity[] = [];
  let takenCount = 0;

  for (const { productId, qty, exact } of batch) {
    if (qty < 1) continue;
    const held = after.get(productId) ?? 0;
    const full = held === 0 && after.size >= MAX_BASKET_LINES;
    const reason = cannotAdd(productId) ?? (full ? 'basket_full' : undefined);
    if (reason) {
      skipped.push({ productId, qty, reason });
      continue;
    }
    const wanted = exact ? qty : mode === 'raise' ? Math.max(held, qty) : held + qty;
    if (wanted > MAX_QUANTITY) capped.push(productId);
    if (mode === 'raise' && !exact && held > 0) onTop.push({ productId, qty: Math.min(held, qty) });
    after.set(productId, Math.min(wanted, MAX_QUANTITY));
    takenCount += 1;
  }

  const lines = [...after].map(([productId, qty]) => ({ productId, qty }));
  const removals = basket
    .filter((line) => !after.has(line.productId))
    .map(({ productId }) => ({ productId, qty: 0 }));
  const changes = [...removals, ...lines.filter((line) => line.qty !== before.get(line.productId))];
  return { lines, changes, takenCount, skipped, capped, onTop };
}
