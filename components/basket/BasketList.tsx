import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AlternativesSheet } from '@/components/search/AlternativesSheet';
import { CardRow } from '@/components/ui/CardRow';
import { Box } from '@/components/ui/elements';
import { LinkButton } from '@/components/ui/LinkButton';
import { RowList } from '@/components/ui/RowList';
import { colors, sizes, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import type { ProductQuantity } from '@/domain/wire/common';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { emptyBasket, selectBasketProductIds, swapLine } from '@/store/basket';
import { BasketLine, type LineControls } from './BasketLine';
import { EmptyBasket } from './EmptyBasket';
import { ForgottenProducts } from './ForgottenProducts';
import { RecentOrderNote } from './RecentOrderNote';
import { SkippedLines } from './SkippedLines';
import { UnavailableNote } from './UnavailableNote';

interface Props {
  controls: LineControls;
  /** Brief rows from edge to edge, rather than a card. */
  pane?: boolean;
  /** Scrolls with the lines, after the last. */
  children?: ReactNode;
}

export function BasketList({ controls, pane, children }: Props) {
  const dispatch = useAppDispatch();
  const productIds = useAppSelector(selectBasketProductIds);
  const [swapping, setSwapping] = useState<ProductQuantity>();
  const lastId = productIds.at(-1);

  const renderLine = ({ item, index }: { item: string; index: number }) =>
    pane ? (
      <BasketLine productId={item} controls={controls} brief onSwap={setSwapping} style={styles.paneRow} />
    ) : (
      <CardRow first={index === 0} last={item === lastId} style={styles.gutters}>
        <BasketLine productId={item} controls={controls} onSwap={setSwapping} />
      </CardRow>
    );

  return (
    <>
      {productIds.length === 0 ? (
        <ScrollView contentContainerStyle={styles.empty}>
          <Box style={styles.notes}>
            <SkippedLines onSwap={setSwapping} />
          </Box>
          <EmptyBasket pane={pane} />
        </ScrollView>
      ) : (
        <RowList
          rowHeight={sizes.row}
          data={productIds}
          keyExtractor={(productId) => productId}
          renderItem={renderLine}
          ListHeaderComponent={
            <Box style={styles.notes}>
              <UnavailableNote />
              <SkippedLines onSwap={setSwapping} />
              <RecentOrderNote />
              <ForgottenProducts />
              <Box />
            </Box>
          }
          ListFooterComponent={
            <Box style={styles.end}>
              {children}
              <LinkButton
                title={t('basket.emptyIt')}
                icon="trash-outline"
                color={colors.error}
                onPress={() => dispatch(emptyBasket())}
              />
            </Box>
          }
        />
      )}
      <AlternativesSheet
        productId={swapping?.productId}
        onPick={(productId) => swapping && dispatch(swapLine(swapping, productId))}
        onClose={() => setSwapping(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  gutters: { marginHorizontal: spacing.lg },
  paneRow: { paddingHorizontal: spacing.lg, borderBottomWidth: 1, borderBottomColor: colors.quiet },
  empty: { flexGrow: 1 },
  // The empty view that ends the notes gives them a gap above the lines only when there are any.
  notes: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  end: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
