import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/constants/translations';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { refreshCatalogue, selectCatalogueStatus } from '@/store/catalogue';

interface Props {
  query: string;
  /** Given while filters are applied. */
  onClearFilters?: () => void;
}

/** Says why there are no products to show: still loading, could not load, no match, or none at all. */
export function NothingFound({ query, onClearFilters }: Props) {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectCatalogueStatus);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {status === 'loading' ? (
        <EmptyState kind="loading" title={t('catalogue.loading')} />
      ) : status === 'error' ? (
        <EmptyState
          kind="error"
          title={t('catalogue.failed.title')}
          hint={t('catalogue.failed.hint')}
          action={{ label: t('common.retry'), onPress: () => dispatch(refreshCatalogue()) }}
        />
      ) : query || onClearFilters ? (
        <EmptyState
          icon="search-outline"
          title={
            query ? t('catalogue.noMatch.titleFor', { query: query.trim() }) : t('catalogue.noMatch.title')
          }
          hint={t(onClearFilters ? 'catalogue.noMatch.filteredHint' : 'catalogue.noMatch.hint')}
          action={onClearFilters && { label: t('catalogue.filters.clear'), onPress: onClearFilters }}
        />
      ) : (
        <EmptyState icon="grid-outline" title={t('catalogue.empty.title')} hint={t('catalogue.empty.hint')} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
