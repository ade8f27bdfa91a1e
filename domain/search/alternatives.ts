import { unavailableReason } from '../availability';
import type { ProductRow } from '../wire/catalogue';
import type { ProductIndex } from './ProductIndex';
import { wordsOf } from './words';

const CANDIDATES_PER_WORD = 200;

/**
 * What could stand in for a product and can be ordered now. Sharing its category and the words of its
 * name counts most, above all the last word, which in English says what a thing is. Then comes a near price.
 */
export function alternativesTo<Product extends ProductRow>(
  index: ProductIndex<Product>,
  wanted: ProductRow,
  limit: number,
): Product[] {
  const orderable = (product: Product) => product.id !== wanted.id && !unavailableReason(product);
  const related = (product: Product) => product.categoryId === wanted.categoryId && orderable(product);
  const words = wordsOf(wanted.name).filter((word) => word.length > 2 && !/^\d/.test(word));
  const candidates = new Set(
    [
      index.search(wanted.name, [], { limit, accept: orderable }),
      ...words.map((word) => index.search(word, [], { limit: CANDIDATES_PER_WORD, accept: related })),
      index.list({ limit: CANDIDATES_PER_WORD, accept: related }),
    ].flatMap(({ products }) => products),
  );
  const scored = Array.from(candidates, (product) => {
    const shared = new Set(wordsOf(product.name).filter((word) => words.includes(word)));
    const prices = [product.unitPricePence, wanted.unitPricePence];
    const score =
      shared.size +
      (shared.has(words.at(-1) ?? '') ? 1 : 0) +
      (product.categoryId === wanted.categoryId ? 1 : 0) +
      Math.min(...prices) / Math.max(...prices);
    return { product, score, namesake: shared.size > 0 };
  }).sort((a, b) => b.score - a.score);
  // Eggs share a category with butter, and are worth showing only when no other butter is.
  const namesakes = scored.filter(({ namesake }) => namesake);
  return (namesakes.length > 0 ? namesakes : scored).slice(0, limit).map(({ product }) => product);
}
