import { StyleSheet } from 'react-native';
import { colors, radius, spacing, tones } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  title: string;
  detail?: string;
  icon: IconName;
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** One of a few equal choices that share a row. */
export function OptionTile({ title, detail, icon, selected, disabled, onPress }: Props) {
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.tile, selected && styles.selected, disabled && styles.disabled]}
    >
      <Icon
        name={icon}
        size={28}
        color={selected ? colors.primary : disabled ? colors.pale : colors.textOnQuiet}
      />
      <AppText variant="label" align="center" color={disabled ? colors.textOnQuiet : undefined}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="secondary" align="center" color={colors.textOnQuiet}>
          {detail}
        </AppText>
      ) : null}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 120,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: tones.success.tint },
  disabled: { backgroundColor: colors.quiet },
});
