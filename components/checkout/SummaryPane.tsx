import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TotalsTable } from '@/components/basket/TotalsTable';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { colors, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import type { Totals } from '@/domain/pricing';
import { QuotedLines } from './QuotedLines';

interface Props {
  lineCount: number;
  totals: Totals;
  /** The step's action, which sits under the total. */
  children: ReactNode;
}

export function SummaryPane({ lineCount, totals, children }: Props) {
  const title = t('checkout.review.summary');
  return (
    <View role="region" aria-label={title} style={styles.pane}>
      <SectionTitle title={`${title} · ${t('common.lines', { count: lineCount })}`} style={styles.title} />
      <QuotedLines />
      <View style={styles.foot}>
        <TotalsTable totals={totals} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  title: { padding: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  foot: { gap: spacing.md, padding: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border },
});
