import { ProfilePage } from '@/components/account/ProfilePage';

export default function ProfileRoute() {
  return <ProfilePage back />;
}
