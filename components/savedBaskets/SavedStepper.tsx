import { AddStepper } from '@/components/basket/AddStepper';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSavedQuantity, setSavedQuantity } from '@/store/savedBaskets';

interface Props {
  basketId: string;
  productId: string;
}

export function SavedStepper({ basketId, productId }: Props) {
  const dispatch = useAppDispatch();
  const qty = useAppSelector((state) => selectSavedQuantity(state, basketId, productId));
  return (
    <AddStepper
      productId={productId}
      qty={qty}
      onChange={(next) => dispatch(setSavedQuantity(basketId, productId, next))}
    />
  );
}
