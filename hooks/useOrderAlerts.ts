import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { t } from '@/constants/translations';
import { formatLondon } from '@/domain/londonTime';
import { isUnpaid } from '@/domain/orderStatus';
import type { Order } from '@/domain/wire/orders';
import { showNotice } from '@/services/device/notices';
import { onOrderAlertOpened, showOrderAlert } from '@/services/device/notifications';
import { selectOrders } from '@/store/orders';
import { selectCustomer } from '@/store/session';
import { useAppSelector } from './useStore';

const openOrder = (orderId: string) => router.push(`/order/${orderId}`);

async function raiseAlert({ id, number, status, fulfilment, slotStart }: Order) {
  const title = t('orders.alerts.title', { number, status: t(`orders.status.${status}`) });
  const body = `${t(`orders.fulfilment.${fulfilment}`)}, ${formatLondon(slotStart, 'EEEE d MMM, HH:mm')}`;
  if (await showOrderAlert({ orderId: id, title, body }).catch(() => false)) return;
  const actions = [{ label: t('orders.alerts.open'), onPress: () => openOrder(id) }];
  showNotice({ title, detail: body, tone: 'info', actions });
}

/** Tells the customer when the app sees an order move on, unless they are already looking at it. */
export function useOrderAlerts() {
  const orders = useAppSelector(selectOrders);
  const enabled = useAppSelector((state) => selectCustomer(state)?.notificationsEnabled);
  const pathname = usePathname();
  const seen = useRef(orders);

  useEffect(() => onOrderAlertOpened(openOrder), []);

  useEffect(() => {
    const before = seen.current;
    seen.current = orders;
    if (!enabled || before === orders) return;
    for (const order of orders) {
      const was = before.find(({ id }) => id === order.id)?.status;
      const inView = pathname.endsWith(order.id) || (pathname === '/checkout' && !!was && isUnpaid(was));
      if (was && was !== order.status && order.status !== 'placed' && !inView) void raiseAlert(order);
    }
  }, [orders, enabled, pathname]);
}
