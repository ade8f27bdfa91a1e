import { useEffect, useState } from 'react';

/**
 * Changed items with the first `count` at once and the rest once those are painted. While someone types,
 * the keyboard covers the rest. `items` must keep its identity between changes.
 */
export function useTopFirst<Item>(items: Item[], count: number): Item[] {
  const [earlier, setEarlier] = useState(items);
  // Not `useDeferredValue`: FlashList changes its layouts while rendering, and breaks if that is abandoned.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setEarlier(items))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [items]);
  if (earlier === items || items.length <= count) return items;
  return [...items.slice(0, count), ...earlier.slice(count, items.length)];
}
