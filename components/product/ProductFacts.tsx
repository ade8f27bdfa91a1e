import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import type { Product, ProductRow } from '@/domain/wire/catalogue';

interface Props {
  product: ProductRow;
  /** Devices keep this only for products that the customer uses. */
  detail?: Pick<Product, 'ingredients' | 'gtin'>;
  loading: boolean;
}

export function ProductFacts({ product: { allergens, storage, sku }, detail, loading }: Props) {
  const awaited = t(loading ? 'common.loading' : 'product.connect');
  return (
    <Card>
      <SectionTitle caption title={t('product.allergens.title')} />
      {allergens?.length ? (
        <View style={styles.allergens}>
          {allergens.map((allergen) => (
            <Pill key={allergen} label={allergen.charAt(0).toUpperCase() + allergen.slice(1)} tone="orders" />
          ))}
        </View>
      ) : (
        <AppText>{t(allergens ? 'product.allergens.none' : 'product.allergens.notProvided')}</AppText>
      )}
      <SectionTitle caption title={t('product.ingredients')} style={styles.next} />
      <AppText>{detail ? detail.ingredients || t('product.notProvided') : awaited}</AppText>
      <SectionTitle caption title={t('product.storage')} style={styles.next} />
      <AppText>{storage || t('product.notProvided')}</AppText>
      <AppText variant="secondary" selectable style={styles.next}>
        {t('product.sku', { sku })}
        {detail?.gtin ? ` · ${t('product.barcode', { gtin: detail.gtin })}` : null}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  allergens: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  next: { marginTop: spacing.xs },
});
