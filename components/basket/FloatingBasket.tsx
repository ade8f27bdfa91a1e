import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Box } from '@/components/ui/elements';
import { Icon } from '@/components/ui/Icon';
import { Swell } from '@/components/ui/Swell';
import { Tappable } from '@/components/ui/Tappable';
import { colors, radius, shadows, spacing, tones } from '@/constants/theme';
import { t } from '@/constants/translations';
import { formatPence } from '@/domain/money';
import { useLayout } from '@/hooks/useLayout';
import { useAppSelector } from '@/hooks/useStore';
import { selectBasketProductIds, selectBasketQuote } from '@/store/basket';

interface Props {
  onPress?: () => void;
}

const openBasket = () => router.navigate('/basket');

export function FloatingBasket({ onPress = openBasket }: Props) {
  const { largeText } = useLayout();
  const count = useAppSelector((state) => selectBasketProductIds(state).length);
  const totalPence = useAppSelector((state) => selectBasketQuote(state).totals.totalPence);
  if (count === 0) return null;
  const total = formatPence(totalPence);
  return (
    <Swell value={totalPence}>
      <Tappable
        label={t('basket.open', { lines: t('common.lines', { count }), total })}
        onPress={() => onPress()}
        style={styles.pill}
      >
        <Icon name="cart" size={24} color={colors.onSolid} />
        <Box style={[styles.bubble, !largeText && styles.overIcon]}>
          <AppText variant="caption" weight="bold" color={colors.onSolid} maxFontSizeMultiplier={1.3}>
            {count}
          </AppText>
        </Box>
        <AppText weight="bold" color={colors.onSolid} maxFontSizeMultiplier={1.3}>
          {total}
        </AppText>
      </Tappable>
    </Swell>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingLeft: spacing.lg,
    paddingRight: 20,
    borderRadius: radius.round,
    backgroundColor: tones.info.solid,
    boxShadow: shadows.floating,
  },
  overIcon: { marginLeft: -spacing.lg, marginTop: -22 },
  bubble: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: tones.error.solid,
  },
});
