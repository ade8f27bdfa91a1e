import { useAppSelector } from '@/hooks/useStore';
import { selectBasketQuote } from '@/store/basket';
import { DeliveryProgress } from './DeliveryProgress';
import { TotalsTable } from './TotalsTable';

interface Props {
  only?: 'breakdown' | 'total';
}

export function BasketTotals({ only }: Props) {
  const { totals, fulfilment } = useAppSelector((state) => selectBasketQuote(state));
  return (
    <>
      {only !== 'total' && <DeliveryProgress subtotalPence={totals.subtotalPence} />}
      <TotalsTable totals={totals} assuming={fulfilment} only={only} />
    </>
  );
}
