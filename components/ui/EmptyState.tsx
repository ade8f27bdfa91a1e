import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { t } from '@/constants/translations';
import { useLayout } from '@/hooks/useLayout';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface Props {
  /** `error` is announced and has its own icon; `loading` shows a spinner. */
  kind?: 'empty' | 'error' | 'loading';
  title?: string;
  hint?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Further ways forward, under the main one. */
  children?: ReactNode;
}

export function EmptyState({ kind = 'empty', title, hint, icon, action, children }: Props) {
  const { short } = useLayout();
  const glyph = icon ?? (kind === 'error' ? 'cloud-offline-outline' : 'file-tray-outline');
  if (kind === 'loading') {
    return (
      <View style={styles.state}>
        <ActivityIndicator size="large" color={colors.primary} aria-label={title ?? t('common.loading')} />
        <AppText variant="secondary" align="center">
          {title ?? t('common.loading')}
        </AppText>
      </View>
    );
  }
  return (
    <View role={kind === 'error' ? 'alert' : undefined} style={styles.state}>
      {!short && <Icon name={glyph} size={64} color={colors.pale} />}
      <AppText role="heading" aria-level={2} variant="section" align="center" style={styles.words}>
        {title}
      </AppText>
      {hint ? (
        <AppText color={colors.textSecondary} align="center" style={styles.words}>
          {hint}
        </AppText>
      ) : null}
      {action && <Button title={action.label} onPress={action.onPress} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  words: { width: '100%', maxWidth: 360 },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl, maxWidth: '100%' },
});
