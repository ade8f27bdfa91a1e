import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { BasketStepper } from '@/components/basket/BasketStepper';
import { NothingFound } from '@/components/catalogue/NothingFound';
import { PartialRangeBanner } from '@/components/catalogue/PartialRangeBanner';
import { Box } from '@/components/ui/elements';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowList } from '@/components/ui/RowList';
import type { RowListHandle } from '@/components/ui/rowListProps';
import { SearchField } from '@/components/ui/SearchField';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { sizes, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { useFoundProducts } from '@/hooks/useFoundProducts';
import { useAppSelector } from '@/hooks/useStore';
import { useTopFirst } from '@/hooks/useTopFirst';
import { useTypeOver } from '@/hooks/useTypeOver';
import { selectProductLookup } from '@/store/catalogue';
import { NO_FILTERS } from '@/store/catalogue/finding';
import { selectOwnProductIds } from '@/store/prediction';
import { SearchResult, type Result } from './SearchResult';

interface Props {
  initialQuery?: string;
  /** The control on each result. By default it adds to the basket. */
  renderTrailing?: (productId: string) => ReactNode;
}

const ABOVE_KEYBOARD = 4;
const addToBasket = (productId: string) => <BasketStepper productId={productId} />;

const asResults = (products: { id: string; sku: string }[], query: string) =>
  products.map(({ id, sku }, at): Result => ({
    id,
    sku,
    query,
    first: at === 0,
    last: at === products.length - 1,
  }));

/** A search field over its results, which are the customer's own products until they type. */
export function ProductSearch({ initialQuery = '', renderTrailing = addToBasket }: Props) {
  const [typed, setTyped] = useState(initialQuery);
  const field = useRef<TextInput>(null);
  const text = useRef('');
  const list = useRef<RowListHandle>(null);
  const typeOver = useTypeOver(field, text);
  const { products, query, showMore } = useFoundProducts(typed, NO_FILTERS, false);
  const ownIds = useAppSelector(selectOwnProductIds);
  const productOf = useAppSelector(selectProductLookup);
  const own = useMemo(() => {
    const active = ownIds.flatMap((id) => productOf(id) ?? []).filter((product) => product.active);
    return asResults(active, '');
  }, [ownIds, productOf]);
  const matches = useMemo(() => asResults(products, query), [products, query]);
  const results = useTopFirst(query ? matches : own, ABOVE_KEYBOARD);

  useEffect(() => {
    text.current = typed;
    list.current?.scrollToTop();
  }, [typed]);

  const renderResult = ({ item }: { item: Result }) => (
    <SearchResult {...item} renderTrailing={renderTrailing} aroundTrailing={typeOver} />
  );

  return (
    <Box style={styles.search}>
      <SearchField
        ref={field}
        autoFocus
        value={typed}
        onChangeText={setTyped}
        placeholder={t('catalogue.searchPlaceholder')}
        style={styles.field}
      />
      {results.length > 0 ? (
        <>
          {query !== '' && <PartialRangeBanner />}
          <SectionTitle
            caption
            title={t(query ? 'catalogue.search.matches' : 'catalogue.search.own')}
            style={styles.caption}
          />
          <RowList
            rowHeight={sizes.row}
            ref={list}
            data={results}
            renderItem={renderResult}
            onEndReached={showMore}
            contentContainerStyle={styles.content}
          />
        </>
      ) : query ? (
        <NothingFound query={query} />
      ) : (
        <Box>
          <EmptyState
            icon="search-outline"
            title={t('catalogue.search.startTitle')}
            hint={t('catalogue.search.startHint')}
          />
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
  field: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
  caption: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  content: { paddingHorizontal: spacing.lg, paddingBottom: sizes.floatingClearance },
});
