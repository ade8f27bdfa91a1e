import { useLocalSearchParams } from 'expo-router';
import { OrderDetail } from '@/components/orders/OrderDetail';

export default function OrderRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OrderDetail key={id} orderId={id} />;
}
