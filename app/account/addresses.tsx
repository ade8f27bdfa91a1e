import { AddressesPage } from '@/components/account/AddressesPage';

export default function AddressesRoute() {
  return <AddressesPage back />;
}
