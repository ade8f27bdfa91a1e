import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, spacing } from '@/constants/theme';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { RowWords } from './RowWords';
import { Tappable } from './Tappable';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The whole row is the switch, since the system's own is smaller than a thumb. */
export function SwitchRow({ title, detail, icon, checked, onChange, disabled, style }: Props) {
  return (
    <Tappable
      role="switch"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.row, style]}
    >
      {icon && <IconBadge icon={icon} />}
      <RowWords title={title} detail={detail} />
      <View style={[styles.track, checked && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.fieldBorder },
  on: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.card },
});
