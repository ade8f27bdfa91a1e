import { startTransition, useState } from 'react';
import { Platform } from 'react-native';
import { useAfterPaint } from './useAfterPaint';

// FlashList changes its layouts while rendering, and breaks if a keystroke makes React abandon that.
const giveWayToTyping = Platform.OS === 'web' ? startTransition : (change: () => void) => change();

/**
 * Changed items with the first `count` at once and the rest once those are painted. While someone types,
 * the keyboard covers the rest. `items` must keep its identity between changes.
 */
export function useTopFirst<Item>(items: Item[], count: number): Item[] {
  const [earlier, setEarlier] = useState(items);
  useAfterPaint(() => giveWayToTyping(() => setEarlier(items)), items);
  if (earlier === items || items.length <= count) return items;
  return [...items.slice(0, count), ...earlier.slice(count, items.length)];
}
