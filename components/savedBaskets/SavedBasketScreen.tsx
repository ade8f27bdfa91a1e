import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { TotalBar } from '@/components/basket/TotalBar';
import { TotalsTable } from '@/components/basket/TotalsTable';
import { ProductSearch } from '@/components/search/ProductSearch';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { SplitView } from '@/components/ui/SplitView';
import { spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { useLayout } from '@/hooks/useLayout';
import { useAppSelector } from '@/hooks/useStore';
import { quoteFor } from '@/store/basket';
import { selectSavedBasket } from '@/store/savedBaskets';
import { LoadSheet } from './LoadSheet';
import { NoSavedBasket } from './NoSavedBasket';
import { SavedBasketTools } from './SavedBasketTools';
import { SavedLines } from './SavedLines';
import { SavedStepper } from './SavedStepper';

interface Props {
  id: string;
}

const showBasket = () => router.dismissTo('/basket');
const leave = () => (router.canGoBack() ? router.back() : showBasket());

export function SavedBasketScreen({ id }: Props) {
  const { wide } = useLayout();
  const basket = useAppSelector((state) => selectSavedBasket(state, id));
  const quote = useAppSelector((state) => basket && quoteFor(state, basket.lines));
  const [sheet, setSheet] = useState<'add' | 'load'>();
  const close = () => setSheet(undefined);

  if (!basket || !quote) {
    const action = { label: t('basket.backToBasket'), onPress: showBasket };
    return (
      <Screen title={t('savedBaskets.one')} area="basket" back scroll>
        <NoSavedBasket>
          <EmptyState
            icon="bookmarks-outline"
            title={t('savedBaskets.missing.title')}
            hint={t('savedBaskets.missing.hint')}
            action={action}
          />
        </NoSavedBasket>
      </Screen>
    );
  }

  const subtitle = [
    t('common.lines', { count: basket.lines.length }),
    quote.unavailable.length > 0 && t('savedBaskets.unavailable', { count: quote.unavailable.length }),
  ];
  const closing = (
    <TotalBar
      totals={
        <TotalsTable totals={quote.totals} assuming={quote.fulfilment} only={wide ? undefined : 'total'} />
      }
    >
      <Button icon="cart" title={t('savedBaskets.loadIntoBasket')} onPress={() => setSheet('load')} />
    </TotalBar>
  );

  return (
    <Screen
      title={basket.name}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      area="basket"
      back
      action={{ label: t('savedBaskets.addProducts'), icon: 'add', onPress: () => setSheet('add') }}
      footer={!wide && closing}
    >
      <SplitView
        kind="summary"
        aside={
          <ScrollView contentContainerStyle={styles.aside}>
            <SectionTitle title={t('basket.summary')} />
            {closing}
          </ScrollView>
        }
      >
        <SavedLines basketId={id} header={<SavedBasketTools basket={basket} onDeleted={leave} />} />
      </SplitView>
      <Sheet
        fill
        open={sheet === 'add'}
        onClose={close}
        title={t('savedBaskets.addTo', { name: basket.name })}
        footer={<Button title={t('common.done')} onPress={close} />}
      >
        <ProductSearch renderTrailing={(productId) => <SavedStepper basketId={id} productId={productId} />} />
      </Sheet>
      {sheet === 'load' && <LoadSheet basket={basket} onLoaded={showBasket} onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  aside: { gap: spacing.lg, padding: spacing.lg },
});
