import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { colors, radius, shadows, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';

interface Props {
  title: string;
  icon: IconName;
  color?: string;
  onPress: () => void;
}

/** One of a row of actions. With large text the words go, so that the lines below stay in view. */
export function ToolButton({ title, icon, color = colors.text, onPress }: Props) {
  const { largeText, short } = useLayout();
  return (
    <Tappable label={title} onPress={onPress} style={[styles.tool, short && styles.inline]}>
      <Icon name={icon} size={largeText ? 28 : 20} color={color} />
      {!largeText && (
        <AppText variant="caption" weight="semibold" color={color} align="center">
          {title}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  inline: { flexDirection: 'row', gap: spacing.sm },
});
