import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { LinkButton } from './LinkButton';

interface Props {
  title: string;
  /** The small upper-case caption that heads a group of rows. */
  caption?: boolean;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function SectionTitle({ title, caption, icon, action, style }: Props) {
  return (
    <View style={[styles.row, style]}>
      {icon && <Icon name={icon} size={caption ? 16 : 20} color={colors.textOnQuiet} />}
      <AppText
        role="heading"
        aria-level={2}
        variant={caption ? 'caption' : 'section'}
        weight="bold"
        style={[styles.title, caption && styles.caption]}
      >
        {title}
      </AppText>
      {action && <LinkButton title={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingTop: spacing.xs },
  title: { flex: 1 },
  caption: { color: colors.textOnQuiet, textTransform: 'uppercase', letterSpacing: 0.6 },
  // The target keeps its height without making this heading taller than others.
  action: { marginVertical: -spacing.md, maxWidth: '50%' },
});
