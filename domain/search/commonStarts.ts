import type { Searchable } from './ProductIndex';
import { bareSku, isSearchable, MIN_QUERY_LENGTH, wordsOf } from './words';

/** The shortest queries that find these products, with those that find the most first. */
export function commonStarts(products: readonly Searchable[]): string[] {
  const counts = new Map<string, number>();
  for (const word of products.flatMap(({ name, sku }) => [...wordsOf(name), bareSku(sku)])) {
    const start = word.slice(0, MIN_QUERY_LENGTH);
    if (isSearchable(start)) counts.set(start, (counts.get(start) ?? 0) + 1);
  }
  return [...counts].sort((a, b) => b[1] - a[1]).map(([start]) => start);
}
