import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { useAppSelector } from '@/hooks/useStore';
import { selectCategories } from '@/store/catalogue';
import { isFiltered, NO_FILTERS, type RangeFilters } from '@/store/catalogue/finding';
import { CategoryChoices } from './CategoryChoices';
import { counted } from './counted';

interface Props {
  open: boolean;
  filters: RangeFilters;
  /** How many products the filters leave. */
  total: number;
  onChange: (filters: RangeFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ open, filters, total, onChange, onClose }: Props) {
  const categories = useAppSelector(selectCategories);
  const change = (changed: Partial<RangeFilters>) => onChange({ ...filters, ...changed });
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('catalogue.filters.title')}
      footer={
        <View style={styles.actions}>
          {isFiltered(filters) && (
            <Button
              variant="secondary"
              title={t('catalogue.filters.clear')}
              onPress={() => onChange(NO_FILTERS)}
              style={styles.clear}
            />
          )}
          <Button title={t('catalogue.filters.show', counted(total))} onPress={onClose} style={styles.show} />
        </View>
      }
    >
      <View>
        <SwitchRow
          icon="pricetag"
          title={t('catalogue.filters.onPromotion')}
          checked={filters.onPromotion}
          onChange={(onPromotion) => change({ onPromotion })}
          style={styles.flush}
        />
        <SwitchRow
          icon="cube"
          title={t('catalogue.filters.inStock')}
          checked={filters.inStock}
          onChange={(inStock) => change({ inStock })}
          style={styles.flush}
        />
      </View>
      <SectionTitle caption title={t('catalogue.filters.category')} />
      <View role="radiogroup" aria-label={t('catalogue.filters.category')} style={styles.choices}>
        <ChoiceRow
          title={t('catalogue.filters.allCategories')}
          selected={filters.categoryId === null}
          onPress={() => change({ categoryId: null })}
        />
        <CategoryChoices
          categories={categories}
          parentId={null}
          chosenId={filters.categoryId}
          onChoose={(categoryId) => change({ categoryId })}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  flush: { paddingHorizontal: 0, paddingVertical: spacing.sm },
  choices: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  clear: { flexGrow: 1 },
  show: { flexGrow: 4, flexShrink: 1 },
});
