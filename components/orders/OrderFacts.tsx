import type { StyleProp, ViewStyle } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { t } from '@/constants/translations';
import type { Order } from '@/domain/wire/orders';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { selectBranches } from '@/store/branches';
import { describeCard, describeDay, describeDestination, describeHours } from './describe';
import { FactRow } from './FactRow';

interface Props {
  order: Order;
  style?: StyleProp<ViewStyle>;
}

export function OrderFacts({ order, style }: Props) {
  const now = useNow();
  const branch = useAppSelector(selectBranches).find(({ id }) => id === order.branchId);
  const { state, card } = order.payment;
  return (
    <Card flush style={style}>
      <FactRow {...describeDestination(order.fulfilment, branch, order.address)} />
      <Divider />
      <FactRow
        icon="time"
        title={describeDay(order.slotStart, now)}
        detail={describeHours(order.slotStart, order.slotEnd)}
      />
      {state === 'paid' && card && (
        <>
          <Divider />
          <FactRow icon="card" title={t('orders.detail.paidWith', { card: describeCard(card) })} />
        </>
      )}
    </Card>
  );
}
