import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { colors, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import type { Nutrients } from '@/domain/wire/catalogue';

interface Props {
  nutrients: Nutrients;
}

const WEIGHED = ['fat', 'saturates', 'carbohydrate', 'sugars', 'fibre', 'protein', 'salt'] as const;

const measure = (amount: number | null, unit: 'kj' | 'kcal' | 'grams') =>
  amount === null ? '' : t(`product.nutrients.${unit}`, { amount });

export function NutrientPanel({ nutrients }: Props) {
  const energy = [measure(nutrients.energyKj, 'kj'), measure(nutrients.energyKcal, 'kcal')]
    .filter(Boolean)
    .join(' / ');
  const rows = [
    { key: 'energy' as const, amount: energy },
    ...WEIGHED.map((key) => ({ key, amount: measure(nutrients[key], 'grams') })),
  ];
  return (
    <Card>
      <SectionTitle caption title={t(`product.nutrients.${nutrients.per}`)} />
      <View>
        {rows.map(({ key, amount }) => (
          <View key={key} accessible style={styles.row}>
            <AppText
              variant="secondary"
              color={colors.text}
              style={(key === 'saturates' || key === 'sugars') && styles.part}
            >
              {t(`product.nutrients.${key}`)}
            </AppText>
            <AppText variant="secondary" weight="semibold" color={colors.text}>
              {amount || t('product.notProvided')}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  part: { paddingLeft: spacing.md },
});
