import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Box } from '@/components/ui/elements';
import { colors, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { formatPence } from '@/domain/money';
import type { Totals } from '@/domain/pricing';
import type { Fulfilment } from '@/domain/wire/branches';

interface Props {
  totals: Totals;
  /** Names the fulfilment beside the total, while the customer has yet to choose one. */
  assuming?: Fulfilment;
  /** One half alone, where there is no room to pin both. */
  only?: 'breakdown' | 'total';
}

export function TotalsTable({ totals, assuming, only }: Props) {
  const saving = totals.discountPence > 0;
  const rows = [
    { label: t('basket.totals.subtotal'), pence: totals.subtotalPence },
    {
      label: t('basket.totals.savings'),
      pence: saving ? -totals.discountPence : 0,
      color: saving ? colors.price : undefined,
    },
    { label: t('basket.totals.vat'), pence: totals.vatPence },
    {
      label: t(assuming === 'collect' ? 'basket.totals.noDelivery' : 'basket.totals.delivery'),
      pence: totals.deliveryPence,
    },
  ];
  return (
    <Box style={styles.table}>
      {only !== 'total' &&
        rows.map(({ label, pence, color }) => (
          <Box key={label} accessible style={styles.row}>
            <AppText variant="secondary" color={colors.textOnQuiet} style={styles.label}>
              {label}
            </AppText>
            <AppText
              variant="secondary"
              weight="semibold"
              color={color ?? colors.textOnQuiet}
              style={styles.amount}
            >
              {formatPence(pence)}
            </AppText>
          </Box>
        ))}
      {only !== 'breakdown' && (
        <Box accessible style={[styles.row, !only && styles.ruled]}>
          <Box style={styles.totalLabel}>
            <AppText variant="heading">{t('basket.totals.total')}</AppText>
            {assuming && <AppText variant="secondary">{t(`basket.totals.totalFor.${assuming}`)}</AppText>}
          </Box>
          <AppText variant="heading" color={colors.price} style={styles.amount}>
            {formatPence(totals.totalPence)}
          </AppText>
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  table: { gap: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  amount: { marginLeft: 'auto' },
  label: { flexShrink: 1 },
  totalLabel: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'baseline', columnGap: 6 },
  ruled: { marginTop: 2, paddingTop: spacing.xs, borderTopWidth: 1, borderTopColor: colors.border },
});
