import { CardsPage } from '@/components/account/CardsPage';

export default function CardsRoute() {
  return <CardsPage back />;
}
