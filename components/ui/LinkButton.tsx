import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  title: string;
  icon?: IconName;
  color?: string;
}

export function LinkButton({ title, icon, color = colors.link, style, ...tappable }: Props) {
  const ink = tappable.disabled ? colors.textSecondary : color;
  return (
    <Tappable {...tappable} style={[styles.link, style]}>
      {icon && <Icon name={icon} color={ink} />}
      <AppText variant="secondary" weight="semibold" color={ink} style={styles.title}>
        {title}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  title: { flexShrink: 1 },
});
