import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, sizes, spacing, tones } from '@/constants/theme';
import { t } from '@/constants/translations';
import { useLayout } from '@/hooks/useLayout';
import { AppText } from './AppText';
import { Box } from './elements';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { LinkButton } from './LinkButton';
import { statusIcons } from './statusIcons';

interface Props {
  message: string;
  title?: string;
  /** An error is announced as soon as it appears. */
  tone?: keyof typeof statusIcons;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Drawn under the message. */
  children?: ReactNode;
}

export function Banner({ message, title, tone = 'info', icon, action, onDismiss, style, children }: Props) {
  const { largeText, narrow } = useLayout();
  const { tint, text } = tones[tone];
  const stacked = largeText || narrow || (action?.label.length ?? 0) > 14;
  const link = action && (
    <LinkButton title={action.label} color={text} onPress={action.onPress} style={stacked && styles.below} />
  );
  return (
    <Box
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tint }, style]}
    >
      {!largeText && <Icon name={icon ?? statusIcons[tone]} color={text} />}
      <Box style={styles.words}>
        {title ? (
          <AppText variant="label" color={text}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="secondary" color={text}>
          {message}
        </AppText>
        {children}
        {stacked && link}
      </Box>
      {!stacked && link}
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          color={text}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.target,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  words: { flex: 1, gap: 2, paddingVertical: 10 },
  below: { alignSelf: 'flex-start', marginBottom: -10 },
  dismiss: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
