import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { childrenOf, pathTo } from '@/domain/categoryTree';
import { useAppSelector } from '@/hooks/useStore';
import { selectCategories } from '@/store/catalogue';
import type { RangeFilters } from '@/store/catalogue/finding';

interface Props {
  filters: RangeFilters;
  onChange: (filters: RangeFilters) => void;
}

const SWITCHES = ['onPromotion', 'inStock'] as const;

/** One row: what is applied, which can be removed, then the next level of the category tree. */
export function FilterChips({ filters, onChange }: Props) {
  const categories = useAppSelector(selectCategories);
  const path = pathTo(categories, filters.categoryId);
  const opened = path.filter(({ id }) => childrenOf(categories, id).length > 0);
  const parentId = opened.at(-1)?.id ?? null;
  const choose = (categoryId: string | null) => onChange({ ...filters, categoryId });

  return (
    // The key returns the row to its start on each new level.
    <ScrollView
      key={parentId}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {SWITCHES.filter((name) => filters[name]).map((name) => (
        <Chip
          key={name}
          removable
          label={t(`catalogue.filters.${name}`)}
          onPress={() => onChange({ ...filters, [name]: false })}
        />
      ))}
      {opened.map((category) => (
        <Chip key={category.id} removable label={category.name} onPress={() => choose(category.parentId)} />
      ))}
      <Chip
        label={t('catalogue.all')}
        selected={filters.categoryId === parentId}
        onPress={() => choose(parentId)}
      />
      {childrenOf(categories, parentId).map(({ id, name }) => (
        <Chip key={id} label={name} selected={filters.categoryId === id} onPress={() => choose(id)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
