import { useLocalSearchParams } from 'expo-router';
import { ProductDetail } from '@/components/product/ProductDetail';

export default function ProductRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProductDetail key={id} productId={id} />;
}
