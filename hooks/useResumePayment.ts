import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { t } from '@/constants/translations';
import { showNotice } from '@/services/device/notices';
import { selectFollowedOrderId, selectPendingPayment } from '@/store/checkout';
import { selectSessionStage } from '@/store/session';
import { useAppSelector } from './useStore';

/** Takes the customer to a payment's outcome: straight after Pay, and after a relaunch or a sign-in too. */
export function useResumePayment() {
  const pathname = usePathname();
  const inside = useAppSelector(selectSessionStage) === 'ready' && pathname !== '/sign-in';
  const orderId = useAppSelector(selectFollowedOrderId);
  const placing = useAppSelector((state) => {
    const pending = selectPendingPayment(state);
    return pending && 'order' in pending;
  });

  const showOutcome = useEffectEvent((id: string) => {
    if (pathname === `/confirmation/${id}`) return;
    // The basket and checkout are finished with, so Back should not lead to them.
    if (pathname === '/checkout' && router.canDismiss()) router.dismissAll();
    router.push(`/confirmation/${id}`);
  });
  useEffect(() => {
    if (inside && orderId) showOutcome(orderId);
  }, [inside, orderId]);

  // Checkout explains a refusal itself. Anywhere else, the customer would go on believing that they had ordered.
  const wasPlacing = useRef(placing);
  useEffect(() => {
    const refused = wasPlacing.current && placing === undefined && !orderId;
    wasPlacing.current = placing;
    if (!refused || !inside || pathname === '/checkout') return;
    showNotice({
      title: t('checkout.refusal.notPlaced'),
      detail: t('checkout.refusal.nothingCharged'),
      tone: 'error',
      actions: [{ label: t('checkout.refusal.open'), onPress: () => router.push('/checkout') }],
    });
  }, [placing, orderId, inside, pathname]);
}
