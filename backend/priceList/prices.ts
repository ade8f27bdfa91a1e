import { MAX_PRICE_PENCE } from '@/domain/limits';
import { formatPence } from '@/domain/money';
import { quoted, Unreadable } from './errors';

/** What the rest of a column says about how to read its prices. */
export interface PriceStyle {
  inPence: boolean;
  decimalCommas: boolean;
}

const CURRENCY = /^(£|GBP)\s*|\s*(£|GBP)$/i;
const WITH_POINT = /^(\d*|[1-9]\d{0,2}([,\s'’]\d{3})+)(\.\d*)?$/;
const WITH_COMMA = /^(\d+|[1-9]\d{0,2}([.\s'’]\d{3})+),\d{1,2}$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

export const hasDecimalComma = (text: string) => WITH_COMMA.test(text.replace(CURRENCY, ''));

function readAmount(digits: string): number {
  if (WITH_COMMA.test(digits)) return Number(digits.replace(/[^\d,]/g, '').replace(',', '.'));
  return /\d/.test(digits) && WITH_POINT.test(digits) ? Number(digits.replace(/[^\d.]/g, '')) : NaN;
}

export function readPrice(text: string, style: PriceStyle): number | Unreadable {
  const refuse = (cause: string) => new Unreadable(`${quoted(text)} ${cause}`);
  const withoutPounds = text.replace(CURRENCY, '');
  const digits = withoutPounds.replace(/^(\d+) ?p$/i, '$1');
  const inPence = withoutPounds === text && (style.inPence || digits !== text);

  if (/^[-−(].*\d/.test(digits)) return refuse('is negative');
  if (style.decimalCommas && THOUSANDS_OR_DECIMALS.test(digits)) {
    return refuse('could be thousands or decimals in a list with decimal commas: give it two decimal places');
  }
  const amount = withoutPounds !== text && digits !== withoutPounds ? NaN : readAmount(digits);
  if (Number.isNaN(amount)) return refuse('is not a price in pounds, such as 19.99');

  const exact = inPence ? amount : amount * 100;
  const pence = Math.round(exact);
  if (pence > MAX_PRICE_PENCE) return refuse(`is over the limit of ${formatPence(MAX_PRICE_PENCE)}`);
  // The allowance is for a spreadsheet's binary fractions, such as 19.989999999999998.
  if (Math.abs(exact - pence) > 1e-6) return refuse('has a fraction of a penny: round it');
  return pence === 0 ? refuse('is a price of zero') : pence;
}

export const writePrice = (pence: number) => (pence / 100).toFixed(2);
