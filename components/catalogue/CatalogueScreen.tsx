import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/ui/elements';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { useFoundProducts } from '@/hooks/useFoundProducts';
import { useLayout } from '@/hooks/useLayout';
import { useAppSelector } from '@/hooks/useStore';
import { selectCatalogueStatus } from '@/store/catalogue';
import { isFiltered, NO_FILTERS } from '@/store/catalogue/finding';
import { counted } from './counted';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { NothingFound } from './NothingFound';
import { PartialRangeBanner } from './PartialRangeBanner';
import { ProductGrid } from './ProductGrid';

export function CatalogueScreen() {
  const { short } = useLayout();
  const status = useAppSelector(selectCatalogueStatus);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [filtering, setFiltering] = useState(false);
  // Rows arrive in no useful order, so the grid waits for them all rather than shuffle under a thumb.
  const found = useFoundProducts(query, filters, status !== 'loading');
  const filtered = isFiltered(filters);

  return (
    <Screen
      area="catalogue"
      title={t('catalogue.title')}
      subtitle={status === 'loading' ? t('common.loading') : t('catalogue.count', counted(found.total))}
    >
      <Box style={[styles.controls, short && styles.inline]}>
        <Box style={[styles.search, short && styles.half]}>
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('catalogue.searchPlaceholder')}
            style={styles.fill}
          />
          <IconButton
            variant="outlined"
            icon="options-outline"
            label={t(filtered ? 'catalogue.filters.applied' : 'catalogue.filters.title')}
            dot={filtered}
            onPress={() => setFiltering(true)}
          />
        </Box>
        <Box style={short && styles.fill}>
          <FilterChips filters={filters} onChange={setFilters} />
        </Box>
      </Box>
      {found.total > 0 ? (
        <>
          <PartialRangeBanner />
          <ProductGrid
            products={found.products}
            query={found.query}
            searchKey={found.searchKey}
            onEndReached={found.showMore}
          />
        </>
      ) : (
        <NothingFound
          query={found.query}
          onClearFilters={filtered ? () => setFilters(NO_FILTERS) : undefined}
        />
      )}
      <FilterSheet
        open={filtering}
        filters={filters}
        total={found.total}
        onChange={setFilters}
        onClose={() => setFiltering(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: spacing.md, gap: spacing.xs },
  inline: { flexDirection: 'row', paddingVertical: spacing.xs, gap: 0 },
  search: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  half: { width: '45%', paddingRight: 0 },
  fill: { flex: 1 },
});
