import { router } from 'expo-router';
import { Banner } from '@/components/ui/Banner';
import { t } from '@/constants/translations';
import { RECENT_ORDER_MS } from '@/domain/basketSlips';
import { HOUR_MS, MINUTE_MS } from '@/domain/londonTime';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { selectLastOrder } from '@/store/orders';

function wording(ageMs: number): string {
  if (ageMs < MINUTE_MS) return t('basket.recentOrder.now');
  if (ageMs < HOUR_MS) return t('basket.recentOrder.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
  return t('basket.recentOrder.hours', { count: Math.floor(ageMs / HOUR_MS) });
}

export function RecentOrderNote() {
  const order = useAppSelector(selectLastOrder);
  const now = useNow();
  if (!order) return null;
  const ageMs = now - Date.parse(order.createdAt);
  if (ageMs >= RECENT_ORDER_MS) return null;
  return (
    <Banner
      icon="time-outline"
      message={wording(ageMs)}
      action={{ label: t('basket.recentOrder.view'), onPress: () => router.navigate(`/order/${order.id}`) }}
    />
  );
}
