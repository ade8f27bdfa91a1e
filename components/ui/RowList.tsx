import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef } from 'react';
import type { RowListProps } from './rowListProps';

// Rows that swap places or are filtered must not drag the scroll position with them.
const KEEP_OFFSET = { disabled: true };

/** A long list, of which only the part in view is drawn. */
export function RowList<Item>({ ref, rowHeight, onFirstInViewChange, ...props }: RowListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => {
    const scrollTo = (offset: number) => list.current?.scrollToOffset({ offset, animated: false });
    return {
      scrollToTop: () => scrollTo(0),
      reveal(index, place) {
        const top = list.current?.getLayout(index)?.y ?? 0;
        scrollTo(Math.max(0, top - (list.current?.getWindowSize().height ?? 0) * place));
      },
    };
  }, []);
  return (
    <FlashList
      {...props}
      ref={list}
      drawDistance={2 * rowHeight}
      maintainVisibleContentPosition={KEEP_OFFSET}
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={2}
      onScroll={() => onFirstInViewChange?.(list.current?.getFirstVisibleIndex() ?? 0)}
    />
  );
}
