import type { Promotion } from './wire/catalogue';
import type { Fulfilment } from './wire/branches';

export const DELIVERY_MINIMUM_PENCE = 15_000;
export const FREE_DELIVERY_PENCE = 25_000;
export const DELIVERY_CHARGE_PENCE = 999;

export type PromotionTerms = Pick<Promotion, 'promoPricePence' | 'startsAt' | 'endsAt'>;

export interface LineToPrice {
  qty: number;
  listPricePence: number;
  /** What one costs now: the promotion price while there is one. */
  unitPricePence: number;
  vatRate: number;
}

export interface Totals {
  subtotalPence: number;
  discountPence: number;
  vatPence: number;
  deliveryPence: number;
  totalPence: number;
}

/** The lowest live promotion that beats the list price. */
export function bestPromotion<P extends PromotionTerms>(
  listPricePence: number,
  promotions: readonly P[],
  now: number,
): P | undefined {
  let best: P | undefined;
  for (const promotion of promotions) {
    const live = Date.parse(promotion.startsAt) <= now && now < Date.parse(promotion.endsAt);
    if (live && promotion.promoPricePence < (best?.promoPricePence ?? listPricePence)) best = promotion;
  }
  return best;
}

/** VAT on the whole discounted line, with a half rounding up. Whole percentages keep floats out. */
export function lineVatPence({ qty, unitPricePence, vatRate }: Omit<LineToPrice, 'listPricePence'>): number {
  return Math.floor((qty * unitPricePence * Math.round(vatRate * 100) + 50) / 100);
}

export function priceLines(lines: readonly LineToPrice[], fulfilment: Fulfilment): Totals {
  let subtotalPence = 0;
  let discountPence = 0;
  let vatPence = 0;
  for (const line of lines) {
    subtotalPence += line.qty * line.listPricePence;
    discountPence += line.qty * (line.listPricePence - line.unitPricePence);
    vatPence += lineVatPence(line);
  }
  const charged = fulfilment === 'deliver' && lines.length > 0 && subtotalPence < FREE_DELIVERY_PENCE;
  const deliveryPence = charged ? DELIVERY_CHARGE_PENCE : 0;
  const totalPence = subtotalPence - discountPence + vatPence + deliveryPence;
  return { subtotalPence, discountPence, vatPence, deliveryPence, totalPence };
}

export const shortOfDelivery = (subtotalPence: number) => Math.max(0, DELIVERY_MINIMUM_PENCE - subtotalPence);

export const shortOfFreeDelivery = (subtotalPence: number) =>
  Math.max(0, FREE_DELIVERY_PENCE - subtotalPence);
