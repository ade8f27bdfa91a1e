import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SavedBasketsSheet } from '@/components/savedBaskets/SavedBasketsSheet';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { areas, colors, radius, shadows, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { useLayout } from '@/hooks/useLayout';

export function Shortcuts() {
  const { largeText } = useLayout();
  const [choosingSaved, setChoosingSaved] = useState(false);
  const shortcuts = [
    {
      label: t('home.fromFavourites'),
      icon: 'heart',
      color: areas.favourites.solid,
      onPress: () => router.navigate('/favourites'),
    },
    {
      label: t('home.usualOrder.title'),
      icon: 'sparkles',
      color: areas.orders.solid,
      onPress: () => router.navigate('/usual-order'),
    },
    {
      label: t('home.savedBaskets'),
      icon: 'bookmarks',
      color: colors.primary,
      onPress: () => setChoosingSaved(true),
    },
  ] as const;
  return (
    <>
      <View style={largeText ? styles.stack : styles.row}>
        {shortcuts.map(({ label, icon, color, onPress }) => (
          <Tappable key={icon} onPress={onPress} style={[styles.tile, !largeText && styles.third]}>
            <Icon name={icon} size={24} color={color} />
            <AppText variant="secondary" weight="semibold" color={colors.text} align="center">
              {label}
            </AppText>
          </Tappable>
        ))}
      </View>
      <SavedBasketsSheet open={choosingSaved} onClose={() => setChoosingSaved(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  stack: { gap: spacing.sm },
  tile: {
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  third: { flex: 1 },
});
