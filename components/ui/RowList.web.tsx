import { defaultRangeExtractor, observeElementRect, useVirtualizer } from '@tanstack/react-virtual';
import {
  memo,
  startTransition,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useLayout } from '@/hooks/useLayout';
import { webStyle } from './elements/webStyle';
import type { RowListProps } from './rowListProps';
import { InViewContext } from './surroundings';

/** What a screen's header, tools and footer usually take up. */
const CHROME_HEIGHT = 320;
const SPARE_HEIGHT = 160;
const ROWS_FROM_END = 12;

/** A screen that is drawn ahead of need may have no size yet, and keeps the estimate. */
const observeUnlessEmpty: typeof observeElementRect = (list, report) =>
  observeElementRect(list, (rect) => rect.height > 0 && report(rect));

function Row<Item>({
  item,
  index,
  render,
}: {
  item: Item;
  index: number;
  render: RowListProps<Item>['renderItem'];
}) {
  return render({ item, index });
}
const SteadyRow = memo(Row) as typeof Row;

/** Rows flow, so a browser lays them out in one pass. FlashList has it measure them several times over. */
export function RowList<Item>({ ref, data, keyExtractor, rowHeight, ...props }: RowListProps<Item>) {
  const { onEndReached, onFirstInViewChange } = props;
  const { width, height } = useLayout();
  const scroller = useRef<HTMLDivElement>(null);
  const [settled, setSettled] = useState(false);
  const measurable = settled || use(InViewContext);
  useAfterPaint(() => {
    // A list drawn ahead of need is made, laid out and measured in three tasks, so that none is long.
    scroller.current?.getBoundingClientRect();
    startTransition(() => setSettled(true));
  });

  // Place 0 is the header, which is always drawn so that it keeps its state.
  // A header estimated at 0 would count as above the window, which would then be scrolled past it.
  const estimateSize = (place: number) => (place === 0 ? 1 : rowHeight);
  // eslint-disable-next-line react-hooks/incompatible-library -- The compiler leaves this component alone.
  const list = useVirtualizer({
    count: data.length + 1,
    getScrollElement: () => (measurable ? scroller.current : null),
    estimateSize,
    getItemKey: useCallback(
      (place: number) => (keyExtractor && place > 0 ? keyExtractor(data[place - 1] as Item) : place),
      [data, keyExtractor],
    ),
    rangeExtractor: (range) => [0, ...defaultRangeExtractor(range).filter((place) => place > 0)],
    overscan: settled ? Math.ceil(SPARE_HEIGHT / rowHeight) : 0,
    initialRect: { width, height: Math.max(rowHeight, height - CHROME_HEIGHT) },
    observeElementRect: observeUnlessEmpty,
    // Sizes come only from the browser's own reports, since asking for one would lay out the page.
    measureElement: (row, entry, { indexFromElement }) =>
      entry?.borderBoxSize[0]?.blockSize || estimateSize(indexFromElement(row)),
    useFlushSync: false,
  });
  const places = list.getVirtualItems();

  useImperativeHandle(ref, () => ({
    scrollToTop: () => void (list.scrollOffset && list.scrollToOffset(0)),
    reveal(index, share) {
      const top = list.measurementsCache[index + 1]?.start ?? 0;
      list.scrollToOffset(Math.max(0, top - (list.scrollRect?.height ?? 0) * share));
    },
  }));

  const firstInView = Math.max(0, (list.range?.startIndex ?? 0) - 1);
  useEffect(() => void onFirstInViewChange?.(firstInView), [onFirstInViewChange, firstInView]);

  const endInSight = (list.range?.endIndex ?? 0) + ROWS_FROM_END >= data.length && data.length > 0;
  const reachEnd = useEffectEvent(() => onEndReached?.());
  useEffect(() => {
    if (endInSight) reachEnd();
  }, [endInSight, data.length]);

  return (
    <div ref={scroller} className="rows" tabIndex={props.tabIndex}>
      <div {...webStyle('', props.contentContainerStyle)}>
        {places.map(({ key, index, start }, at) => (
          <div
            key={key}
            ref={list.measureElement}
            data-index={index}
            className="box"
            style={at === 1 ? { marginTop: start - (places[0]?.end ?? 0) } : undefined}
          >
            {index === 0 ? (
              props.ListHeaderComponent
            ) : (
              <SteadyRow item={data[index - 1] as Item} index={index - 1} render={props.renderItem} />
            )}
          </div>
        ))}
        <div className="box" style={{ marginTop: list.getTotalSize() - (places.at(-1)?.end ?? 0) }}>
          {data.length === 0 && props.ListEmptyComponent}
          {props.ListFooterComponent}
        </div>
      </div>
    </div>
  );
}
