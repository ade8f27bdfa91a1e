import { StyleSheet } from 'react-native';
import { colors, radius, sizes, tones } from '@/constants/theme';
import { Box } from './elements';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  /** Bare, a green disc, or a bordered square. */
  variant?: 'plain' | 'solid' | 'outlined';
  color?: string;
  /** Marks that something is applied, such as a filter. */
  dot?: boolean;
}

export function IconButton({ icon, variant = 'plain', color, dot, style, ...tappable }: Props) {
  const ink = color ?? (variant === 'solid' ? colors.onSolid : colors.textOnQuiet);
  return (
    <Tappable
      {...tappable}
      style={[
        styles.button,
        styles[variant],
        dot && styles.dotted,
        tappable.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={24} color={ink} />
      {dot && <Box style={styles.dot} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.target, height: sizes.target, alignItems: 'center', justifyContent: 'center' },
  plain: { borderRadius: radius.round },
  solid: { borderRadius: radius.round, backgroundColor: colors.primary },
  outlined: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  disabled: { opacity: 0.35 },
  dotted: { position: 'relative' },
  dot: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 10,
    height: 10,
    borderRadius: radius.round,
    backgroundColor: tones.error.solid,
  },
});
