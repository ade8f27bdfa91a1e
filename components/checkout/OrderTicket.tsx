import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { colors, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { formatPence } from '@/domain/money';
import type { Order } from '@/domain/wire/orders';

interface Props {
  order: Order;
}

export function OrderTicket({ order }: Props) {
  return (
    <Card style={styles.ticket}>
      <View accessible>
        <AppText variant="secondary">{t('checkout.confirmation.number')}</AppText>
        <AppText selectable variant="heading">
          {order.number}
        </AppText>
      </View>
      <View accessible>
        <AppText variant="secondary">{t('checkout.confirmation.total')}</AppText>
        <AppText variant="heading" color={colors.price}>
          {formatPence(order.totalPence)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  ticket: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.md },
});
