import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

export interface HeaderActionProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** The words also go by themselves where the title needs the room. */
  iconOnly?: boolean;
}

export function HeaderAction({ label, icon, onPress, iconOnly }: HeaderActionProps) {
  const { narrow, largeText } = useLayout();
  return (
    <Tappable label={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} color={colors.onSolid} />
      {!(iconOnly || narrow || largeText) && (
        <AppText
          variant="secondary"
          weight="semibold"
          color={colors.onSolid}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: 160,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.headerAction,
  },
  label: { flexShrink: 1 },
});
