import { PasskeysPage } from '@/components/account/PasskeysPage';

export default function PasskeysRoute() {
  return <PasskeysPage back />;
}
