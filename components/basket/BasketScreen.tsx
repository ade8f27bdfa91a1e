import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SearchButton } from '@/components/home/SearchButton';
import { SavedBasketsSheet } from '@/components/savedBaskets/SavedBasketsSheet';
import { Card } from '@/components/ui/Card';
import { Box } from '@/components/ui/elements';
import type { HeaderActionProps } from '@/components/ui/HeaderAction';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SplitView } from '@/components/ui/SplitView';
import { spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { useLayout } from '@/hooks/useLayout';
import { useAppSelector } from '@/hooks/useStore';
import { selectBasketProductIds } from '@/store/basket';
import { BasketActions } from './BasketActions';
import { BasketList } from './BasketList';
import { BasketTotals } from './BasketTotals';
import { CheckoutButton } from './CheckoutButton';
import { RemoveToggle } from './RemoveToggle';
import { SaveAsButton } from './SaveAsButton';
import { TotalBar } from './TotalBar';

/** Below this height, pinning the whole table of totals would leave room for only a line or two. */
const ROOMY_HEIGHT = 720;
/** From this width a row holds a stepper and a remove button side by side. */
const ROOMY_WIDTH = 600;

export function BasketScreen() {
  const { width, height, wide, short, largeText } = useLayout();
  const typing = useKeyboardOpen();
  const count = useAppSelector((state) => selectBasketProductIds(state).length);
  const [showingSaved, setShowingSaved] = useState(false);
  const [removing, setRemoving] = useState(false);
  if (removing && count === 0) setRemoving(false);

  const roomyRows = width >= ROOMY_WIDTH;
  const cramped = !wide && (height < ROOMY_HEIGHT || largeText || typing);
  const barest = cramped && (short || largeText);
  const searchInHeader = short && roomyRows;
  const actions: HeaderActionProps[] = [
    { label: t('savedBaskets.title'), icon: 'bookmarks', onPress: () => setShowingSaved(true) },
  ];
  if (searchInHeader)
    actions.unshift({
      label: t('basket.search'),
      icon: 'search',
      iconOnly: true,
      onPress: () => router.navigate('/search'),
    });

  const footer = (
    <TotalBar totals={<BasketTotals only={cramped ? 'total' : undefined} />}>
      {barest ? <CheckoutButton /> : <BasketActions />}
    </TotalBar>
  );
  const summary = (
    <ScrollView contentContainerStyle={styles.summary}>
      <SectionTitle title={t('basket.summary')} />
      <BasketTotals />
      <CheckoutButton />
      <SaveAsButton />
    </ScrollView>
  );

  return (
    <Screen
      title={t('basket.title')}
      subtitle={count > 0 ? t('common.lines', { count }) : undefined}
      area="basket"
      back
      action={actions}
      footer={count > 0 && !wide && footer}
    >
      <SplitView kind="summary" aside={summary}>
        <Box style={searchInHeader ? styles.gap : styles.tools}>
          {!searchInHeader && <SearchButton prompt={t('basket.search')} style={styles.search} />}
          {count > 0 && !roomyRows && (
            <RemoveToggle variant="outlined" removing={removing} onChange={setRemoving} />
          )}
        </Box>
        <BasketList controls={roomyRows ? 'both' : removing ? 'remove' : 'stepper'}>
          {cramped && (
            <Card>
              <BasketTotals only="breakdown" />
            </Card>
          )}
          {barest && <SaveAsButton />}
        </BasketList>
      </SplitView>
      <SavedBasketsSheet overBasket open={showingSaved} onClose={() => setShowingSaved(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  gap: { height: spacing.sm },
  search: { flex: 1 },
  summary: { gap: spacing.md, padding: spacing.lg },
});
