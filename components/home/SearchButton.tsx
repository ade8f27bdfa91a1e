import { router } from 'expo-router';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { colors, radius, spacing } from '@/constants/theme';

interface Props {
  prompt: string;
  style?: StyleProp<ViewStyle>;
}

/** Looks like the field that it opens, ready for typing. */
export function SearchButton({ prompt, style }: Props) {
  return (
    <Tappable onPress={() => router.navigate('/search')} style={[styles.field, style]}>
      <Icon name="search" color={colors.textSecondary} />
      <AppText color={colors.textSecondary} numberOfLines={1} style={styles.prompt}>
        {prompt}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  prompt: { flex: 1 },
});
