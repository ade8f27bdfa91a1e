import type { UnavailableReason } from './availability';
import { MAX_BASKET_LINES } from './limits';
import { MINUTE_MS } from './londonTime';
import type { BasketChange, BasketEdit, SkippedLine, SkipReason } from './wire/basket';

/** A line as the server keeps it. A quantity of 0 marks a removal. Times are in milliseconds. */
export interface KeptLine {
  productId: string;
  qty: number;
  position: number;
  seenPricePence: number | null;
  addedAt: number;
  updatedAt: number;
  /** Who made the last edit. Null when the last change was a payment. */
  deviceId: string | null;
  /** The last paid order that took this product, and how many it took. */
  orderedAt: number | null;
  orderedQty: number;
  leftOver: boolean;
}

export interface MergeInput {
  /** Every line in the basket, and the marker of each edited product that has one. */
  lines: readonly KeptLine[];
  /** The highest sequence number already taken from this device. */
  lastSeq: number;
  change: BasketChange;
  now: number;
  cannotAdd: (productId: string) => UnavailableReason | 'unknown_product' | undefined;
}

export interface Merged {
  lines: KeptLine[];
  changed: KeptLine[];
  refused: SkippedLine[];
}

/** Less than this is latency. More means that the device's clock moved since it last heard from the server. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

function clockError(sentAt: string | undefined, now: number): number {
  const ahead = sentAt ? Date.parse(sentAt) - now : 0;
  return ahead > CLOCK_TOLERANCE_MS ? ahead : 0;
}

/** Each product's last edit, with removals first so that they make room for additions. */
function freshEdits(edits: readonly BasketEdit[], lastSeq: number): BasketEdit[] {
  const fresh = edits.filter((edit) => edit.seq > lastSeq).sort((a, b) => a.seq - b.seq);
  const latest = [...new Map(fresh.map((edit) => [edit.productId, edit])).values()];
  return [...latest.filter((edit) => edit.qty === 0), ...latest.filter((edit) => edit.qty > 0)];
}

function supersedes(stamp: number, deviceId: string, line: KeptLine): boolean {
  // One device's edits are already ordered by their sequence numbers.
  if (line.deviceId === deviceId) return true;
  if (stamp !== line.updatedAt) return stamp > line.updatedAt;
  return line.deviceId !== null && deviceId > line.deviceId;
}

/** Applies one device's edits, line by line: the latest wins, and what was paid for stays gone. */
export function mergeEdits({ lines, lastSeq, change, now, cannotAdd }: MergeInput): Merged {
  const byProduct = new Map(lines.map((line) => [line.productId, line]));
  const changed: KeptLine[] = [];
  const refused: SkippedLine[] = [];
  const error = clockError(change.sentAt, now);
  const corrected = (instant: string) => {
    const time = Date.parse(instant);
    return time > now + CLOCK_TOLERANCE_MS ? time - error : time;
  };
  let lineCount = lines.filter((line) => line.qty > 0).length;
  let lastPosition = Math.max(0, ...lines.map((line) => line.position));

  function edited(edit: BasketEdit, line: KeptLine | undefined): KeptLine | undefined {
    // A future stamp is clamped, but never to before a line that the device may have seen.
    const stamp = Math.min(corrected(edit.updatedAt), Math.max(now, (line?.updatedAt ?? 0) + 1));
    if (line && !supersedes(stamp, change.deviceId, line)) return undefined;

    const present = line && line.qty > 0 ? line : undefined;
    const addedAt = Math.min(edit.addedAt ? corrected(edit.addedAt) : (present?.addedAt ?? stamp), stamp);
    const next: KeptLine = {
      productId: edit.productId,
      qty: edit.qty,
      position: edit.position ?? present?.position ?? ++lastPosition,
      seenPricePence: edit.seenPricePence ?? present?.seenPricePence ?? null,
      addedAt,
      updatedAt: Math.max(stamp, line?.updatedAt ?? 0),
      deviceId: change.deviceId,
      orderedAt: line?.orderedAt ?? null,
      orderedQty: line?.orderedQty ?? 0,
      leftOver: false,
    };
    if (next.orderedAt === null || addedAt > next.orderedAt) return next;

    // The device was editing a line that has since been paid for, so only the excess is still wanted.
    const qty = Math.max(0, edit.qty - next.orderedQty);
    if (qty === 0 && !line?.leftOver) return undefined;
    return { ...next, qty, addedAt: next.orderedAt + 1, leftOver: qty > 0 };
  }

  function objection(next: KeptLine, line: KeptLine | undefined): SkipReason | undefined {
    const before = line?.qty ?? 0;
    if (next.qty <= before) return undefined;
    const undoesRemoval = before === 0 && next.addedAt === line?.addedAt;
    const full = before === 0 && lineCount >= MAX_BASKET_LINES ? 'basket_full' : undefined;
    return undoesRemoval ? full : (cannotAdd(next.productId) ?? full);
  }

  for (const edit of freshEdits(change.edits, lastSeq)) {
    const line = byProduct.get(edit.productId);
    const next = edited(edit, line);
    if (!next || (next.qty === 0 && cannotAdd(edit.productId) === 'unknown_product')) continue;
    const reason = objection(next, line);
    if (reason) {
      refused.push({ productId: edit.productId, qty: edit.qty, reason });
      continue;
    }
    lineCount += Math.sign(next.qty) - Math.sign(line?.qty ?? 0);
    byProduct.set(next.productId, next);
    changed.push(next);
  }
  return { lines: [...byProduct.values()], changed, refused };
}
