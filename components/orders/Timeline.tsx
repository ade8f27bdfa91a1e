import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, radius, spacing, tones } from '@/constants/theme';
import { t } from '@/constants/translations';
import { orderTimeline } from '@/domain/checkout/timeline';
import { formatLondon } from '@/domain/londonTime';
import type { Order } from '@/domain/wire/orders';
import { useLayout } from '@/hooks/useLayout';

interface Props {
  order: Order;
}

export function Timeline({ order }: Props) {
  const { narrow } = useLayout();
  const timeFormat = narrow ? 'd MMM, HH:mm' : 'EEE d MMM, HH:mm';
  const milestones = orderTimeline(order);
  return (
    <View role="list" aria-label={t('orders.detail.timeline')}>
      {milestones.map(({ status, at }, index) => {
        const setback = status === 'cancelled' || status === 'payment_failed';
        const next = milestones[index + 1];
        return (
          <View key={status} role="listitem" style={styles.milestone}>
            <View style={styles.track}>
              <View style={[styles.circle, !!at && (setback ? styles.setback : styles.passed)]}>
                {at && <Icon name={setback ? 'close' : 'checkmark'} size={14} color={colors.onSolid} />}
              </View>
              {next && <View style={[styles.join, !!next.at && styles.passed]} />}
            </View>
            <View style={[styles.words, next && styles.spaced]}>
              <AppText variant={at ? 'label' : 'secondary'}>
                {status === 'placed' ? t('orders.detail.placed') : t(`orders.status.${status}`)}
              </AppText>
              {at && <AppText variant="secondary">{formatLondon(at, timeFormat)}</AppText>}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  milestone: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  circle: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.controlBorder,
    borderRadius: radius.round,
  },
  passed: { backgroundColor: colors.primary, borderColor: colors.primary },
  setback: { backgroundColor: tones.error.solid, borderColor: tones.error.solid },
  join: { flex: 1, width: 2, backgroundColor: colors.controlBorder },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  spaced: { paddingBottom: spacing.md },
});
