import { VAT_RATES } from '@/domain/wire/catalogue';
import { quoted, Unreadable } from './errors';

/** Only the letters and digits, in lower case, so that "Pack Size", "pack_size" and "packSize" are one. */
export const spelling = (text: string) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

function oneOf<Value>(expected: string, choices: [Value, string][]) {
  const values = new Map(
    choices.flatMap(([value, words]) => words.split(',').map((word) => [spelling(word), value] as const)),
  );
  return (text: string) =>
    values.get(/\d/.test(text) ? text : spelling(text)) ??
    new Unreadable(`${quoted(text)} is not ${expected}`);
}

export const readStock = oneOf('in_stock, low or out', [
  ['in_stock', 'in stock, in, available, yes, y, true'],
  ['low', 'low, low stock, limited'],
  ['out', 'out, out of stock, oos, sold out, unavailable, no, n, false'],
]);

export const readActive = oneOf('yes or no', [
  [true, 'yes, y, true, 1, active, live'],
  [false, 'no, n, false, 0, inactive, discontinued, delisted'],
]);

const readVatWord = oneOf('a known VAT rate: use 0%, 5% or 20%', [
  [0, 'zero, zero rate, zero rated, exempt'],
  [0.05, 'reduced, reduced rate'],
  [0.2, 'standard, standard rate, standard rated'],
]);

export function readVat(text: string): number | Unreadable {
  const [, digits, percentSign] = /^(\d*[.,]?\d+)\s*(%)?$/.exec(text) ?? [];
  const figure = Number(Number(digits?.replace(',', '.')).toFixed(9));
  const rate = VAT_RATES.find((known) => figure === known * 100 || (!percentSign && figure === known));
  return rate ?? readVatWord(text);
}

const SCIENTIFIC = /^\d([.,]\d+)?E\+\d+$/i;
const REMEDY = 'by a spreadsheet: format the column as text and enter it again';

/** Codes are text. Excel rewrites a long one as 5.06E+12, and the other digits are gone for good. */
export const readCode = (text: string) =>
  SCIENTIFIC.test(text) ? new Unreadable(`${quoted(text)} has been shortened ${REMEDY}`) : text;

const checkDigitHolds = (digits: string) =>
  [...digits].reverse().reduce((sum, digit, place) => sum + Number(digit) * (place % 2 ? 3 : 1), 0) % 10 ===
  0;

export function readBarcode(text: string): string | Unreadable {
  // A column formatted as numbers gains thousands separators or ".00", but keeps every digit.
  const digits = SCIENTIFIC.test(text) ? text : text.replace(/^'|\.00?$|[\s-]|[,.](?=\d{3})/g, '');
  if (/^\d+0{6}$/.test(digits) && !checkDigitHolds(digits)) {
    return new Unreadable(`${quoted(text)} has been rounded ${REMEDY}`);
  }
  return readCode(digits);
}

const listSplitBy = (separator: RegExp) => (text: string) =>
  text
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean);

export const readCategory = listSplitBy(/>/);
export const readPictures = listSplitBy(/[\s|]/);

export function readAllergens(text: string): string[] | null {
  if (/^(n\/a|-|unknown|not (provided|known))$/i.test(text)) return null;
  return /^none$/i.test(text) ? [] : listSplitBy(/[,;|]/)(text);
}
