import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { colors, radius, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';

export function SearchLink() {
  return (
    <Tappable onPress={() => router.navigate('/search')} style={styles.field}>
      <Icon name="search" color={colors.textSecondary} />
      <AppText color={colors.textSecondary} numberOfLines={1} style={styles.words}>
        {t('basket.search')}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
});
