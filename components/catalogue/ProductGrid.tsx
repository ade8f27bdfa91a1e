import { use, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { ProductTile, TILE_PADDING } from '@/components/product/ProductTile';
import { Box } from '@/components/ui/elements';
import { RowList } from '@/components/ui/RowList';
import type { RowListHandle } from '@/components/ui/rowListProps';
import { TabFrameContext } from '@/components/ui/surroundings';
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

const ROW_HEIGHT = 245;

type Row = { id: string; query: string }[];

const inRows = (tiles: Row, columns: number) =>
  Array.from({ length: Math.ceil(tiles.length / columns) }, (_, row) =>
    tiles.slice(row * columns, (row + 1) * columns),
  );

/** The list's items are whole rows: its own columns need a second layout pass to level their heights. */
export function ProductGrid({ products, query, searchKey, onEndReached }: Props) {
  const { columns, width: windowWidth } = useLayout();
  const width = use(TabFrameContext)?.width ?? windowWidth;
  const list = useRef<RowListHandle>(null);
  const firstInView = useRef(0);
  const columnsInView = useRef(columns);
  const rows = useTopFirst(
    useMemo(
      () =>
        inRows(
          products.map(({ id }) => ({ id, query })),
          columns,
        ),
      [products, query, columns],
    ),
    1,
  );
  const tileWidth = Math.floor((width - 2 * spacing.lg - (columns - 1) * spacing.md) / columns);

  useEffect(() => {
    firstInView.current = 0;
    list.current?.scrollToTop();
  }, [searchKey]);

  useEffect(() => {
    const index = Math.floor((firstInView.current * columnsInView.current) / columns);
    columnsInView.current = columns;
    if (index > 0) list.current?.reveal(index, 0);
  }, [columns]);

  return (
    <RowList
      rowHeight={ROW_HEIGHT}
      ref={list}
      data={rows}
      renderItem={({ item }) => (
        <Box style={styles.row}>
          {item.map((tile, column) => (
            <ProductTile
              key={column}
              productId={tile.id}
              width={tileWidth}
              style={styles.tile}
              highlight={tile.query}
            />
          ))}
          {Array.from({ length: columns - item.length }, (_, gap) => (
            <Box key={`gap${gap}`} style={styles.gap} />
          ))}
        </Box>
      )}
      onFirstInViewChange={(row) => (firstInView.current = row)}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  gap: { flex: 1, padding: TILE_PADDING },
  content: { paddingTop: spacing.xs, paddingBottom: sizes.floatingClearance },
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
