import { useEffect, useRef, useState, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlternativesSheet } from '@/components/search/AlternativesSheet';
import type { RowListHandle } from '@/components/ui/rowListProps';
import { t } from '@/constants/translations';
import { HOUR_MS } from '@/domain/londonTime';
import { useNow } from '@/hooks/useNow';
import { useQuantityWalk } from '@/hooks/useQuantityWalk';
import { useAppDispatch } from '@/hooks/useStore';
import { addToBasket } from '@/store/basket';
import type { SheetLine, SheetName } from '@/store/favourites';
import { OrderSheetRow } from './OrderSheetRow';
import { SectionedList } from './SectionedList';
import { sectionItems, type Section } from './sectionItems';

interface Props {
  sheet: SheetName;
  sections: readonly Section<SheetLine>[];
  hint: string;
  query?: string;
  /** Lets rows be swiped away. */
  onRemove?: (productId: string) => void;
  /** Takes the focus after the last quantity. */
  submitButton: RefObject<View | null>;
}

/** Products with a quantity on each row, to be filled in from top to bottom and added in one go. */
export function OrderSheet({ sheet, sections, hint, query, onRemove, submitButton }: Props) {
  const dispatch = useAppDispatch();
  const now = useNow(HOUR_MS);
  const list = useRef<RowListHandle>(null);
  const [replacing, setReplacing] = useState<SheetLine>();
  const items = sectionItems(sections);
  const stops = items.flatMap((item, index) =>
    item.kind === 'row' ? { id: item.key, index, tabOnly: !item.row.orderable } : [],
  );
  const walk = useQuantityWalk(list, stops, submitButton);

  useEffect(() => list.current?.scrollToTop(), [query]);

  return (
    <View role="region" aria-label={t('favourites.sheet.label')} style={styles.sheet}>
      <SectionedList
        ref={list}
        items={items}
        hint={hint}
        renderRow={(line) => (
          <OrderSheetRow
            sheet={sheet}
            line={line}
            query={query}
            now={now}
            walk={walk}
            onRemove={onRemove}
            onSeeAlternatives={setReplacing}
          />
        )}
      />
      <AlternativesSheet
        productId={replacing?.productId}
        onPick={(productId) => dispatch(addToBasket(productId, replacing?.qty))}
        onClose={() => setReplacing(undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
});
