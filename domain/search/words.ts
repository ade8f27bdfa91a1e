const BEYOND_ASCII = /[\u0080-\uffff]/;
const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`´‘’]/g;
const LIGATURES: Record<string, string> = { æ: 'ae', œ: 'oe', ø: 'o', ß: 'ss', ł: 'l' };

/** A number, or a run of letters in any script, so "500g" is two words. Ranges are faster than `\p{L}`. */
export const WORD = /\d+|[A-Za-zÀ-ÖØ-öø-\u1fff\u3040-\ud7ff][A-Za-zÀ-ÖØ-öø-\u1fff\u3040-\ud7ff'`´‘’]*/g;

/** Text without case, accents or apostrophes. */
export function fold(text: string): string {
  const lower = text.toLowerCase().replace(APOSTROPHES, '');
  if (!BEYOND_ASCII.test(lower)) return lower;
  return lower
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(/[æœøßł]/g, (letter) => LIGATURES[letter] ?? letter);
}

export const wordsOf = (text: string): string[] => fold(text).match(WORD) ?? [];

/** A SKU without its punctuation, which people leave out. */
export const bareSku = (sku: string) => wordsOf(sku).join('');

export const skuStartsWith = (sku: string, query: string) => bareSku(sku).startsWith(bareSku(query));

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 140;
const MAX_QUERY_WORDS = 12;

export const isSearchable = (query: string) => query.trim().length >= MIN_QUERY_LENGTH;

/** The words to look for. "and" is left out, because labels write it as "&", "n" or not at all. */
export function queryWords(query: string): string[] {
  const words = wordsOf(query.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_QUERY_WORDS);
  return words.filter((word, position) => position === 0 || word !== 'and');
}
