import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, spacing, tones } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { RowWords } from './RowWords';
import { Tappable } from './Tappable';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Leave out for a choice that acts at once: it is then a button with a chevron, not a radio. */
  selected?: boolean;
  disabled?: boolean;
  /** Something to read, such as a price. Never a control. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function ChoiceRow({ title, detail, icon, selected, disabled, trailing, onPress }: Props) {
  const radio = selected !== undefined;
  const ink = selected ? colors.primary : colors.textSecondary;
  return (
    <Tappable
      role={radio ? 'radio' : 'button'}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, selected && styles.selected, disabled && styles.disabled]}
    >
      {icon && <Icon name={icon} size={24} color={ink} />}
      <RowWords title={title} detail={detail} color={disabled ? colors.textOnQuiet : undefined} />
      {trailing}
      {!disabled && (
        <Icon
          name={selected ? 'checkmark-circle' : radio ? 'ellipse-outline' : 'chevron-forward'}
          size={24}
          color={ink}
        />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: tones.success.tint },
  disabled: { backgroundColor: colors.quiet },
});
