import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProductTile } from '@/components/product/ProductTile';
import { sizes, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useTopFirst } from '@/hooks/useTopFirst';

interface Props {
  products: { id: string }[];
  query: string;
  /** Changes with the query and filters, which returns the grid to its top. */
  searchKey: string;
  onEndReached: () => void;
}

const NO_ANCHORING = { disabled: true };

type Row = { id: string; query: string }[];

const inRows = (tiles: Row, columns: number) =>
  Array.from({ length: Math.ceil(tiles.length / columns) }, (_, row) =>
    tiles.slice(row * columns, (row + 1) * columns),
  );

/** The list's items are whole rows: its own columns need a second layout pass to level their heights. */
export function ProductGrid({ products, query, searchKey, onEndReached }: Props) {
  const { columns } = useLayout();
  const [width, setWidth] = useState(0);
  const list = useRef<FlashListRef<Row>>(null);
  const firstInView = useRef(0);
  const tiles = useMemo(() => products.map(({ id }) => ({ id, query })), [products, query]);
  const rows = inRows(useTopFirst(tiles, columns), columns);
  const tileWidth = Math.floor((width - 2 * spacing.lg - (columns - 1) * spacing.md) / columns);

  useEffect(() => {
    firstInView.current = 0;
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  useEffect(() => {
    const index = Math.floor(firstInView.current / columns);
    if (index > 0) void list.current?.scrollToIndex({ index, animated: false });
  }, [columns]);

  return (
    <View
      style={styles.grid}
      // A hidden tab measures as nothing, which must not unmount the list.
      onLayout={({ nativeEvent }) => setWidth((before) => nativeEvent.layout.width || before)}
    >
      {width > 0 && (
        <FlashList
          ref={list}
          data={rows}
          renderItem={({ item }) => (
            <View style={styles.row}>
              {item.map((tile, column) => (
                <ProductTile key={column} productId={tile.id} width={tileWidth} highlight={tile.query} />
              ))}
            </View>
          )}
          drawDistance={100}
          maintainVisibleContentPosition={NO_ANCHORING}
          keyboardShouldPersistTaps="handled"
          onScroll={() => {
            firstInView.current = (list.current?.getFirstVisibleIndex() ?? 0) * columns;
          }}
          onEndReached={onEndReached}
          onEndReachedThreshold={2}
          contentContainerStyle={styles.content}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  content: { paddingTop: spacing.xs, paddingBottom: sizes.floatingClearance },
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
