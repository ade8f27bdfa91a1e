import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectBasketQuantity, setBasketQuantity } from '@/store/basket';
import { AddStepper, type AddStepperProps } from './AddStepper';

export function BasketStepper(props: AddStepperProps) {
  const dispatch = useAppDispatch();
  const qty = useAppSelector((state) => selectBasketQuantity(state, props.productId));
  return (
    <AddStepper
      {...props}
      qty={qty}
      onChange={(next) => dispatch(setBasketQuantity(props.productId, next))}
    />
  );
}
