import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Box } from '@/components/ui/elements';
import { Highlighted } from '@/components/ui/Highlighted';
import { Tappable } from '@/components/ui/Tappable';
import { colors, spacing, tones } from '@/constants/theme';
import { t } from '@/constants/translations';
import { formatLondon } from '@/domain/londonTime';
import { formatPence } from '@/domain/money';
import { isUnpaid } from '@/domain/orderStatus';
import type { ListedOrder } from '@/hooks/useOrderList';
import { ReorderButton } from './ReorderButton';
import { StatusPill } from './StatusPill';

interface Props extends ListedOrder {
  query: string;
  /** Its detail is showing beside the list. */
  selected: boolean;
  onOpen: (orderId: string) => void;
}

const LINES_NAMED = 4;

export function OrderCard({ order, lines, query, selected, onOpen }: Props) {
  const names = lines
    .slice(0, LINES_NAMED)
    .map(({ nameSnapshot }) => nameSnapshot)
    .join(', ');
  const facts = [
    formatLondon(order.createdAt, 'EEE d MMM yyyy'),
    t(`orders.fulfilment.${order.fulfilment}`),
    t('common.lines', { count: order.lineCount }),
  ];
  return (
    <Card flush style={[styles.card, selected && styles.selected]}>
      <Tappable role="link" onPress={() => onOpen(order.id)} style={styles.link}>
        <Box style={styles.row}>
          <AppText variant="section">
            <Highlighted text={order.number} query={query} />
          </AppText>
          <StatusPill order={order} />
        </Box>
        <AppText variant="secondary">{facts.join(' · ')}</AppText>
        {names !== '' && (
          <AppText variant="secondary" color={colors.text} numberOfLines={1}>
            <Highlighted text={names} query={query} />
          </AppText>
        )}
      </Tappable>
      <Box style={[styles.row, styles.foot]}>
        <AppText variant="heading" color={colors.price}>
          {formatPence(order.totalPence)}
        </AppText>
        {isUnpaid(order.status) ? (
          <Button
            compact
            variant="tinted"
            tone="warning"
            title={t('checkout.unpaid.resume')}
            onPress={() => router.push(`/confirmation/${order.id}`)}
          />
        ) : (
          <ReorderButton key={order.id} order={order} />
        )}
      </Box>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, borderWidth: 2, borderColor: colors.card },
  selected: { borderColor: tones.orders.solid },
  link: { gap: 2, padding: 14, paddingBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  foot: { paddingHorizontal: 14, paddingBottom: spacing.md },
});
