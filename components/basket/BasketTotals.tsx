import { AppText } from '@/components/ui/AppText';
import { t } from '@/constants/translations';
import { useAppSelector } from '@/hooks/useStore';
import { selectBasketQuote } from '@/store/basket';
import { DeliveryProgress } from './DeliveryProgress';
import { TotalsTable } from './TotalsTable';

interface Props {
  only?: 'breakdown' | 'total';
}

export function BasketTotals({ only }: Props) {
  const { totals, fulfilment, unknown } = useAppSelector((state) => selectBasketQuote(state));
  return (
    <>
      {only !== 'total' && <DeliveryProgress subtotalPence={totals.subtotalPence} />}
      <TotalsTable totals={totals} assuming={fulfilment} only={only} />
      {only !== 'breakdown' && unknown.length > 0 && (
        <AppText variant="caption">{t('basket.totals.unpriced', { count: unknown.length })}</AppText>
      )}
    </>
  );
}
