import { Button } from '@/components/ui/Button';
import { t } from '@/constants/translations';
import type { Order, OrderSummary } from '@/domain/wire/orders';
import { useReorder } from '@/hooks/useReorder';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch } from '@/hooks/useStore';
import { showNotice } from '@/services/device/notices';
import { loadOrder } from '@/store/orders';

interface Props {
  order: Order | OrderSummary;
}

export function ReorderButton({ order }: Props) {
  const dispatch = useAppDispatch();
  const { run, busy } = useRequest();
  const reorder = useReorder();

  const fetchAndReorder = () =>
    dispatch(loadOrder(order.id)).then(
      ({ lines }) => reorder(lines),
      () => showNotice({ title: t('orders.reorderFailed'), tone: 'error' }),
    );

  return (
    <Button
      compact
      variant="tinted"
      icon="repeat"
      title={t('orders.reorder')}
      label={t('orders.reorderLabel', { number: order.number })}
      loading={busy}
      onPress={() => ('lines' in order ? reorder(order.lines) : run(fetchAndReorder))}
    />
  );
}
