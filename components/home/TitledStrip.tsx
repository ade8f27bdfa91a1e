import { StyleSheet, View } from 'react-native';
import { ProductStrip } from '@/components/product/ProductStrip';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { spacing } from '@/constants/theme';

interface Props {
  title: string;
  productIds: readonly string[];
}

export function TitledStrip({ title, productIds }: Props) {
  return (
    <View role="region" aria-label={title} style={styles.section}>
      <SectionTitle title={title} />
      <ProductStrip productIds={productIds} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
