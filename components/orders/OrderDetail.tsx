import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TotalsTable } from '@/components/basket/TotalsTable';
import { AlternativesSheet } from '@/components/search/AlternativesSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardRow } from '@/components/ui/CardRow';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { colors, sizes, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { formatLondon } from '@/domain/londonTime';
import { isUnpaid } from '@/domain/orderStatus';
import type { OrderLine } from '@/domain/wire/orders';
import { useOrder } from '@/hooks/useOrder';
import { useReorder } from '@/hooks/useReorder';
import { useAppDispatch } from '@/hooks/useStore';
import { addToBasket } from '@/store/basket';
import { OrderLineRow } from './OrderLineRow';
import { OrderOverview } from './OrderOverview';
import { OrderUnavailable } from './OrderUnavailable';
import { UnpaidOrderBanner } from './UnpaidOrderBanner';

interface Props {
  orderId: string;
  /** Drawn beside the list of orders, and so without a header of its own. */
  beside?: boolean;
}

export function OrderDetail({ orderId, beside = false }: Props) {
  const dispatch = useAppDispatch();
  const reorder = useReorder();
  const { order, failure, reload } = useOrder(orderId);
  const [replacing, setReplacing] = useState<OrderLine>();

  const body = order ? (
    <>
      <RowList
        rowHeight={sizes.row}
        data={order.lines}
        keyExtractor={({ productId }) => productId}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.top}>
            {isUnpaid(order.status) && !beside && <UnpaidOrderBanner />}
            <OrderOverview order={order} titled={beside} />
          </View>
        }
        renderItem={({ item, index }) => (
          <CardRow first={index === 0} last={index === order.lines.length - 1}>
            <OrderLineRow line={item} onSeeAlternatives={setReplacing} />
          </CardRow>
        )}
        ListFooterComponent={
          <Card style={styles.totals}>
            <TotalsTable totals={order} />
          </Card>
        }
      />
      <AlternativesSheet
        productId={replacing?.productId}
        onPick={(productId) => dispatch(addToBasket(productId, replacing?.qty))}
        onClose={() => setReplacing(undefined)}
      />
    </>
  ) : (
    <OrderUnavailable failure={failure} onRetry={reload} />
  );

  const addAll = order && (
    <Button
      icon="cart"
      title={t('orders.detail.addAll')}
      onPress={() => reorder(order.lines)}
      style={styles.addAll}
    />
  );

  if (beside) {
    return (
      <>
        {body}
        {addAll && <View style={styles.bar}>{addAll}</View>}
      </>
    );
  }
  return (
    <Screen
      back
      readable
      area="orders"
      title={order ? t('orders.number', { number: order.number }) : t('orders.detail.title')}
      subtitle={
        order && t('orders.detail.placedOn', { date: formatLondon(order.createdAt, 'EEE d MMM yyyy') })
      }
      footer={addAll}
    >
      {body}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg, paddingTop: spacing.md },
  top: { gap: spacing.md },
  totals: { marginTop: spacing.md },
  addAll: { paddingHorizontal: spacing.xl },
  bar: {
    alignItems: 'flex-start',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
