import { useEffect, useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { t } from '@/constants/translations';
import { useAppSelector } from '@/hooks/useStore';
import { canAskForNotifications, requestNotificationPermission } from '@/services/device/notifications';
import { selectCustomer } from '@/store/session';

/** Asks for the system's permission at the one moment when there is plainly something to be told about. */
export function AlertsOffer() {
  const enabled = useAppSelector(selectCustomer)?.notificationsEnabled;
  const [askable, setAskable] = useState(false);
  useEffect(() => void canAskForNotifications().then(setAskable), []);
  if (!enabled || !askable) return null;
  const ask = () => requestNotificationPermission().then(() => setAskable(false));
  return (
    <Banner
      icon="notifications"
      message={t('checkout.confirmation.alerts')}
      action={{ label: t('checkout.confirmation.allowAlerts'), onPress: ask }}
    />
  );
}
