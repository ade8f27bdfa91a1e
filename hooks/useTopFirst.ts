import { useDeferredValue } from 'react';

/**
 * Changed items with the first `count` at once and the rest in a later render, which another keystroke
 * may interrupt. While someone types, the keyboard covers the rest. `items` must keep its identity.
 */
export function useTopFirst<Item>(items: Item[], count: number): Item[] {
  const earlier = useDeferredValue(items);
  if (earlier === items || items.length <= count) return items;
  return [...items.slice(0, count), ...earlier.slice(count, items.length)];
}
