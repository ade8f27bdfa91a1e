import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { SaveAsContext } from '@/components/SaveAsLayer';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { colors, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { formatPence } from '@/domain/money';
import type { Order } from '@/domain/wire/orders';
import { useAppDispatch } from '@/hooks/useStore';
import { favouriteAll } from '@/store/favourites';
import { OrderFacts } from './OrderFacts';
import { StatusPill } from './StatusPill';
import { Timeline } from './Timeline';

interface Props {
  order: Order;
  /** Names the order, where no header above does. */
  titled: boolean;
}

/** Everything above an order's lines. */
export function OrderOverview({ order, titled }: Props) {
  const dispatch = useAppDispatch();
  const saveAs = use(SaveAsContext);
  const lines = order.lines.map(({ productId, qty }) => ({ productId, qty }));
  const { state } = order.payment;
  return (
    <View style={styles.overview}>
      {titled && <SectionTitle title={t('orders.number', { number: order.number })} />}
      {(state === 'refunding' || state === 'refunded') && <Banner message={t(`checkout.payment.${state}`)} />}
      <View style={styles.columns}>
        <Card style={styles.column}>
          <View style={styles.standing}>
            <AppText variant="heading" color={colors.price}>
              {formatPence(order.totalPence)}
            </AppText>
            <StatusPill order={order} />
          </View>
          <Timeline order={order} />
        </Card>
        <OrderFacts order={order} style={styles.column} />
      </View>
      <View style={styles.columns}>
        <Button
          compact
          variant="secondary"
          icon="heart-outline"
          title={t('orders.detail.favouriteAll')}
          onPress={() => dispatch(favouriteAll(lines))}
          style={styles.action}
        />
        <Button
          compact
          variant="secondary"
          icon="bookmark-outline"
          title={t('orders.detail.saveAsBasket')}
          onPress={() => saveAs?.(lines)}
          style={styles.action}
        />
      </View>
      <SectionTitle
        caption
        title={`${t('common.lines', { count: order.lineCount })} · ${t('orders.detail.linesHint')}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingBottom: spacing.sm },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  standing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  action: { flexGrow: 1, flexShrink: 1 },
});
