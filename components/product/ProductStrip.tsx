import { startTransition, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useLayout } from '@/hooks/useLayout';
import { ProductTile, ROOMY_TILE_WIDTH } from './ProductTile';

interface Props {
  productIds: readonly string[];
}

/** A short row of tiles that scrolls sideways, out through the page's gutters. */
export function ProductStrip({ productIds }: Props) {
  const { largeText, width: windowWidth } = useLayout();
  // Tiles that start out of sight are drawn after the others.
  const [whole, setWhole] = useState(false);
  useAfterPaint(() => startTransition(() => setWhole(true)));
  const width = ROOMY_TILE_WIDTH * (largeText ? 1.4 : 1);
  const shown = whole ? productIds : productIds.slice(0, Math.ceil(windowWidth / width));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.tiles}
    >
      {shown.map((id) => (
        <ProductTile key={id} productId={id} width={width} style={{ width }} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  tiles: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: 2, paddingBottom: spacing.xs },
});
