import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { colors, radius, spacing, tones, type Tone } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';

interface Props {
  tone: Tone;
  /** A spinner when left out. */
  icon?: IconName;
  title: string;
  message: string;
}

export function Outcome({ tone, icon, title, message }: Props) {
  const { short } = useLayout();
  return (
    <View role="status" aria-live="polite" style={styles.outcome}>
      <View style={[styles.disc, short && styles.small, { backgroundColor: tones[tone].solid }]}>
        {icon ? (
          <Icon name={icon} size={short ? 24 : 36} color={colors.onSolid} />
        ) : (
          <ActivityIndicator aria-hidden size={short ? 'small' : 'large'} color={colors.onSolid} />
        )}
      </View>
      <AppText role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </AppText>
      <AppText color={colors.textSecondary} align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.round,
  },
  small: { width: 36, height: 36, marginBottom: 0 },
});
