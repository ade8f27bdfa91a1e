import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TotalsTable } from '@/components/basket/TotalsTable';
import { ProductPicture } from '@/components/product/ProductPicture';
import { Card } from '@/components/ui/Card';
import { LinkButton } from '@/components/ui/LinkButton';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import type { Totals } from '@/domain/pricing';
import { useLayout } from '@/hooks/useLayout';
import { QuotedLines } from './QuotedLines';

interface Props {
  lines: readonly { productId: string }[];
  totals: Totals;
}

const PICTURE = 44;
const MOST_PICTURES = 10;
const LINE_HEIGHT = 60;

export function SummaryCard({ lines, totals }: Props) {
  const { textScale } = useLayout();
  const [listed, setListed] = useState(false);
  const count = t('common.lines', { count: lines.length });
  return (
    <Card>
      <View style={styles.preview}>
        <View style={styles.pictures}>
          {lines.slice(0, MOST_PICTURES).map(({ productId }) => (
            <ProductPicture key={productId} productId={productId} size={PICTURE} />
          ))}
        </View>
        <LinkButton
          title={count}
          label={t('checkout.review.showLines', { count: lines.length })}
          onPress={() => setListed(true)}
        />
      </View>
      <TotalsTable totals={totals} />
      <Sheet
        fill={(lines.length + 1) * LINE_HEIGHT * textScale}
        open={listed}
        title={t('checkout.review.summary')}
        subtitle={count}
        onClose={() => setListed(false)}
      >
        <QuotedLines />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // Pictures that do not fit wrap out of sight, so none is cut in half.
  pictures: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    height: PICTURE,
    overflow: 'hidden',
  },
});
