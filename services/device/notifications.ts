import * as Notifications from 'expo-notifications';
import { t } from '@/constants/translations';

export interface OrderAlert {
  orderId: string;
  title: string;
  body: string;
}

const CHANNEL = 'orders';

/** Asks only if the system still allows asking. Resolves to whether notifications can be shown. */
export async function requestNotificationPermission(): Promise<boolean> {
  // Android 13 shows its prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('orders.alerts.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  return (await Notifications.requestPermissionsAsync()).granted;
}

export async function canAskForNotifications(): Promise<boolean> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return !granted && canAskAgain;
}

/** Resolves to false when the system will not show it. A newer alert replaces the order's last one. */
export async function showOrderAlert({ orderId, title, body }: OrderAlert): Promise<boolean> {
  const { granted } = await Notifications.getPermissionsAsync();
  if (!granted || !(await requestNotificationPermission())) return false;
  await Notifications.scheduleNotificationAsync({
    identifier: orderId,
    content: { title, body },
    trigger: { channelId: CHANNEL },
  });
  return true;
}

/** Calls back for each tapped alert, including one that launched the app. Returns the way to stop. */
export function onOrderAlertOpened(open: (orderId: string) => void): () => void {
  // Without a handler, a notification raised while the app is in front is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  function follow(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    open(response.notification.request.identifier);
  }
  follow(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
}
