import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, spacing, tones, type Tone } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  title: string;
  /** Solid, outlined, or on the tone's tint. */
  variant?: 'primary' | 'secondary' | 'tinted';
  tone?: Tone;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  /** For use inside a card or a row. */
  compact?: boolean;
}

function paint(variant: Props['variant'], tone: Tone | undefined, disabled: boolean) {
  const { solid, tint, text } = tones[tone ?? 'success'];
  if (disabled) return { fill: colors.border, edge: colors.border, ink: colors.textOnQuiet };
  if (variant === 'tinted') return { fill: tint, edge: tint, ink: text };
  if (variant === 'secondary')
    return { fill: colors.card, edge: colors.fieldBorder, ink: tone ? text : colors.text };
  return { fill: solid, edge: solid, ink: colors.onSolid };
}

export function Button({
  title,
  variant,
  tone,
  icon,
  loading,
  compact,
  disabled,
  style,
  ...tappable
}: Props) {
  const { fill, edge, ink } = paint(variant, tone, Boolean(disabled));
  return (
    <Tappable
      {...tappable}
      disabled={disabled || loading}
      aria-busy={loading}
      style={[styles.button, !compact && styles.large, { backgroundColor: fill, borderColor: edge }, style]}
    >
      {loading ? <ActivityIndicator aria-hidden color={ink} /> : icon && <Icon name={icon} color={ink} />}
      <AppText
        variant={compact ? 'label' : 'body'}
        weight="semibold"
        color={ink}
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  large: { minHeight: 54, borderRadius: radius.card },
  title: { flexShrink: 1 },
});
