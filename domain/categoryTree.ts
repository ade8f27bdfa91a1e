import type { Category } from './wire/catalogue';

/** The categories directly under one, or the top ones for null, in the operator's order. */
export const childrenOf = (categories: readonly Category[], parentId: string | null) =>
  categories
    .filter((category) => category.parentId === parentId)
    .sort((a, b) => a.sort - b.sort || (a.name < b.name ? -1 : 1));

/** The ids of a category and of everything beneath it. */
export function subtreeOf(categories: readonly Category[], id: string): Set<string> {
  const ids = new Set([id]);
  // A Set's iterator also visits what is added along the way.
  for (const parentId of ids) {
    for (const category of categories) if (category.parentId === parentId) ids.add(category.id);
  }
  return ids;
}

/** From the top of the tree down to a category. Empty when there is no such category. */
export function pathTo(categories: readonly Category[], id: string | null): Category[] {
  const category = categories.find((candidate) => candidate.id === id);
  if (!category) return [];
  const others = categories.filter((other) => other !== category);
  return [...pathTo(others, category.parentId), category];
}
