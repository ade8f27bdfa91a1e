import { useLocalSearchParams } from 'expo-router';
import { Confirmation } from '@/components/checkout/Confirmation';

export default function ConfirmationRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Confirmation key={id} orderId={id} />;
}
