import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing, tones, type Tone } from '@/constants/theme';
import { AppText } from './AppText';
import { Box } from './elements';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, tone = 'neutral', icon, style }: Props) {
  const { tint, text } = tones[tone];
  return (
    <Box style={[styles.pill, { backgroundColor: tint }, style]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText variant="caption" weight="semibold" color={text} style={styles.label}>
        {label}
      </AppText>
    </Box>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
