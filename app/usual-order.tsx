import { BesideBasket } from '@/components/basket/BesideBasket';
import { UsualOrderScreen } from '@/components/usualOrder/UsualOrderScreen';

export default function UsualOrderRoute() {
  return (
    <BesideBasket withoutFloating>
      <UsualOrderScreen />
    </BesideBasket>
  );
}
