import { singularsOf, slipsAllowed, slipsBetween } from './spelling';
import { fold, queryWords, WORD, wordsOf } from './words';

/** Characters `start` up to, but not including, `end`. */
type TextRange = [start: number, end: number];

/** How much of the written word the typed letters cover, since folding changes lengths. */
function coveredLength(written: string, typed: string): number {
  let length = 1;
  while (length < written.length && fold(written.slice(0, length)).length < typed.length) length++;
  while (length < written.length && /[\u0300-\u036f]/.test(written.charAt(length))) length++;
  return length;
}

function rangesByWord(text: string, query: string): TextRange[][] {
  const words = Array.from(text.matchAll(WORD), ({ 0: written, index }) => ({
    written,
    folded: fold(written),
    start: index,
  }));
  return queryWords(query).map((typed) => {
    const begun = words.filter(({ folded }) => folded.startsWith(typed));
    if (begun.length > 0) {
      return begun.map(({ written, start }) => [start, start + coveredLength(written, typed)]);
    }
    const singulars = singularsOf(typed);
    const allowed = slipsAllowed(typed);
    return words
      .filter(
        ({ folded }) => singulars.includes(folded) || slipsBetween(typed, folded, allowed) !== undefined,
      )
      .map(({ written, start }) => [start, start + written.length]);
  });
}

/** Whether every typed word begins, or nearly spells, a word of the text. For short lists. */
export const matchesText = (text: string, query: string) =>
  rangesByWord(text, query).every((ranges) => ranges.length > 0);

/** The parts of the text that the query matches, in order and never overlapping. */
export function highlightRanges(text: string, query: string): TextRange[] {
  const ends = new Map<number, number>();
  for (const [start, end] of rangesByWord(text, query).flat()) {
    ends.set(start, Math.max(end, ends.get(start) ?? 0));
  }
  return Array.from(ends).sort(([a], [b]) => a - b);
}

/** The items whose text has words that the query begins or, when there are none, that it nearly spells. */
export function filterByText<Item>(
  items: readonly Item[],
  query: string,
  textOf: (item: Item) => string,
): Item[] {
  const typed = queryWords(query);
  const begun = items.filter((item) => {
    const words = wordsOf(textOf(item));
    return typed.every((start) => words.some((word) => word.startsWith(start)));
  });
  return begun.length > 0 ? begun : items.filter((item) => matchesText(textOf(item), query));
}
