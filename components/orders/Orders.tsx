import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SplitView } from '@/components/ui/SplitView';
import { t } from '@/constants/translations';
import { useLayout } from '@/hooks/useLayout';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectOrders, selectOrdersStatus } from '@/store/orders';
import { syncNow } from '@/store/sync';
import { OrderDetail } from './OrderDetail';
import { OrderList } from './OrderList';

export function Orders() {
  const dispatch = useAppDispatch();
  const { wide } = useLayout();
  const status = useAppSelector(selectOrdersStatus);
  const newestId = useAppSelector((state) => selectOrders(state)[0]?.id);
  const [openedId, setOpenedId] = useState<string>();
  const shownId = openedId ?? newestId;

  // The list paints, and answers a tap, before the detail beside it is drawn.
  const detailId = useDeferredValue(shownId, '');

  function open(orderId: string) {
    setOpenedId(orderId);
    if (!wide) router.push(`/order/${orderId}`);
  }

  return (
    <Screen
      area="orders"
      title={t('orders.title')}
      subtitle={t('orders.subtitle')}
      scroll={!shownId}
      readable={!wide}
    >
      {shownId ? (
        <SplitView aside={detailId ? <OrderDetail key={detailId} orderId={detailId} beside /> : null}>
          <OrderList selectedId={wide ? shownId : undefined} onOpen={open} />
        </SplitView>
      ) : status === 'ready' ? (
        <EmptyState
          icon="receipt-outline"
          title={t('orders.list.none')}
          hint={t('orders.list.noneHint')}
          action={{ label: t('orders.list.browse'), onPress: () => router.navigate('/catalogue') }}
        />
      ) : status === 'error' ? (
        <EmptyState
          kind="error"
          title={t('orders.list.failed')}
          hint={t('orders.list.failedHint')}
          action={{ label: t('common.retry'), onPress: () => dispatch(syncNow('orders')) }}
        />
      ) : (
        <EmptyState kind="loading" />
      )}
    </Screen>
  );
}
