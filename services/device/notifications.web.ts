import type { OrderAlert } from './notifications';

let openOrder: ((orderId: string) => void) | undefined;

const permission = () => ('Notification' in window ? Notification.permission : 'denied');

export const requestNotificationPermission = async () =>
  permission() !== 'denied' && (await Notification.requestPermission()) === 'granted';

export const canAskForNotifications = async () => permission() === 'default';

/** A page that is being looked at says it better itself, so only a hidden one uses the browser's. */
export async function showOrderAlert({ orderId, title, body }: OrderAlert): Promise<boolean> {
  if (permission() !== 'granted' || !document.hidden) return false;
  new Notification(title, { body, tag: orderId }).onclick = () => {
    window.focus();
    openOrder?.(orderId);
  };
  return true;
}

export function onOrderAlertOpened(open: (orderId: string) => void): () => void {
  openOrder = open;
  return () => {
    openOrder = undefined;
  };
}
