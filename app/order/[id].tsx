import { useLocalSearchParams } from 'expo-router';
import { BesideBasket } from '@/components/basket/BesideBasket';
import { OrderDetail } from '@/components/orders/OrderDetail';

export default function OrderRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <BesideBasket withoutFloating>
      <OrderDetail key={id} orderId={id} />
    </BesideBasket>
  );
}
