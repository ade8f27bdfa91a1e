import { use, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CardRow } from '@/components/ui/CardRow';
import { RowList } from '@/components/ui/RowList';
import type { RowListHandle } from '@/components/ui/rowListProps';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TabFrameContext } from '@/components/ui/surroundings';
import { sizes, spacing } from '@/constants/theme';
import type { SectionItem } from './sectionItems';

interface Props<Row> {
  items: readonly SectionItem<Row>[];
  renderRow: (row: Row) => ReactElement;
  /** A quiet line under the last row. */
  hint?: string;
  ref?: Ref<RowListHandle>;
}

export function SectionedList<Row>({ items, renderRow, hint, ref }: Props<Row>) {
  const floating = use(TabFrameContext)?.floating;
  return (
    <RowList
      rowHeight={sizes.row}
      ref={ref}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={({ item }) =>
        item.kind === 'row' ? (
          <CardRow first={item.first} last={item.last}>
            {renderRow(item.row)}
          </CardRow>
        ) : (
          <SectionTitle
            caption
            title={item.section.title}
            icon={item.section.icon}
            action={item.section.action}
            style={styles.heading}
          />
        )
      }
      ListFooterComponent={
        hint ? (
          <AppText variant="secondary" align="center" style={styles.hint}>
            {hint}
          </AppText>
        ) : null
      }
      contentContainerStyle={floating ? styles.clearOfBasket : styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  clearOfBasket: { paddingHorizontal: spacing.lg, paddingBottom: sizes.floatingClearance },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  hint: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
});
