import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SavedBasketsSheet } from '@/components/savedBaskets/SavedBasketsSheet';
import { AppText } from '@/components/ui/AppText';
import { LinkButton } from '@/components/ui/LinkButton';
import { colors, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { useLayout } from '@/hooks/useLayout';
import { useAppSelector } from '@/hooks/useStore';
import { selectBasketProductIds } from '@/store/basket';
import { BasketActions } from './BasketActions';
import { BasketList } from './BasketList';
import { BasketTotals } from './BasketTotals';
import { RemoveToggle } from './RemoveToggle';

export function BasketPane() {
  const insets = useSafeAreaInsets();
  const { largeText } = useLayout();
  const count = useAppSelector((state) => selectBasketProductIds(state).length);
  const [showingSaved, setShowingSaved] = useState(false);
  const [removing, setRemoving] = useState(false);
  if (removing && count === 0) setRemoving(false);

  return (
    <View
      testID="basket-pane"
      role="complementary"
      aria-label={t('basket.title')}
      style={[styles.pane, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText role="heading" aria-level={2} variant="heading">
            {t('basket.title')}
          </AppText>
          {count > 0 && <AppText variant="secondary">{t('common.lines', { count })}</AppText>}
        </View>
        <LinkButton
          title={t('savedBaskets.title')}
          onPress={() => setShowingSaved(true)}
          style={count === 0 && styles.alone}
        />
        {count > 0 && <RemoveToggle removing={removing} onChange={setRemoving} />}
      </View>
      <BasketList pane controls={removing ? 'remove' : 'stepper'}>
        {largeText && <BasketTotals only="breakdown" />}
      </BasketList>
      {count > 0 && (
        <View style={styles.footer}>
          <BasketTotals only={largeText ? 'total' : undefined} />
          <BasketActions />
        </View>
      )}
      <SavedBasketsSheet open={showingSaved} onClose={() => setShowingSaved(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, backgroundColor: colors.card },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { flexGrow: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  alone: { marginRight: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
