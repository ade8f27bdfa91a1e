import { Platform, StyleSheet, View } from 'react-native';
import { colors, radius, spacing, tones, type Tone } from '@/constants/theme';
import { t } from '@/constants/translations';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** An applied filter: shows a cross, and pressing removes it. */
  removable?: boolean;
  icon?: IconName;
  tone?: Tone;
}

// A browser's toggle button is "pressed", where a phone's is "selected".
const SELECTED = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

export function Chip({ label, onPress, selected, removable, icon, tone = 'success' }: Props) {
  const { solid, tint, text } = tones[tone];
  const [fill, ink] = removable
    ? [tint, text]
    : selected
      ? [solid, colors.onSolid]
      : [colors.border, colors.text];
  return (
    <Tappable
      {...{ [SELECTED]: selected }}
      label={removable ? t('common.removeFilter', { label }) : undefined}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: fill }]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <AppText variant="secondary" weight="semibold" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {removable && <Icon name="close" size={16} color={ink} />}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: 280, borderRadius: radius.dialog },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
});
