import { StyleSheet, View } from 'react-native';
import { colors, spacing, tones } from '@/constants/theme';
import { t } from '@/constants/translations';
import { useAppSelector } from '@/hooks/useStore';
import { selectOffline } from '@/store/connection';
import { selectChangesWaiting } from '@/store/sync';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBar() {
  // Online, the count is of no interest, and reading it would redraw the bar on every tap.
  const waiting = useAppSelector((state) => (selectOffline(state) ? selectChangesWaiting(state) : undefined));
  if (waiting === undefined) return null;
  return (
    <View role="status" aria-live="polite" style={styles.bar}>
      <Icon name="cloud-offline" size={16} color={colors.onSolid} />
      <AppText variant="caption" weight="semibold" color={colors.onSolid} style={styles.words}>
        {waiting > 0 ? t('common.offline.waiting', { count: waiting }) : t('common.offline.saved')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    backgroundColor: tones.error.solid,
  },
  words: { flexShrink: 1 },
});
