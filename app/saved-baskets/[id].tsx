import { useLocalSearchParams } from 'expo-router';
import { SavedBasketScreen } from '@/components/savedBaskets/SavedBasketScreen';

export default function SavedBasketRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SavedBasketScreen id={id} />;
}
